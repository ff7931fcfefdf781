import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Gradient } from '@shared/components/Gradient';
import { TabHeader } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { QueueBanner } from '@shared/components/QueueBanner';
import { screenStyles } from '@shared/components/Screen';
import { List } from '@shared/components/Scroll';
import { SearchBox } from '@shared/components/SearchBox';
import { Tappable } from '@shared/components/Tappable';
import { colors } from '@shared/theme';
import { formatCalendarDate, isBlank } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from './dashboardStyles';
import { InspectionCard } from './InspectionCard';
import { useDashboard, type DashboardItem } from './useDashboard';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { items, today, hour, showMore } = useDashboard(query);

  function add(): void {
    // A search left in the box would hide the new inspection.
    setQuery('');
    navigation.navigate('InspectionForm', {});
  }

  function render(item: DashboardItem): ReactNode {
    if (item.kind === 'inspection') return <InspectionCard row={item.row} />;
    const group = t(`dashboard.group.${item.group}`);
    if (item.kind === 'more') {
      return (
        <Button look="soft" label={t('dashboard.more', { group })} onPress={() => showMore(item.group)} />
      );
    }
    return (
      <AppText face="section" role="heading" style={styles.heading}>
        {group}
      </AppText>
    );
  }

  const empty = isBlank(query) ? (
    <EmptyState icon="calendar-blank-outline" title={t('dashboard.empty')} hint={t('dashboard.emptyHint')}>
      <Button main icon="plus" label={t('dashboard.schedule')} onPress={add} />
    </EmptyState>
  ) : (
    <EmptyState icon="magnify" title={t('noMatches')} hint={t('dashboard.noMatchesHint')} />
  );

  return (
    <View style={screenStyles.page}>
      <TabHeader title={t(`dashboard.greeting.${partOfDay(hour)}`)} subtitle={formatCalendarDate(today)}>
        <SearchBox label={t('dashboard.search')} value={query} onChange={setQuery} />
      </TabHeader>
      <QueueBanner />
      {items && (
        <List
          data={items}
          initialNumToRender={6}
          render={render}
          ListEmptyComponent={empty}
          contentContainerStyle={styles.list}
        />
      )}
      <Tappable aria-label={t('inspection.new')} onPress={add} style={styles.add}>
        <Gradient style={styles.addDisc}>
          <Icon name="plus" size={30} color={colors.onColor} />
        </Gradient>
      </Tappable>
    </View>
  );
}
