import { radius, shadows, space, target } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  list: { paddingBottom: target.main + space.xl * 2 },
  heading: { paddingTop: space.xs, paddingLeft: space.xs },
  card: { paddingBottom: space.xs, gap: 0 },
  summary: { gap: 2 },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
  addDisc: {
    width: target.main,
    height: target.main,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  footer: { minHeight: target.least + space.xs },
});
