import { pointAt, shapeFromDrag, type OutlineKind, type Point, type Size } from '@termite/domain';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Shapes, type Ink } from './Shapes';

interface Props {
  label: string;
  /** Its size on the screen. */
  size: Size;
  /** The shape to show under the finger while it drags. */
  preview?: { kind: OutlineKind; ink: Ink };
  onMove?(at: Point): void;
  /** The finger has lifted. `trail` is every point it passed, and has one point after a tap. */
  onTrail(trail: [Point, ...Point[]]): void;
}

/** Follows one finger over a picture. The shape being drawn is a layer of its own, so finished ones are left alone. */
export function TouchSurface({ label, size, preview, onMove, onTrail }: Props): ReactNode {
  const trail = useRef<[Point, ...Point[]] | null>(null);
  const [points, setPoints] = useState<Point[]>([]);

  function reach({ x, y }: { x: number; y: number }): void {
    const at = pointAt(x, y, size);
    trail.current = trail.current ? [...trail.current, at] : [at];
    onMove?.(at);
    if (preview) setPoints(trail.current);
  }

  function lift(): void {
    if (trail.current) onTrail(trail.current);
    trail.current = null;
    setPoints([]);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(reach)
    .onUpdate(reach)
    .onFinalize(lift);
  const shape = preview && shapeFromDrag(preview.kind, points);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        // A browser would follow a tap with a click, on whatever the tap had just opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        style={[StyleSheet.absoluteFill, styles.surface]}
      >
        {shape && <Shapes shapes={[shape]} ink={preview.ink} />}
      </View>
    </GestureDetector>
  );
}

// In a browser this gives the surface its own compositor layer.
const styles = StyleSheet.create({ surface: { backfaceVisibility: 'hidden' } });
