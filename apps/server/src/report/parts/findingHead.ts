import { isBlank, TERMS, type ReportFinding, type Severity } from '@termite/domain';
import { abreast } from '../layout/columns';
import { baselineAround, paragraph } from '../layout/paragraph';
import type { Strip } from '../layout/strip';
import type { Sheet } from '../pdf/sheet';
import { onOneLine } from '../text/clean';
import { centred, COLOUR, CONTENT_WIDTH, SEPARATOR, SEVERITY_COLOUR, TYPE } from '../theme';
import { drawPin } from './drawing';

const PIN = { radius: 11.5, indent: 31 };
const PILL = { width: 46, height: 15, gutter: 12 };

export const titleOf = ({ title, number }: ReportFinding): string => onOneLine(title) || `Finding ${number}`;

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

/** A finding's number, title, section, category, location and severity. */
export function findingHead(finding: ReportFinding): Strip {
  const { number, severity, categoryName, section, location } = finding;
  const width = CONTENT_WIDTH - PIN.indent;
  // A category may have its section's name, which is then said once.
  const facts = new Set([
    TERMS.section[section],
    categoryName,
    isBlank(location) ? '' : `Location: ${location}`,
  ]);
  const words = [
    ...paragraph(titleOf(finding), TYPE.lead, width - PILL.width - PILL.gutter),
    ...paragraph([...facts].map(onOneLine).filter(Boolean).join(SEPARATOR), TYPE.quiet, width),
  ];
  const pin: Strip = {
    height: 2 * PIN.radius,
    draw: (sheet, x, y) => {
      sheet.bookmark(`${number}. ${titleOf(finding)}`, 'item');
      drawPin(sheet, number, x + PIN.radius, y + PIN.radius + 3, PIN.radius);
    },
  };
  const pill: Strip = { height: PILL.height, draw: (sheet, x, y) => drawSeverity(sheet, severity, x, y + 1) };
  return abreast([
    { x: 0, strips: [pin] },
    { x: PIN.indent, strips: words },
    { x: CONTENT_WIDTH - PILL.width, strips: [pill] },
  ]);
}
