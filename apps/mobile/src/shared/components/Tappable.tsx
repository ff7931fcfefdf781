import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from '../hooks/useAction';
import { target } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** If it returns a promise, taps are ignored until that settles and a failure is shown. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: big enough for a glove, and visibly pressed. */
export function Tappable({ onPress, style, disabled, ...rest }: TappableProps): ReactNode {
  const { run, running } = useAction(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      aria-busy={running}
      onPress={run}
      style={({ pressed }) => [
        styles.base,
        style,
        (pressed || running) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: target.least, minWidth: target.least },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
