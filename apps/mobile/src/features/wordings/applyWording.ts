import { loadTyped, saveTyped } from '@shared/hooks/useStoredForm';
import { t } from '@shared/i18n';
import type { Context } from '@shared/services/context';
import { findingForm } from '@shared/services/findings';
import { countWordingUse, type Wording } from '@shared/services/wordings';
import { choose } from '@store/dialog';
import { isBlank } from '@termite/domain';

const TEXTS = ['title', 'details', 'recommendation'] as const;

/**
 * Fills a finding from a library entry. Text that came from the library is simply replaced;
 * text that the inspector typed is replaced only after asking. False if they cancelled.
 */
export async function applyWording(
  ctx: Context,
  findingId: string,
  wording: Wording,
  library: readonly Wording[],
): Promise<boolean> {
  const { shown } = await loadTyped(ctx, findingForm, findingId);
  const typed = TEXTS.filter(
    (field) => !isBlank(shown[field]) && !library.some((entry) => entry[field] === shown[field]),
  );
  let filled: readonly (typeof TEXTS)[number][] = TEXTS;
  if (typed.length > 0) {
    const choices = [t('wording.keepTyped'), t('wording.replaceTyped')];
    const choice = await choose({
      title: t('wording.typedQuestion'),
      message: t('wording.typedMessage'),
      tone: 'warning',
      choices,
    });
    if (choice === null) return false;
    if (choice === 0) filled = TEXTS.filter((field) => !typed.includes(field));
  }
  const fields = [...filled, 'severity', 'section'] as const;
  await saveTyped(
    ctx,
    findingForm,
    findingId,
    Object.fromEntries(fields.map((field) => [field, wording[field]])),
  );
  // The count only orders the library, so losing one is no reason to stop.
  countWordingUse(ctx, wording.id).catch(() => undefined);
  return true;
}
