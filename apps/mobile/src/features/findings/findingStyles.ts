import { colors, radius, space } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { gap: space.sm },
  top: { alignItems: 'flex-start' },
  words: { gap: 2 },
  number: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.green,
  },
  thumbnail: { width: 60, height: 60 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  barButton: { flexBasis: 0, paddingHorizontal: space.xs },
  figures: { justifyContent: 'space-between', paddingHorizontal: space.xs },
});
