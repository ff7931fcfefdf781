import { beforeAll, describe, expect, it } from 'vitest';
import { seededRandom } from '../../../../testing/pictures';
import { sampleContent, sampleFinding } from '../../../../testing/samples';
import { paginate } from '../../src/report/layout/paginate';
import { gap, remindedBy, together, type Strip } from '../../src/report/layout/strip';
import { plain, render, upload } from './harness';

describe('page breaks', () => {
  const ink = (height: number): Strip => ({ height, draw: () => undefined });
  const heights = (strips: Strip[]) => paginate(strips, 100).map((page) => page.map(({ height }) => height));

  it('move strips that belong together to the next page, without the gap above them', () => {
    expect(heights([ink(60), gap(50), ...together([ink(20), ink(30)])])).toEqual([[60], [20, 30]]);
  });

  it('part strips that no page could hold together', () => {
    expect(heights([ink(10), ...together([ink(70), ink(70)])])).toEqual([[10, 70], [70]]);
  });

  it('repeat a reminder only at the top of a page', () => {
    expect(heights(remindedBy([ink(5)], [ink(40), ink(41), ink(42)]))).toEqual([
      [5, 40, 41],
      [5, 42],
    ]);
  });

  it('make no page for a gap at the end', () => {
    expect(heights([ink(100), gap(10)])).toEqual([[100]]);
  });
});

describe('a report of many findings', () => {
  let pages: string[];
  const count = (page: string, pattern: RegExp) => page.match(pattern)?.length ?? 0;

  beforeAll(async () => {
    const random = seededRandom(5);
    const upTo = (most: number) => Math.floor(random() * (most + 1));
    const files = await Promise.all(
      [plain(40, 30), plain(30, 40)].map((picture) => picture.jpeg().toBuffer()),
    );
    const findings = Array.from({ length: 80 }, (_, index) =>
      sampleFinding(index + 1, {
        title: `Title${index + 1}`,
        details: `Details${index + 1} ${'Soft wood under the probe. '.repeat(upTo(25))}`,
        photos: Array.from({ length: upTo(5) }, () =>
          upload(files[upTo(1)]!, { caption: `Caption${index + 1}` }),
        ),
      }),
    );
    ({ pages } = await render(sampleContent({ findings })));
  });

  it('carries the company, the address and the page number on every page', () => {
    const footer = 'Example Termite Company 42 Alder Court, Sacramento 95821 Report no. A1B2-C3D4';
    pages.forEach((page, index) => expect(page).toContain(`${footer} Page ${index + 1} of ${pages.length}`));
  });

  it("never parts a finding's heading from its details", () => {
    expect(count(pages.join(), /Major Details\d+/g)).toBe(80);
  });

  it('says which finding a page continues, and never opens with its recommendation alone', () => {
    const carriedOver = pages.filter((page) => /^Finding \d+, continued/.test(page));
    expect(carriedOver.length).toBeGreaterThan(0);
    expect(
      pages.filter((page) => /^(Caption|Soft|(Finding \d+, continued )?Recommendation)/.test(page)),
    ).toEqual([]);
  });

  it("repeats the cost table's header row on each of its pages", () => {
    const tablePages = pages.filter((page) => /Title\d+ Subarea, north side \$450.00/.test(page));
    expect(tablePages.length).toBeGreaterThan(1);
    for (const page of tablePages) expect(count(page, /No\. Finding Location Cost/g)).toBe(1);
  });

  it('keeps the total on the page that is signed', () => {
    expect(pages.at(-1)).toMatch(/Total \$38,880\.00 Certification .* Date Mar 10, 2026/);
  });
});
