import { useDialogs } from '@store/dialog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogWindow } from './DialogWindow';
import { IconDisc } from './Icon';
import { Column } from './Layout';

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialogs((state) => state.queue[0]);
  if (!dialog) return null;
  const { title, message, tone, choices, answer } = dialog;
  const asks = choices.length > 0;
  const mainLook = tone === 'bad' ? 'destructive' : 'primary';
  return (
    <DialogWindow title={title} onClose={() => answer(null)}>
      <View style={styles.scrim}>
        <Column gap="sm" style={styles.box}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <IconDisc name={asks ? 'help' : 'alert-outline'} tone={tone} size={60} />
            <AppText face="title" role="heading" centered>
              {title}
            </AppText>
            <AppText quiet centered style={styles.message}>
              {message}
            </AppText>
          </ScrollView>
          {choices.map((label, index) => (
            <Button
              key={label}
              label={label}
              look={index === 0 ? mainLook : 'soft'}
              onPress={() => answer(index)}
            />
          ))}
          <Button
            label={dialog.dismiss ?? t(asks ? 'cancel' : 'ok')}
            look={asks ? 'neutral' : 'primary'}
            onPress={() => answer(null)}
          />
        </Column>
      </View>
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  words: { alignItems: 'center', gap: space.sm, paddingBottom: space.md },
  message: { width: '100%' },
});
