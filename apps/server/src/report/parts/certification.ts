import { fitInside, formatDay } from '@termite/domain';
import { sideBySide } from '../layout/columns';
import { field, paragraph, recorded } from '../layout/paragraph';
import { bond, leadingOn, remindedBy, rule, together, withNext, type Strip } from '../layout/strip';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { continued, heading } from './heading';
import { licenceLine } from './opening';
import type { Report } from './report';

const SIGNATURE = { width: 190, height: 48 };
const NAME_WIDTH = 280;
const DATE = { x: 310, width: 140 };

function signatureStrip({ letterhead, sourceOf }: Report): Strip {
  return {
    height: SIGNATURE.height + 2,
    draw: (sheet, x, y) => {
      if (!letterhead.signature) return;
      const signature = sourceOf(letterhead.signature);
      const box = fitInside(signature, SIGNATURE);
      sheet.picture(signature, { ...box, x, y: y + SIGNATURE.height - box.height });
    },
  };
}

/** The company's own statement, in full. The signature never stands on a page without some of it. */
export function certificationStrips(report: Report): Strip[] {
  const { inspector, letterhead, submittedAt, timeZone } = report;
  const statement = recorded(letterhead.footerText, CONTENT_WIDTH);
  const line = (width: number): Strip[] => [rule(width, COLOUR.ink), bond(3)];
  const name = [
    ...field('Inspector', inspector.displayName, NAME_WIDTH, TYPE.strong),
    ...paragraph(licenceLine(inspector.licenceNo), TYPE.note, NAME_WIDTH),
  ];
  const date = field('Date', formatDay(submittedAt, timeZone), DATE.width);
  const signed = sideBySide([
    { x: 0, strips: [...line(NAME_WIDTH), ...name] },
    { x: DATE.x, strips: [...line(DATE.width), ...date] },
  ]);
  return [
    ...withNext(heading('Certification')),
    ...remindedBy(continued('Certification'), [
      ...leadingOn(statement),
      ...together([bond(8), signatureStrip(report), ...signed]),
    ]),
  ];
}
