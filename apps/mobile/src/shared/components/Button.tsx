import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, target, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  primary: { ground: colors.blue, ink: colors.onColor },
  accent: { ground: colors.green, ink: colors.onColor },
  destructive: { ground: colors.red, ink: colors.onColor },
  soft: tones.info,
  softRed: tones.bad,
  neutral: tones.neutral,
  plain: { ground: colors.clear, ink: tones.info.ink },
  onColor: { ground: colors.shade, ink: colors.onColor },
  onNight: { ground: colors.nightControl, ink: colors.onColor },
  lit: { ground: colors.onColor, ink: colors.text },
} as const;

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  /** One of a screen's main actions, which are taller. */
  main?: boolean;
  /** Shares its row's width with the other buttons. */
  grow?: boolean;
}

export function Button({ label, icon, look = 'primary', main, grow, style, ...rest }: Props): ReactNode {
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      {...rest}
      style={[styles.button, { backgroundColor: ground }, main && styles.main, grow && styles.grow, style]}
    >
      {icon && <Icon name={icon} color={ink} size={20} />}
      <AppText face="row" color={ink} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

/** A round button that shows only its icon. `label` is what a screen reader says. */
export function IconButton({
  label,
  icon,
  look = 'neutral',
  main,
  style,
  ...rest
}: Props & { icon: IconName }): ReactNode {
  const { ground, ink } = LOOKS[look];
  const size = main ? target.main : target.least;
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.disc, { backgroundColor: ground, width: size, height: size }, style]}
    >
      <Icon name={icon} color={ink} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    flexShrink: 1,
  },
  main: { minHeight: target.main, borderRadius: radius.row },
  grow: { flexGrow: 1, alignSelf: 'stretch' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
