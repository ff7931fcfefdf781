import { useNavigation } from '@react-navigation/native';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Heading } from '@shared/components/Layout';
import { Notice } from '@shared/components/Notice';
import { ActionBar } from '@shared/components/Screen';
import { List } from '@shared/components/Scroll';
import { useColumns } from '@shared/hooks/useColumns';
import { useServices } from '@shared/hooks/useServices';
import type { Category } from '@shared/services/categories';
import { addFinding } from '@shared/services/findings';
import type { Workspace } from '@shared/services/workspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FindingCard } from './FindingCard';

export function CategoryPane({
  workspace,
  category,
}: {
  workspace: Workspace;
  category: Category;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const { id: inspectionId, locked } = workspace.inspection;

  async function add(): Promise<void> {
    navigation.navigate('FindingEditor', {
      inspectionId,
      findingId: await addFinding(ctx, inspectionId, category.id),
    });
  }

  return (
    <>
      <List
        data={workspace.findings.filter(({ categoryId }) => categoryId === category.id)}
        columns={useColumns()}
        render={(finding) => <FindingCard workspace={workspace} finding={finding} />}
        ListHeaderComponent={<Heading>{category.name}</Heading>}
        ListEmptyComponent={
          <EmptyState
            icon={category.iconKey}
            title={t('finding.none')}
            hint={locked ? undefined : t('finding.noneHint')}
          />
        }
      />
      {!locked && (
        <ActionBar bare>
          {category.archived ? (
            <Notice tone="neutral" icon="archive-outline" text={t('refusal.categoryArchived')} />
          ) : (
            <Button main icon="plus" label={t('finding.add')} onPress={add} />
          )}
        </ActionBar>
      )}
    </>
  );
}
