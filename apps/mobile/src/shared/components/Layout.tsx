import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../theme';
import { AppText } from './AppText';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free room of whatever holds it. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** A row that scrolls sideways. */
export function Strip({ children, gap = space.sm }: { children: ReactNode; gap?: number }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={{ gap }}
    >
      {children}
    </ScrollView>
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <AppText face="section" role="heading">
      {children}
    </AppText>
  );
}

export function Card({ title, children, style, ...rest }: Props & { title?: string }): ReactNode {
  return (
    <Column {...rest} style={[surfaces.card, style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    boxShadow: shadows.card,
  },
  /** One entry of a list. */
  row: {
    backgroundColor: colors.card,
    borderRadius: radius.row,
    padding: 14,
    gap: space.sm,
    boxShadow: shadows.card,
  },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
