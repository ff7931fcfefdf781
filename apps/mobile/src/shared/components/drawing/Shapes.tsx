import { DIAGRAM, layOutLabel, markWidth, outlinePath, type Shape, type Size } from '@termite/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../theme';

/** How shapes are drawn: on a picture of `size`, in its units. */
export interface Ink {
  size: Size;
  color: string;
  width: number;
  /** A pale edge that keeps a line visible on a photo of any colour. */
  halo?: boolean;
}

export const DIAGRAM_INK: Ink = { size: DIAGRAM, color: colors.text, width: DIAGRAM.strokeWidth };

export function markInk(size: Size): Ink {
  return { size, color: colors.mark, width: markWidth(size), halo: true };
}

interface Props {
  shapes: readonly Shape[];
  ink: Ink;
}

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Batch({ shapes, ink }: Props): ReactNode {
  const path = outlinePath(shapes, ink.size);
  const lines = shapes.flatMap((shape) => (shape.kind === 'text' ? layOutLabel(shape).lines : []));
  return (
    <>
      {ink.halo && <Path {...ROUND} d={path} stroke={colors.onColor} strokeWidth={ink.width * 1.6} />}
      <Path {...ROUND} d={path} stroke={ink.color} strokeWidth={ink.width} />
      {lines.map(({ text, x, y }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor="middle"
          fontSize={DIAGRAM.fontSize}
          fontFamily={fonts.regular}
          fill={ink.color}
        >
          {text}
        </Text>
      ))}
    </>
  );
}

const SettledBatch = memo(
  Batch,
  (a, b) =>
    a.ink === b.ink &&
    a.shapes.length === b.shapes.length &&
    a.shapes.every((shape, index) => shape === b.shapes[index]),
);

const BATCH_SIZE = 20;

/** A see-through layer of shapes over whatever holds it. Adding a shape redraws only the last batch. */
export function Shapes({ shapes, ink, cover }: Props & { cover?: boolean }): ReactNode {
  const batches = Array.from({ length: Math.ceil(shapes.length / BATCH_SIZE) }, (_, index) =>
    shapes.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ink.size.width} ${ink.size.height}`}
        preserveAspectRatio={cover ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {batches.map((batch, index) => (
          <SettledBatch key={index} shapes={batch} ink={ink} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
