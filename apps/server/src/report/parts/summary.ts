import { isBlank, TERMS, type ReportFinding } from '@termite/domain';
import { sideBySide } from '../layout/columns';
import { paragraph } from '../layout/paragraph';
import { bond, remindedBy, together, withNext, type Strip } from '../layout/strip';
import { tableOf, type TableColumn } from '../layout/table';
import { textWidth } from '../text/runs';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { heading } from './heading';
import { panel } from './panel';
import type { Report } from './report';
import {
  inSection,
  NOTHING,
  sectionsUsed,
  subtotalOf,
  TOTALS_WIDTH,
  totalsStrips,
  unpricedNote,
} from './totals';

function nothingFound(): Strip[] {
  const text = 'The inspector recorded no findings in the areas inspected, so no work or cost is listed.';
  return together(
    panel(CONTENT_WIDTH, (width) => [
      ...paragraph('No findings', TYPE.lead, width),
      ...paragraph(text, TYPE.body, width),
    ]),
  );
}

/** A column wide enough for its title and its longest amount. */
function figures(title: string, longest: string): TableColumn {
  const width = Math.max(56, textWidth(title, TYPE.label), textWidth(longest, TYPE.strongCell)) + 16;
  return { title, width, align: 'right' };
}

function countsTable(report: Report): Strip[] {
  const { findings } = report;
  const sections = sectionsUsed(findings);
  const bySection = (some: ReportFinding[], describe: (some: ReportFinding[]) => string): string[] =>
    sections.map((section) => describe(inSection(some, section)));
  const count = ({ length }: ReportFinding[]): string => (length > 0 ? String(length) : NOTHING);
  const cost = (some: ReportFinding[]): string => subtotalOf(some, findings);
  const table = tableOf([
    { title: 'Findings by category' },
    ...sections.map((section) => figures(TERMS.section[section], cost(inSection(findings, section)))),
    figures('Cost', cost(findings)),
  ]);

  const rows = [...new Set(findings.map(({ categoryName }) => categoryName))].flatMap((name) => {
    const some = findings.filter(({ categoryName }) => categoryName === name);
    return table.row([isBlank(name) ? TERMS.notRecorded : name, ...bySection(some, count), cost(some)]);
  });
  const sums = withNext(table.row(['Cost by section', ...bySection(findings, cost)], TYPE.strongCell));
  return [...table.header, ...remindedBy(table.header, [...rows, ...sums])];
}

function legend(report: Report): Strip[] {
  const width = CONTENT_WIDTH - TOTALS_WIDTH - 12;
  const meanings = sectionsUsed(report.findings).map(
    (section) => `${TERMS.section[section]}: ${TERMS.sectionMeaning[section]}`,
  );
  return [
    bond(2),
    ...paragraph(meanings.join('\n'), TYPE.note, width),
    ...paragraph(unpricedNote(report), { ...TYPE.note, colour: COLOUR.amber }, width),
  ];
}

export function summaryStrips(report: Report): Strip[] {
  if (report.findings.length === 0) return [...heading('Summary', 14), ...nothingFound()];
  return [
    ...heading('Summary', 12),
    ...countsTable(report),
    bond(4),
    ...sideBySide([
      { x: 6, strips: legend(report) },
      { x: 0, strips: totalsStrips(report) },
    ]),
  ];
}
