import { colors, space, target } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  pane: { flex: 1, paddingHorizontal: space.md, paddingTop: space.md, minHeight: 0 },
  stage: { flex: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  paper: {
    backgroundColor: colors.card,
    outlineColor: colors.fieldBorder,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  // The same height in every mode, so that the canvas does not move when the mode changes.
  controls: { flexGrow: 0, height: 124 },
  controlsContent: { gap: space.sm },
  packed: { gap: 0 },
  pin: {
    position: 'absolute',
    width: target.least,
    height: target.least,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passive: { pointerEvents: 'none' },
  labelForm: { padding: space.lg },
});
