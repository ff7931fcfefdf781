import { formatAddress } from '@termite/domain';
import { paragraph } from '../layout/paragraph';
import { drawAll, gap, heightOf, rule, type Strip } from '../layout/strip';
import { onOneLine } from '../text/clean';
import { alignedRight, COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import type { Report } from './report';

const NUMBERS_WIDTH = 100;

/** The foot of each page. It is as tall as the company's name and the address need. */
export function footerOf({
  letterhead,
  appointment,
  number,
}: Report): (page: number, pages: number) => Strip {
  const width = CONTENT_WIDTH - NUMBERS_WIDTH;
  const top = [gap(12), rule(CONTENT_WIDTH, COLOUR.rule), gap(5)];
  const names = [
    ...paragraph(onOneLine(letterhead.companyName), { ...TYPE.footer, weight: 'bold' }, width),
    ...paragraph(onOneLine(formatAddress(appointment)), TYPE.footer, width),
  ];
  return (page, pages) => ({
    height: heightOf([...top, ...names]),
    draw: (sheet, x, y) => {
      const numbers = paragraph(
        `Report no. ${number}\nPage ${page} of ${pages}`,
        alignedRight(TYPE.footer),
        NUMBERS_WIDTH,
      );
      drawAll([...top, ...names], sheet, x, y);
      drawAll(numbers, sheet, x + width, y + heightOf(top));
    },
  });
}
