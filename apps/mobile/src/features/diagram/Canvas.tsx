import { DIAGRAM_INK, Shapes } from '@shared/components/drawing/Shapes';
import { StoredImage } from '@shared/components/StoredImage';
import { useMeasured } from '@shared/hooks/useMeasured';
import type { Diagram } from '@shared/services/diagram';
import { colors } from '@shared/theme';
import { DIAGRAM, fitInside, gridPath, type Size } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { styles } from './diagramStyles';

const GRID = (
  <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM.width} ${DIAGRAM.height}`}>
    <Path d={gridPath()} stroke={colors.grid} strokeWidth={3} />
  </Svg>
);

/** The diagram, as large as fits. `children` lays touch surfaces and pins over it, given its size on screen. */
export function Canvas({
  background,
  strokes,
  children,
}: Diagram & { children(size: Size): ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [stage, measure] = useMeasured();
  const box = stage && fitInside(DIAGRAM, stage);
  return (
    <View onLayout={measure} style={styles.stage}>
      {box && (
        <View
          testID="diagram"
          style={[styles.paper, { position: 'absolute', width: box.width, height: box.height }]}
        >
          {background ? (
            <StoredImage
              path={background.path}
              label={t('diagram.background')}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            GRID
          )}
          <Shapes shapes={strokes} ink={DIAGRAM_INK} />
          {children(box)}
        </View>
      )}
    </View>
  );
}
