import { hideToast, useToast } from '@store/toast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space } from '../theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { screenStyles } from './Screen';

const BELOW_HEADER = 76;
const ABOVE_BARS = 150;

/** An offer to undo sits under the thumb. Plain news stays up by the header, where it covers no work. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const { message, undo } = toast;
  return (
    <View
      style={[
        styles.place,
        undo ? { bottom: bottom + ABOVE_BARS } : [styles.passive, { top: top + BELOW_HEADER }],
      ]}
    >
      <Row
        role="status"
        aria-live="polite"
        style={[styles.toast, undo && [screenStyles.centered, styles.offer]]}
      >
        <AppText color={colors.onColor} grow={Boolean(undo)}>
          {message}
        </AppText>
        {undo && <Button look="lit" label={t('undo')} onPress={() => undo().then(hideToast)} />}
        {undo && <IconButton look="onNight" icon="close" label={t('close')} onPress={hideToast} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.nightControl,
    boxShadow: shadows.raised,
  },
  offer: { paddingRight: space.sm },
});
