import { colors, radius, shadows, space } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  tile: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.bar,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  mark: { width: 180, height: 180 },
  body: { width: '100%', maxWidth: 400 },
  card: { padding: space.xl, borderRadius: radius.bar, boxShadow: shadows.raised },
});
