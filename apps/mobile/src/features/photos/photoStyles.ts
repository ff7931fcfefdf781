import { colors, radius, space, target } from '@shared/theme';
import { StyleSheet } from 'react-native';

const SHUTTER = 78;
const TILE = 88;

export const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  tight: { gap: 0 },
  tile: { width: TILE, gap: 2 },
  square: { width: TILE, height: TILE },
  corner: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  stage: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  spread: { justifyContent: 'space-between' },
  tools: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  side: { width: 96, alignItems: 'center' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: space.xs,
    borderWidth: 4,
    borderColor: colors.onColor,
    borderRadius: radius.round,
  },
  shutterCore: { flex: 1, borderRadius: radius.round, backgroundColor: colors.onColor },
  lastShot: { width: target.main, height: target.main, alignItems: 'center', justifyContent: 'center' },
  failed: { padding: space.xl },
});
