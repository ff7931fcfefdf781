import { paginate } from './layout/paginate';
import { gap, heightOf, leadingOn, type Strip } from './layout/strip';
import { buildingStrips } from './parts/building';
import { certificationStrips } from './parts/certification';
import { costStrips } from './parts/costs';
import { diagramStrips } from './parts/diagram';
import { findingsStrips } from './parts/findings';
import { footerOf } from './parts/footer';
import { openingStrips } from './parts/opening';
import type { Report } from './parts/report';
import { summaryStrips } from './parts/summary';
import { PAGE } from './theme';

function stripsOf(report: Report): Strip[] {
  // The summary comes early, so that a long description of the building cannot push it off page one.
  const parts = [openingStrips, summaryStrips, buildingStrips, diagramStrips, findingsStrips, costStrips];
  // A short certification takes the totals with it, and is not left alone on the last page.
  return [...leadingOn(parts.flatMap((part) => part(report))), ...certificationStrips(report)];
}

/** Every page of the report, each as strips from the top margin to the bottom one. */
export function layOutPages(report: Report): Strip[][] {
  const footer = footerOf(report);
  const height = PAGE.height - PAGE.top - PAGE.bottom - footer(1, 1).height;
  return paginate(stripsOf(report), height).map((page, index, { length }) => [
    ...page,
    gap(height - heightOf(page)),
    footer(index + 1, length),
  ]);
}
