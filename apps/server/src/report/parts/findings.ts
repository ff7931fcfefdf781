import { costOf, type ReportFinding } from '@termite/domain';
import { abreast } from '../layout/columns';
import { paragraph } from '../layout/paragraph';
import { bond, gap, heightOf, leadingOn, remindedBy, rule, withNext, type Strip } from '../layout/strip';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { findingHead } from './findingHead';
import { continued, heading } from './heading';
import { photoRows } from './photos';
import { remedyBelow, remedyBeside } from './remedy';
import type { Report } from './report';

/** Details no taller than this stay with what follows them, and captions no taller leave room beside them. */
const SHORT = { details: 60, photoRow: 380 };

/** The rows of photos, ending with the recommendation, which never starts a page without the last of them. */
function photosAndRemedy(finding: ReportFinding, { findings, sourceOf }: Report): Strip[][] {
  const cost = costOf(finding, findings);
  const rows = photoRows(finding.photos, sourceOf);
  const last = rows.pop();
  const earlier = rows.map(({ strips }) => strips);
  if (!last) return [remedyBelow(finding.recommendation, cost)];

  const beside =
    heightOf(last.strips) <= SHORT.photoRow && remedyBeside(finding.recommendation, cost, last.spare);
  if (!beside) return [...earlier, leadingOn(last.strips), remedyBelow(finding.recommendation, cost)];
  const shared = abreast([
    { x: 0, strips: last.strips },
    { x: last.spare.x, strips: beside },
  ]);
  return [...earlier, [shared]];
}

function findingStrips(finding: ReportFinding, report: Report): Strip[] {
  const details = paragraph(finding.details, TYPE.body, CONTENT_WIDTH);
  const body = [
    ...(heightOf(details) <= SHORT.details ? withNext(details) : details),
    ...photosAndRemedy(finding, report).flatMap((strips) => [bond(7), ...strips]),
  ];
  return [
    ...withNext([
      rule(CONTENT_WIDTH, COLOUR.rule),
      gap(9),
      findingHead(finding),
      gap(details.length > 0 ? 5 : 0),
    ]),
    ...remindedBy(continued(`Finding ${finding.number}`), body),
  ];
}

export function findingsStrips(report: Report): Strip[] {
  if (report.findings.length === 0) return [];
  const spaced = report.findings.flatMap((finding) => [gap(16), ...findingStrips(finding, report)]);
  return [...heading('Findings and recommendations'), ...spaced.slice(1)];
}
