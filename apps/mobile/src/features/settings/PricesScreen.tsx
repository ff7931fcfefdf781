import { AppText } from '@shared/components/AppText';
import { EmptyState } from '@shared/components/EmptyState';
import { ListRow } from '@shared/components/ListRow';
import { List } from '@shared/components/Scroll';
import { SearchScreen } from '@shared/components/SearchScreen';
import { useRecords } from '@shared/hooks/useRecords';
import type { ScreenProps } from '@shared/routes';
import { loadPrices } from '@shared/services/prices';
import { formatMoney, isBlank } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PAGE = 40;

export function PricesScreen({ navigation }: ScreenProps<'Prices'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const prices = useRecords('prices', loadPrices, query, limit);
  const empty = isBlank(query)
    ? { title: t('price.none'), hint: t('price.noneHint') }
    : { title: t('noMatches') };
  return (
    <SearchScreen
      title={t('price.title')}
      search={{ label: t('price.search'), value: query, onChange: setQuery }}
      add={{ label: t('price.add'), onPress: () => navigation.navigate('PriceForm', {}) }}
    >
      {prices && (
        <List
          data={prices}
          initialNumToRender={8}
          onEndReached={() => prices.length === limit && setLimit(limit + PAGE)}
          ListEmptyComponent={<EmptyState icon="tag-outline" {...empty} />}
          render={({ categoryName, ...price }) => (
            <ListRow
              title={`${price.zip} · ${categoryName}`}
              detail={price.label}
              onPress={() => navigation.navigate('PriceForm', { price })}
            >
              <AppText face="row">{formatMoney(price.unitPrice)}</AppText>
            </ListRow>
          )}
        />
      )}
    </SearchScreen>
  );
}
