import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, target, widths } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { Row } from './Layout';

export function HeaderBand({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Gradient style={[styles.band, { paddingTop: top + space.sm }]}>{children}</Gradient>;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A button at the right-hand end. */
  action?: ReactNode;
}

export function TitleBar({ title, subtitle, action, night }: HeaderProps & { night?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        look={night ? 'onNight' : 'onColor'}
        icon="arrow-left"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.middle}>
        <View style={styles.pill}>
          <AppText face="row" role="heading" color={colors.onColor} centered numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText face="caption" color={colors.onColor} centered numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.end}>{action}</View>
    </Row>
  );
}

/** The header of a tab, which has nothing to go back to. */
export function TabHeader({ title, subtitle, children }: HeaderProps & { children?: ReactNode }): ReactNode {
  return (
    <HeaderBand>
      <View style={styles.tab}>
        <View>
          <AppText face="title" role="heading" color={colors.onColor}>
            {title}
          </AppText>
          <AppText color={colors.onColor}>{subtitle}</AppText>
        </View>
        {children}
      </View>
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  tab: {
    width: '100%',
    maxWidth: widths.form,
    alignSelf: 'center',
    gap: space.md,
    padding: space.xs,
    paddingTop: space.sm,
  },
  band: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  middle: { flex: 1, minWidth: 0, alignItems: 'center' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.bar,
    backgroundColor: colors.shade,
  },
  end: { minWidth: target.least },
});
