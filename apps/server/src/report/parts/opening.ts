import { fitInside, formatAddress, formatDayAndTime, isBlank, TERMS } from '@termite/domain';
import { evenly, indented, sideBySide } from '../layout/columns';
import { field, paragraph } from '../layout/paragraph';
import { adorned, gap, heightOf, rule, together, type Strip } from '../layout/strip';
import { printable } from '../text/clean';
import { alignedRight, COLOUR, CONTENT_WIDTH, SEPARATOR, TYPE } from '../theme';
import { REPORT_TITLE, type Report } from './report';

const LOGO = { width: 140, height: 58, gutter: 14 };
const NUMBER_WIDTH = 100;
const ADDRESS_LINES = 8;

export const licenceLine = (licenceNo: string): string =>
  isBlank(licenceNo) ? '' : `License no. ${licenceNo}`;

/** An address of very many lines is run together, or it would fill the first page. */
function compact(addressBlock: string): string {
  const lines = printable(addressBlock).split(/\n+/);
  return lines.length > ADDRESS_LINES ? lines.join(SEPARATOR) : addressBlock;
}

function letterheadStrips({ letterhead, sourceOf }: Report): Strip[] {
  const details = (width: number): Strip[] => [
    ...paragraph(letterhead.companyName, TYPE.company, width),
    ...paragraph(compact(letterhead.addressBlock), TYPE.note, width),
    ...paragraph(licenceLine(letterhead.licenceNo), TYPE.note, width),
  ];
  if (!letterhead.logo) return details(CONTENT_WIDTH);

  const logo = sourceOf(letterhead.logo);
  const box = fitInside(logo, LOGO);
  const left = box.width + LOGO.gutter;
  const text = indented(details(CONTENT_WIDTH - left), left);
  return [
    ...adorned(text, (sheet, x, y) => sheet.picture(logo, { ...box, x, y: y + box.y })),
    gap(Math.max(0, LOGO.height - heightOf(text))),
  ];
}

function titleStrips({ number, appointment }: Report): Strip[] {
  const width = CONTENT_WIDTH - NUMBER_WIDTH;
  const numberLines = [
    gap(1),
    ...paragraph('Report no.', alignedRight(TYPE.label), NUMBER_WIDTH),
    ...paragraph(number, alignedRight(TYPE.strong), NUMBER_WIDTH),
  ];
  return together([
    ...sideBySide([
      { x: 0, strips: paragraph(REPORT_TITLE, TYPE.title, width) },
      { x: width, strips: numberLines },
    ]),
    ...paragraph(formatAddress(appointment), { ...TYPE.lead, weight: 'regular' }, CONTENT_WIDTH),
  ]);
}

function visitStrips({ appointment, inspector, timeZone }: Report): Strip[] {
  return evenly(CONTENT_WIDTH, 12, [
    (width) => field('Prepared for', appointment.customerName, width),
    (width) => field('Inspected on', formatDayAndTime(appointment.scheduledAt, timeZone), width),
    (width) => field('Inspection type', TERMS.inspectionType[appointment.type], width),
    (width) => [
      ...field('Inspector', inspector.displayName, width),
      ...paragraph(licenceLine(inspector.licenceNo), TYPE.note, width),
    ],
  ]);
}

/** The top of the first page: who inspected what, when and for whom. */
export function openingStrips(report: Report): Strip[] {
  return [
    ...letterheadStrips(report),
    gap(10),
    rule(CONTENT_WIDTH, COLOUR.green, 1.5),
    gap(14),
    ...titleStrips(report),
    gap(12),
    ...visitStrips(report),
  ];
}
