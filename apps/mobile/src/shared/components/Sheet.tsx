import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { screenStyles } from './Screen';

/** A panel that rises from the bottom, for a quick choice. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, children }: ModalWindowProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Column gap="xs" style={[screenStyles.centered, styles.panel, { paddingBottom: bottom }]}>
          <Row style={styles.top}>
            <AppText face="title" role="heading" grow>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, minHeight: '15%' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  top: { paddingHorizontal: space.lg, paddingTop: space.md },
});
