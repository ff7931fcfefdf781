import { colors, fonts, target } from '@shared/theme';
import { DIAGRAM, pinCentre, pointAt, type Point, type Size } from '@termite/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Text } from 'react-native-svg';
import { styles } from './diagramStyles';

const DISC = 28;
const HOLD_MS = 600;
const DRAG_AFTER = 6;

export interface PinHandlers {
  onSelect(): void;
  onMove(to: Point): void;
  onRemove(): void;
}

interface Props {
  number: number;
  pin: { x: number; y: number };
  canvas: Size;
  selected: boolean;
  /** Without these, touches pass through to the canvas. */
  handlers?: PinHandlers;
}

export function PinMarker({ number, pin, canvas, selected, handlers }: Props): ReactNode {
  const { t } = useTranslation();
  // Where it was dragged to. That stands until the stored pin changes, so it does not jump back in between.
  const [dragged, setDragged] = useState<{ from: Props['pin']; to: Point } | null>(null);
  const [x, y] = dragged?.from === pin ? dragged.to : [pin.x, pin.y];
  const [left = 0, top = 0] = pinCentre({ x, y }).map(
    (units) => (units * canvas.width) / DIAGRAM.width - target.least / 2,
  );
  // A pan's own translation starts only once it is recognised, which would leave the pin trailing the finger.
  const grabbed = useRef({ absoluteX: 0, absoluteY: 0 });
  const under = ({ absoluteX, absoluteY }: typeof grabbed.current): Point =>
    pointAt(
      pin.x * canvas.width + absoluteX - grabbed.current.absoluteX,
      pin.y * canvas.height + absoluteY - grabbed.current.absoluteY,
      canvas,
    );

  const marker = (
    <View
      accessible
      role="img"
      aria-label={t('diagram.pin', { number })}
      collapsable={false}
      style={[styles.pin, { left, top }, !handlers && styles.passive]}
    >
      <Svg width={DISC} height={DISC}>
        <Circle
          cx={DISC / 2}
          cy={DISC / 2}
          r={DISC / 2 - 1}
          fill={selected ? colors.blue : colors.red}
          stroke={colors.onColor}
          strokeWidth={2}
        />
        <Text
          x={DISC / 2}
          y={DISC / 2 + 4}
          textAnchor="middle"
          fontSize={12}
          fontFamily={fonts.bold}
          fill={colors.onColor}
        >
          {number}
        </Text>
      </Svg>
    </View>
  );
  if (!handlers) return marker;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_AFTER)
    .onBegin((touch) => (grabbed.current = touch))
    .onUpdate((touch) => setDragged({ from: pin, to: under(touch) }))
    .onEnd((touch) => handlers.onMove(under(touch)));
  const hold = Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).onStart(handlers.onRemove);
  const tap = Gesture.Tap().runOnJS(true).onStart(handlers.onSelect);
  return <GestureDetector gesture={Gesture.Race(drag, hold, tap)}>{marker}</GestureDetector>;
}
