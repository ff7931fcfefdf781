import { useUnsaved } from '@store/unsaved';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space, widths } from '../theme';
import { HeaderBand, TitleBar, type HeaderProps } from './Header';
import { Column } from './Layout';
import { Notice } from './Notice';

function UnsavedWarning(): ReactNode {
  const { t } = useTranslation();
  if (!useUnsaved((state) => state.failing)) return null;
  return (
    <View style={screenStyles.banner}>
      <Notice tone="bad" icon="content-save-alert" text={t('problem.unsaved')} />
    </View>
  );
}

interface Props extends HeaderProps {
  /** Black, for the camera and photos. */
  night?: boolean;
  children?: ReactNode;
}

export function Screen({ night, children, ...header }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[screenStyles.page, night && styles.night]}>
      {night ? (
        <View style={[styles.nightHeader, { paddingTop: top + space.sm }]}>
          <TitleBar night {...header} />
        </View>
      ) : (
        <HeaderBand>
          <TitleBar {...header} />
        </HeaderBand>
      )}
      <UnsavedWarning />
      {children}
    </View>
  );
}

interface ActionBarProps {
  night?: boolean;
  /** Without a surface of its own, for a pane beside the rail. */
  bare?: boolean;
  children: ReactNode;
}

/** The bar at the bottom that holds a screen's main actions, under the thumb. It rides on top of the keyboard. */
export function ActionBar({ children, night, bare }: ActionBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[bare ? styles.bare : styles.bar, night && styles.night, { paddingBottom: bottom + space.md }]}
    >
      <Column gap="sm" style={screenStyles.centered}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

export const screenStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centered: { width: '100%', maxWidth: widths.form, alignSelf: 'center' },
  banner: { paddingHorizontal: space.md, paddingTop: space.sm },
});

const styles = StyleSheet.create({
  night: { backgroundColor: colors.night },
  nightHeader: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  bare: { paddingHorizontal: space.md, paddingTop: space.sm, backgroundColor: colors.page },
  bar: {
    padding: space.md,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: shadows.bar,
  },
});
