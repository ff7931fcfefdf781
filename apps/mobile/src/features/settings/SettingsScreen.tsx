import { useNavigation } from '@react-navigation/native';
import { Button } from '@shared/components/Button';
import { TabHeader } from '@shared/components/Header';
import { ListRow } from '@shared/components/ListRow';
import { screenStyles } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import { useRuntime } from '@shared/hooks/useServices';
import { isOnline } from '@shared/platform/network';
import { confirm } from '@store/dialog';
import { useQueue } from '@store/queue';
import { useSession } from '@store/session';
import { hideToast } from '@store/toast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOut } from '../signIn/session';

const ROWS = [
  ['Letterhead', 'letterhead', 'domain'],
  ['Inspector', 'inspector', 'badge-account-horizontal-outline'],
  ['Prices', 'price', 'tag-outline'],
  ['Tax', 'tax', 'percent-outline'],
  ['Categories', 'category', 'shape-outline'],
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const email = useSession((state) => state.inspector?.email);

  async function leave(): Promise<void> {
    const { waiting, failed } = useQueue.getState();
    const warnings = [
      t('settings.recordsStay'),
      waiting + failed > 0 && t('settings.sendsWait', { count: waiting + failed }),
      !(await isOnline()) && t('settings.offline'),
    ];
    if (
      !(await confirm(
        t('settings.signOutQuestion'),
        warnings.filter(Boolean).join(' '),
        t('settings.signOut'),
      ))
    )
      return;
    hideToast();
    await signOut(runtime);
  }

  return (
    <View style={screenStyles.page}>
      <TabHeader title={t('settings.title')} subtitle={email} />
      <Scroll>
        {ROWS.map(([route, words, icon]) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`${words}.title`)}
            detail={t(`${words}.about`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <ListRow
          icon="text-box-outline"
          title={t('wording.library')}
          detail={t('wording.about')}
          onPress={() => navigation.navigate('Wordings', {})}
        />
        <Button look="softRed" icon="logout" label={t('settings.signOut')} onPress={leave} />
      </Scroll>
    </View>
  );
}
