import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  action?: string;
  onPress?(): unknown;
}

export function Notice({ tone, text, icon = 'alert-circle-outline', action, onPress }: Props): ReactNode {
  const { ground, ink } = tones[tone];
  return (
    <Row wrap role="status" aria-live="polite" style={[styles.notice, { backgroundColor: ground }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={ink} size={20} />
        <AppText face="chip" color={ink} grow>
          {text}
        </AppText>
      </Row>
      {action !== undefined && onPress && <Button look="lit" label={action} onPress={onPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
