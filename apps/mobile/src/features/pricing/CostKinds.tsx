import { Chip } from '@shared/components/Chip';
import { Row } from '@shared/components/Layout';
import { PickSheet } from '@shared/components/PickSheet';
import type { CostChoice } from '@shared/services/costs';
import type { FindingSummary } from '@shared/services/findingRows';
import { canCoverOthers, formatCost } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asOption } from '../findings/findingName';

const LIKELY_COVERS = 2;

interface Props {
  finding: FindingSummary;
  findings: FindingSummary[];
  onChoose(choice: CostChoice): Promise<void>;
}

/** The ways a finding can be costed, each one tap away. */
export function CostKinds({ finding, findings, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const covers = findings.filter((other) => other.id !== finding.id && canCoverOthers(other));
  // One treatment usually covers findings of its own category, and is usually the first of them.
  const likely = covers.filter(({ categoryId }) => categoryId === finding.categoryId).slice(0, LIKELY_COVERS);
  const offered = covers.filter(
    (cover) => likely.includes(cover) || cover.id === finding.includedInId || covers.length === 1,
  );

  const chip = (key: string, label: string, selected: boolean, choice: CostChoice): ReactNode => (
    <Chip
      key={key}
      role="radio"
      label={label}
      selected={selected}
      onPress={() => selected || onChoose(choice)}
    />
  );
  return (
    <Row wrap>
      {chip('priced', t('cost.priced'), finding.costKind === 'priced', { kind: 'listPrice' })}
      {offered.map(({ id, number }) =>
        chip(id, formatCost({ kind: 'included', number }), id === finding.includedInId, {
          kind: 'included',
          coverId: id,
        }),
      )}
      {covers.length > offered.length && (
        <Chip label={t('cost.includedIn')} onPress={() => setPicking(true)} />
      )}
      {(['by_owner', 'by_others', 'bid_after_access'] as const).map((kind) =>
        chip(kind, formatCost({ kind }), finding.costKind === kind, { kind }),
      )}
      {picking && (
        <PickSheet
          title={t('cost.includedIn')}
          options={covers.map(asOption)}
          empty={t('refusal.cannotCover')}
          onPick={(coverId) => onChoose({ kind: 'included', coverId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
