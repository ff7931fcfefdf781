import { costOf, formatCost, isBlank, TERMS, type ReportFinding, type Severity } from '@termite/domain';
import { indented, sideBySide } from '../layout/columns';
import { baselineAround, field, paragraph } from '../layout/paragraph';
import { adorned, bond, gap, remindedBy, rule, together, withNext, type Strip } from '../layout/strip';
import type { Sheet } from '../pdf/sheet';
import { alignedRight, centred, COLOUR, CONTENT_WIDTH, SEVERITY_COLOUR, TYPE } from '../theme';
import { drawPin } from './drawing';
import { continued, heading } from './heading';
import { panel, PANEL_WIDTH } from './panel';
import { photoStrips } from './photos';
import type { Report } from './report';

const PIN = { radius: 11.5, indent: 31 };
const PILL = { width: 46, height: 15, gutter: 12 };
const COST = { width: 112, gutter: 14 };
/** A finding's words stay on one page when they are no taller than this. */
const KEPT_WHOLE = 200;

export const titleOf = ({ title, number }: ReportFinding): string =>
  isBlank(title) ? `Finding ${number}` : title;

/** Only "Major" is solid, so that it still stands out in grey. */
function drawSeverity(sheet: Sheet, severity: Severity, x: number, y: number): void {
  const colour = SEVERITY_COLOUR[severity];
  const [ground, ink] = severity === 'major' ? [colour, COLOUR.paper] : [COLOUR.paper, colour];
  sheet.doc
    .roundedRect(x, y, PILL.width, PILL.height, PILL.height / 2)
    .lineWidth(0.75)
    .fillAndStroke(ground, colour);
  const baseline = baselineAround(y + PILL.height / 2, TYPE.label.size);
  sheet.text(TERMS.severity[severity], { ...centred(TYPE.label), colour: ink }, x + PILL.width / 2, baseline);
}

function headStrips(finding: ReportFinding): Strip[] {
  const { number, severity, categoryName, section, location } = finding;
  const width = CONTENT_WIDTH - PIN.indent;
  const facts = [TERMS.section[section], categoryName, location].filter((fact) => !isBlank(fact));
  const title = indented(
    paragraph(titleOf(finding), TYPE.lead, width - PILL.width - PILL.gutter),
    PIN.indent,
  );
  const [firstFacts = gap(0), ...moreFacts] = indented(
    paragraph(facts.join('  ·  '), TYPE.quiet, width),
    PIN.indent,
  );
  return [
    ...adorned(title, (sheet, x, y) => {
      sheet.bookmark(`${number}. ${titleOf(finding)}`, 'item');
      drawPin(sheet, number, x + PIN.radius, y + PIN.radius + 2, PIN.radius);
    }),
    ...adorned([firstFacts], (sheet, x, y) =>
      drawSeverity(sheet, severity, x + CONTENT_WIDTH - PILL.width, y - TYPE.lead.leading + 1),
    ),
    ...moreFacts,
  ];
}

function remedyStrips(finding: ReportFinding, all: readonly ReportFinding[]): Strip[] {
  const cost = costOf(finding, all);
  const costLines = [
    ...withNext(paragraph('Cost', alignedRight(TYPE.label), COST.width)),
    ...paragraph(
      formatCost(cost),
      alignedRight({ ...TYPE.strong, size: cost.kind === 'amount' ? 12 : 9.75 }),
      COST.width,
    ),
  ];
  return panel(
    sideBySide([
      {
        x: 0,
        strips: field('Recommendation', finding.recommendation, PANEL_WIDTH - COST.width - COST.gutter),
      },
      { x: PANEL_WIDTH - COST.width, strips: costLines },
    ]),
  );
}

function findingStrips(finding: ReportFinding, { findings, sourceOf }: Report): Strip[] {
  const details = paragraph(finding.details, TYPE.body, CONTENT_WIDTH);
  const rows = photoStrips(finding.photos, sourceOf);
  const remedy = [bond(8), ...remedyStrips(finding, findings)];
  const words = details.length > 0 ? [bond(6), ...details] : [];
  const body =
    rows.length > 0
      ? [...together(words, KEPT_WHOLE), ...rows.flat(), ...remedy]
      : together([...words, ...remedy], KEPT_WHOLE);
  return [
    ...withNext([rule(CONTENT_WIDTH, COLOUR.rule), bond(10), ...headStrips(finding)]),
    ...remindedBy(continued(`Finding ${finding.number}`), body),
  ];
}

export function findingsStrips(report: Report): Strip[] {
  if (report.findings.length === 0) return [];
  return [
    ...heading('Findings and recommendations'),
    ...report.findings.flatMap((finding, index) => [
      ...(index > 0 ? [gap(18)] : []),
      ...findingStrips(finding, report),
    ]),
  ];
}
