import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, target, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  /** Given for one of a set of tools, of which one is in hand. */
  selected?: boolean;
}

/** An icon above a word. A row of them shares its width evenly. */
export function ToolButton({ icon, label, selected, ...rest }: Props): ReactNode {
  const ink = selected ? colors.onColor : tones.neutral.ink;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={[styles.tool, selected && styles.selected]}
    >
      <Icon name={icon} size={24} color={ink} />
      <AppText face="badge" color={ink} centered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: target.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.green },
});
