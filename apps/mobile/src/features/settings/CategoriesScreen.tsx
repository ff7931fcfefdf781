import { Button, IconButton } from '@shared/components/Button';
import { ListRow } from '@shared/components/ListRow';
import { ActionBar, Screen } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import { useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { restoreCategory, shiftCategory } from '@shared/services/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from './useCategories';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const categories = useCategories() ?? [];
  const last = categories.filter(({ archived }) => !archived).length - 1;
  return (
    <Screen title={t('category.title')}>
      <Scroll>
        {categories.map((category, index) => {
          const { id, name, archived } = category;
          const buttons = archived ? (
            <Button look="soft" label={t('category.restore')} onPress={() => restoreCategory(ctx, id)} />
          ) : (
            <>
              <IconButton
                look="plain"
                icon="arrow-up"
                label={t('category.moveUp', { name })}
                disabled={index === 0}
                onPress={() => shiftCategory(ctx, id, -1)}
              />
              <IconButton
                look="plain"
                icon="arrow-down"
                label={t('category.moveDown', { name })}
                disabled={index === last}
                onPress={() => shiftCategory(ctx, id, 1)}
              />
            </>
          );
          return (
            <ListRow
              key={id}
              icon={category.iconKey}
              tone={archived ? 'neutral' : 'good'}
              title={name}
              detail={archived ? t('category.archived') : t(`terms.section.${category.section}`)}
              buttons={buttons}
              onPress={() => navigation.navigate('CategoryForm', { category })}
            />
          );
        })}
      </Scroll>
      <ActionBar>
        <Button
          main
          icon="plus"
          label={t('category.add')}
          onPress={() => navigation.navigate('CategoryForm', {})}
        />
      </ActionBar>
    </Screen>
  );
}
