import { t } from '@shared/i18n';
import type { FindingSummary } from '@shared/services/findingRows';
import { isBlank } from '@termite/domain';

export function titleOf({ title }: FindingSummary): string {
  return isBlank(title) ? t('finding.untitled') : title;
}

/** "#3 Mud tubes on foundation" */
export function numberedTitle(finding: FindingSummary): string {
  return t('finding.numbered', { number: finding.number, title: titleOf(finding) });
}

/** A finding as an entry of a list to pick from. */
export function asOption(finding: FindingSummary): { id: string; title: string; detail: string } {
  return { id: finding.id, title: numberedTitle(finding), detail: finding.location };
}
