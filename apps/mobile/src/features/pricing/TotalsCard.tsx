import { AmountLine } from '@shared/components/AmountLine';
import { Card, Divider } from '@shared/components/Layout';
import type { Workspace } from '@shared/services/workspace';
import { formatMoney, formatTaxRate, SECTIONS } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TotalsCard({
  workspace: { totals, findings, inspection },
}: {
  workspace: Workspace;
}): ReactNode {
  const { t } = useTranslation();
  const sections = SECTIONS.filter(
    (section) => section === 'I' || findings.some((finding) => finding.section === section),
  );
  return (
    <Card gap="sm" testID="totals">
      {sections.map((section) => (
        <AmountLine
          key={section}
          label={t(`terms.section.${section}`)}
          amount={formatMoney(totals.bySection[section])}
        />
      ))}
      <Divider />
      <AmountLine label={t('pricing.subtotal')} amount={formatMoney(totals.subtotalCents)} />
      <AmountLine
        label={t('pricing.tax', { rate: formatTaxRate(inspection.taxRate) })}
        amount={formatMoney(totals.taxCents)}
      />
      <AmountLine strong label={t('pricing.total')} amount={formatMoney(totals.totalCents)} />
    </Card>
  );
}
