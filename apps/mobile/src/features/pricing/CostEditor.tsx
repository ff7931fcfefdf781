import { AmountLine } from '@shared/components/AmountLine';
import { Button } from '@shared/components/Button';
import { TextField } from '@shared/components/forms/TextField';
import { Column } from '@shared/components/Layout';
import { Notice } from '@shared/components/Notice';
import { useServices } from '@shared/hooks/useServices';
import type { OpenForm } from '@shared/hooks/useStoredForm';
import { chooseCost, type CostChoice, type CostFields } from '@shared/services/costs';
import type { FindingSummary } from '@shared/services/findingRows';
import { saveCostAsListPrice } from '@shared/services/prices';
import type { Workspace } from '@shared/services/workspace';
import { showToast } from '@store/toast';
import { flushUnsaved } from '@store/unsaved';
import { costOf, formatAmount, formatCost, formatMoney } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostKinds } from './CostKinds';

interface Props {
  workspace: Workspace;
  finding: FindingSummary;
  form: OpenForm<CostFields>;
  autoFocus?: boolean;
}

/** A finding's cost, where it came from, and the ways to change it. The editor and Pricing both use it. */
export function CostEditor({
  workspace: { inspection, findings },
  finding,
  form,
  autoFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { zip, locked } = inspection;
  const { id, costOverridden, listPriceCents } = finding;
  const cost = costOf(finding, findings);
  const priced = finding.costKind === 'priced';

  async function choose(choice: CostChoice): Promise<void> {
    // An amount that is still waiting for the disk must not land on top of this choice.
    await flushUnsaved();
    await chooseCost(ctx, id, choice);
    await form.reload();
  }

  async function saveAsListPrice(): Promise<void> {
    if (!(await form.submit())) return;
    await saveCostAsListPrice(ctx, id);
    showToast({ message: t('cost.savedAsListPrice', { zip }) });
  }

  const listSource = listPriceCents === null ? 'none' : 'list';
  return (
    <Column>
      {priced ? (
        <TextField
          form={form}
          name="costCents"
          kind="decimal"
          label={t('cost.amount')}
          hint={t(`cost.source.${costOverridden ? 'typed' : listSource}`, { zip })}
          placeholder={formatAmount(0)}
          show={formatAmount}
          readOnly={locked}
          autoFocus={autoFocus}
        />
      ) : (
        <AmountLine label={t('cost.title')} amount={formatCost(cost)} />
      )}
      {cost.kind === 'unresolved' && cost.reason === 'coverGone' && (
        <Notice tone="warning" text={t('cost.coverGone')} />
      )}
      {!locked && <CostKinds finding={finding} findings={findings} onChoose={choose} />}
      {!locked && priced && costOverridden && (
        <Column gap="sm">
          {listPriceCents !== null && (
            <Button
              look="soft"
              label={t('cost.useListPrice', { price: formatMoney(listPriceCents) })}
              onPress={() => choose({ kind: 'listPrice' })}
            />
          )}
          {listPriceCents !== finding.costCents && (
            <Button look="soft" label={t('cost.saveAsListPrice')} onPress={saveAsListPrice} />
          )}
        </Column>
      )}
    </Column>
  );
}
