import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Given for a chip that is a choice, and left out for one that just acts. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactNode {
  const ink = selected ? colors.onColor : colors.text;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText face="chip" color={ink} numberOfLines={2}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** A short status, which cannot be tapped. */
export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
      <AppText face="badge" color={tones[tone].ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 240,
    flexShrink: 1,
    paddingHorizontal: 14,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.green, borderColor: colors.green },
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.photo, flexShrink: 1 },
});
