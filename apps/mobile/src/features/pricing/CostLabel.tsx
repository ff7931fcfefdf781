import { AppText } from '@shared/components/AppText';
import { Pill } from '@shared/components/Chip';
import { Row } from '@shared/components/Layout';
import type { FindingSummary } from '@shared/services/findingRows';
import { costOf, formatCost, formatMoney } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styles } from './pricingStyles';

interface Props {
  finding: FindingSummary;
  findings: FindingSummary[];
  /** Says that it is the cost, where another amount stands beside it. */
  named?: boolean;
}

/** A finding's cost at the right-hand end of a row, flagged if it still needs the inspector. */
export function CostLabel({ finding, findings, named }: Props): ReactNode {
  const { t } = useTranslation();
  const cost = costOf(finding, findings);
  return (
    <Row wrap gap="xs" style={styles.cost}>
      {cost.kind === 'unresolved' && <Pill tone="warning" label={t(`cost.flag.${cost.reason}`)} />}
      <AppText face="row">
        {named && <AppText face="chip" quiet>{`${t('cost.title')} `}</AppText>}
        {cost.kind === 'unresolved' ? formatMoney(finding.costCents) : formatCost(cost)}
      </AppText>
    </Row>
  );
}
