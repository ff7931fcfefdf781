import { Button } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { EmptyState } from '@shared/components/EmptyState';
import { Column, Row } from '@shared/components/Layout';
import { Screen } from '@shared/components/Screen';
import { List } from '@shared/components/Scroll';
import { useColumns } from '@shared/hooks/useColumns';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import type { FindingSummary } from '@shared/services/findingRows';
import { gapsIn } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalsCard } from '../pricing/TotalsCard';
import { FindingCard } from './FindingCard';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const { inspectionId } = route.params;
  const workspace = useWorkspace(inspectionId);
  const columns = useColumns();
  const [onlyIncomplete, setOnlyIncomplete] = useState(false);
  if (!workspace) return null;

  const { findings, inspection } = workspace;
  const incomplete = inspection.locked
    ? []
    : findings.filter((finding) => gapsIn(finding, findings).length > 0);
  const filtered = onlyIncomplete && incomplete.length > 0;

  const fixes = (finding: FindingSummary): ReactNode => (
    <Row wrap>
      {gapsIn(finding, findings).map((fix) => (
        <Button
          key={fix}
          look="soft"
          icon="plus"
          label={t(`review.fix.${fix}`)}
          onPress={() => navigation.navigate('FindingEditor', { inspectionId, findingId: finding.id, fix })}
        />
      ))}
    </Row>
  );

  return (
    <Screen title={t('review.title')} subtitle={t('finding.count', { count: findings.length })}>
      <List
        data={filtered ? incomplete : findings}
        columns={columns}
        initialNumToRender={3}
        render={(finding) => (
          <FindingCard workspace={workspace} finding={finding} full>
            {incomplete.includes(finding) && fixes(finding)}
          </FindingCard>
        )}
        ListHeaderComponent={
          <Column>
            <TotalsCard workspace={workspace} />
            {incomplete.length > 0 && (
              <Row>
                <Chip
                  icon="alert-outline"
                  label={t('review.onlyIncomplete', { count: incomplete.length })}
                  selected={filtered}
                  onPress={() => setOnlyIncomplete(!filtered)}
                />
              </Row>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="format-list-checks" title={t('review.empty')} hint={t('review.emptyHint')} />
        }
      />
    </Screen>
  );
}
