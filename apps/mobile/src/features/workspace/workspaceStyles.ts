import { colors, radius, shadows, space, target, tones } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', minHeight: 0 },
  pane: { flex: 1, minWidth: 0 },
  rail: {
    overflow: 'hidden',
    marginTop: space.md,
    backgroundColor: colors.card,
    borderTopRightRadius: radius.card,
    boxShadow: shadows.card,
  },
  more: { alignItems: 'center', justifyContent: 'center', borderTopWidth: 1, borderColor: colors.divider },
  items: { padding: 3, gap: 2 },
  item: {
    minHeight: target.main,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  selectedItem: { backgroundColor: colors.green },
  label: { maxWidth: '100%', letterSpacing: -0.2 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '66%',
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.neutral.ground,
  },
  filledBadge: { backgroundColor: colors.amber },
});
