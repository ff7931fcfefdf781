import { TERMS } from '@termite/domain';
import { evenly } from '../layout/columns';
import { field, recorded } from '../layout/paragraph';
import { gap, type Strip } from '../layout/strip';
import { CONTENT_WIDTH } from '../theme';
import { heading } from './heading';
import type { Report } from './report';

export function buildingStrips({ building }: Report): Strip[] {
  const { yearBuilt, stories, sqft, foundation, occupancy, roofType } = building;
  const facts: [label: string, value: string | null][] = [
    ['Year built', yearBuilt === null ? null : String(yearBuilt)],
    ['Stories', stories === null ? null : String(stories)],
    ['Floor area', sqft === null ? null : `${sqft.toLocaleString('en-US')} sq ft`],
    ['Foundation', foundation && TERMS.foundation[foundation]],
    ['Occupancy', occupancy && TERMS.occupancy[occupancy]],
    ['Roof', roofType],
  ];
  const row = (from: number): Strip[] =>
    evenly(
      CONTENT_WIDTH,
      12,
      facts.slice(from, from + 3).map(
        ([label, value]) =>
          (width) =>
            field(label, value, width),
      ),
    );
  return [
    ...heading('Building', 14),
    ...recorded(building.description, CONTENT_WIDTH),
    gap(6),
    ...row(0),
    gap(4),
    ...row(3),
    ...heading('Areas not inspected', 14),
    ...recorded(building.notInspected, CONTENT_WIDTH),
  ];
}
