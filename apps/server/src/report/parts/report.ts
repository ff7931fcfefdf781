import type { ReportContent } from '@termite/domain';
import type { SourceOf } from '../pictures/source';

export const REPORT_TITLE = 'Termite Inspection Report';

/** What each part of a report is made from. */
export interface Report extends ReportContent {
  number: string;
  submittedAt: string;
  sourceOf: SourceOf;
}
