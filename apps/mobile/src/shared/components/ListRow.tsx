import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row, surfaces } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Sits inside a card, and so has no surface of its own. */
  flat?: boolean;
  /** Buttons of their own beside it. */
  buttons?: ReactNode;
}

/** A row that leads somewhere. Its children take the place of the arrow. */
export function ListRow({ title, detail, icon, tone, flat, buttons, children, ...rest }: Props): ReactNode {
  const row = (
    <Tappable {...rest} style={[buttons ? styles.beside : !flat && surfaces.row, styles.row]}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Column grow style={styles.words}>
        <AppText face="row">{title}</AppText>
        {Boolean(detail) && (
          <AppText face="caption" quiet numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
      {!buttons && (children ?? <Icon name="chevron-right" color={colors.secondary} />)}
    </Tappable>
  );
  if (!buttons) return row;
  return (
    <Row style={[surfaces.row, styles.words]}>
      {row}
      {buttons}
    </Row>
  );
}

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
}

export function CheckRow({ label, checked, onChange }: CheckRowProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={checked ? colors.green : colors.secondary}
      />
      <AppText grow>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  beside: { flex: 1 },
  words: { gap: 2 },
});
