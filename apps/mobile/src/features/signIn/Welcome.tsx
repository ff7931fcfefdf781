import { AppText } from '@shared/components/AppText';
import { Gradient } from '@shared/components/Gradient';
import { TypingScroll } from '@shared/components/Scroll';
import { colors } from '@shared/theme';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { styles } from './signInStyles';

/** The full-screen frame of everything shown before the records are open. */
export function Welcome({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Gradient style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <TypingScroll contentContainerStyle={styles.content}>
          <View style={styles.tile}>
            <Image
              source={mark}
              tintColor={colors.green}
              accessibilityLabel={t('appMark')}
              style={styles.mark}
            />
          </View>
          <AppText face="display" role="heading" color={colors.onColor} centered>
            {t('appName')}
          </AppText>
          <View style={styles.body}>{children}</View>
        </TypingScroll>
      </SafeAreaView>
    </Gradient>
  );
}
