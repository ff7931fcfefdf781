import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, faces, type Face } from '../theme';

interface Props extends TextProps {
  face?: Face;
  color?: string;
  /** In the secondary colour. */
  quiet?: boolean;
  centered?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function AppText({
  face = 'body',
  color = colors.text,
  quiet,
  centered,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const look = {
    color: quiet ? colors.secondary : color,
    flexShrink: 1,
    minWidth: 0,
    ...(grow && { flex: 1 }),
  };
  return <Text {...rest} style={[faces[face], look, centered && { textAlign: 'center' }, style]} />;
}
