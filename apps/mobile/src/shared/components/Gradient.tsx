import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { colors, GRADIENT } from '../theme';

export function Gradient({ style, ...rest }: ViewProps): ReactNode {
  return (
    <LinearGradient
      {...rest}
      colors={GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[{ backgroundColor: colors.green }, style]}
    />
  );
}
