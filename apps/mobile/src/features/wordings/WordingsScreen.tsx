import { IconButton } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { ListRow } from '@shared/components/ListRow';
import { List } from '@shared/components/Scroll';
import { SearchScreen } from '@shared/components/SearchScreen';
import { useRecords } from '@shared/hooks/useRecords';
import { useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { loadWordings, searchWordings, type Wording } from '@shared/services/wordings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../settings/useCategories';
import { applyWording } from './applyWording';

/** The wording library. Opened from a finding, a tap fills that finding; from Settings, it edits the entry. */
export function WordingsScreen({ route, navigation }: ScreenProps<'Wordings'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { fill } = route.params;
  const [query, setQuery] = useState('');
  const wordings = useRecords('wordings', loadWordings);
  const categories = useCategories();

  function render(wording: Wording): ReactNode {
    const edit = (): void => navigation.navigate('WordingForm', { wording });
    const row = {
      title: wording.title,
      detail: wording.details,
      icon: categories?.find(({ id }) => id === wording.categoryId)?.iconKey,
    };
    if (!fill) return <ListRow {...row} onPress={edit} />;
    const apply = async (): Promise<unknown> =>
      (await applyWording(ctx, fill.findingId, wording, wordings ?? [])) && navigation.goBack();
    const pencil = (
      <IconButton
        look="plain"
        icon="pencil-outline"
        label={t('editNamed', { name: wording.title })}
        onPress={edit}
      />
    );
    return <ListRow {...row} buttons={pencil} onPress={apply} />;
  }

  return (
    <SearchScreen
      title={t('wording.library')}
      search={{ label: t('wording.search'), value: query, onChange: setQuery }}
      add={{ label: t('wording.add'), onPress: () => navigation.navigate('WordingForm', {}) }}
    >
      {wordings && (
        <List
          data={searchWordings(wordings, query, fill?.categoryId)}
          initialNumToRender={8}
          render={render}
          ListEmptyComponent={
            <EmptyState icon="magnify" title={t('noMatches')} hint={t('wording.noMatchesHint')} />
          }
        />
      )}
    </SearchScreen>
  );
}
