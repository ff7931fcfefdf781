import { paginate } from './layout/paginate';
import { gap, heightOf, type Strip } from './layout/strip';
import { buildingStrips } from './parts/building';
import { certificationStrips } from './parts/certification';
import { costStrips } from './parts/costs';
import { diagramStrips } from './parts/diagram';
import { findingsStrips } from './parts/finding';
import { footerOf } from './parts/footer';
import { openingStrips } from './parts/opening';
import type { Report } from './parts/report';
import { summaryStrips } from './parts/summary';
import { PAGE } from './theme';

/** The summary comes before the building's details, so that a long description cannot push it off page one. */
const PARTS = [
  openingStrips,
  summaryStrips,
  buildingStrips,
  diagramStrips,
  findingsStrips,
  costStrips,
  certificationStrips,
];

/** Every page of the report, each as strips from the top margin to the bottom one. */
export function layOutPages(report: Report): Strip[][] {
  const footer = footerOf(report);
  const height = PAGE.height - PAGE.top - PAGE.bottom - footer(1, 1).height;
  const strips = PARTS.flatMap((part) => part(report));
  return paginate(strips, height).map((page, index, { length }) => [
    ...page,
    gap(height - heightOf(page)),
    footer(index + 1, length),
  ]);
}
