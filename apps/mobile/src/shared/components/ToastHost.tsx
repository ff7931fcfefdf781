import { hideToast, useToast } from '@store/toast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space, target } from '../theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { screenStyles } from './Screen';

/** Clear of the tallest bottom bar. */
const ABOVE_BARS = 150;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const { message, undo } = toast;
  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_BARS }]}>
      <Row
        role="status"
        aria-live="polite"
        style={[screenStyles.centered, styles.toast, !undo && styles.passive]}
      >
        <AppText color={colors.onColor} grow>
          {message}
        </AppText>
        {undo && <Button look="lit" label={t('undo')} onPress={() => undo().then(hideToast)} />}
        {undo && <IconButton look="onNight" icon="close" label={t('close')} onPress={hideToast} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  toast: {
    minHeight: target.main,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.nightControl,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
});
