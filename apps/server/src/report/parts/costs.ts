import { costOf, formatCost, TERMS } from '@termite/domain';
import { sideBySide } from '../layout/columns';
import { paragraph } from '../layout/paragraph';
import { bond, heightOf, leadingOn, remindedBy, together, withNext, type Strip } from '../layout/strip';
import { bandRow, tableOf } from '../layout/table';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { titleOf } from './findingHead';
import { heading } from './heading';
import type { Report } from './report';
import { inSection, sectionsUsed, subtotalOf, TOTALS_WIDTH, totalsStrips, unpricedNote } from './totals';

/** A table no taller than this is not split, and leaves its page room for the signature. */
const KEPT_WHOLE = 440;

export function costStrips(report: Report): Strip[] {
  const { findings } = report;
  if (findings.length === 0) return [];
  const table = tableOf([
    { title: 'No.', width: 32 },
    { title: 'Finding' },
    { title: 'Location', width: 160 },
    { title: 'Cost', width: 112, align: 'right' },
  ]);

  const sections = sectionsUsed(findings).flatMap((section) => {
    const some = inSection(findings, section);
    const rows = some.map((finding) =>
      table.row([
        String(finding.number),
        titleOf(finding),
        finding.location,
        formatCost(costOf(finding, findings)),
      ]),
    );
    return [
      ...bandRow(`${TERMS.section[section]}: ${TERMS.sectionMeaning[section]}`),
      ...rows.slice(0, -1).flat(),
      ...withNext(rows.slice(-1).flat()),
      ...table.row(
        ['', `${TERMS.section[section]} subtotal`, '', subtotalOf(some, findings)],
        TYPE.strongCell,
      ),
    ];
  });
  const note = paragraph(
    unpricedNote(report),
    { ...TYPE.note, colour: COLOUR.amber },
    CONTENT_WIDTH - TOTALS_WIDTH,
  );
  const strips = [
    ...table.header,
    ...remindedBy(table.header, leadingOn(sections)),
    bond(4),
    ...sideBySide([
      { x: 6, strips: [bond(2), ...note] },
      { x: 0, strips: totalsStrips(report) },
    ]),
  ];
  return [...heading('Costs'), ...(heightOf(strips) <= KEPT_WHOLE ? together(strips) : strips)];
}
