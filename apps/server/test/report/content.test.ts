import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { withPdf } from '../../../../testing/pdf';
import { sampleContent, sampleFinding, sampleLetterhead, samplePhoto } from '../../../../testing/samples';
import { renderReport } from '../../src/report';
import { folder, INSPECTION_ID, picturePath, render } from './harness';

const unpriced = (number: number, costKind: string, changes = {}) =>
  sampleFinding(number, { costKind, costCents: 0, ...changes });

function mixedContent() {
  const treatment = sampleFinding(1, { costCents: 144_000, pin: { x: 0.3, y: 0.4 } });
  const findings = [
    treatment,
    unpriced(2, 'included', { includedInId: treatment.id }),
    sampleFinding(3, { categoryName: 'Conditions', section: 'II', title: 'Scraps', costCents: 25_050 }),
    unpriced(4, 'by_owner', { categoryName: 'Conditions', section: 'II' }),
    unpriced(5, 'bid_after_access', { categoryName: 'Hidden', section: 'further' }),
    unpriced(6, 'priced', { priceMissing: true }),
  ];
  return sampleContent({ findings, taxRate: 8_625 });
}

describe('the first page', () => {
  it('names the company, property, customer, visit and building', async () => {
    const { pages } = await render(sampleContent());
    for (const words of [
      'Example Termite Company 1 Example Road Sacramento, CA 95821 License no. PR 0000',
      'Report no. A1B2-C3D4 42 Alder Court, Sacramento 95821',
      'Prepared for Robin Sample Inspected on Mar 10, 2026, 9:00 AM Inspection type Original',
      'Inspector Sam Example License no. FR 0000',
      'Year built 1962 Stories 1 Floor area 1,520 sq ft Foundation Raised Occupancy Occupied Roof Composition shingle',
      'Areas not inspected Attic eaves: covered by insulation.',
    ])
      expect(pages[0]).toContain(words);
  });

  it('counts findings by category and section, and says what the total leaves out', async () => {
    const { pages } = await render(mixedContent());
    expect(pages[0]).toContain('Subterranean 3 – – $1,440.00 Conditions – 2 – $250.50 Hidden – – 1 –');
    expect(pages[0]).toContain('The total leaves out 2 findings that are not priced yet.');
    expect(pages[0]).toContain('Subtotal $1,690.50 Tax (8.625%) $145.81 Total $1,836.31');
  });

  it('prints building details that were never entered as not recorded', async () => {
    const unset = { yearBuilt: null, stories: null, foundation: null, sqft: null, occupancy: null };
    const building = { ...unset, description: 'A house.', roofType: ' ', notInspected: '' };
    const { pages } = await render(sampleContent({ building }));
    expect(pages[0]?.match(/Not recorded/g)).toHaveLength(7);
  });
});

describe('the report', () => {
  it('gives each finding its number, place, severity, details, recommendation and cost', async () => {
    const { title, details, recommendation } = sampleFinding(1);
    expect((await render(sampleContent())).text).toContain(
      `1 ${title} Section I · Subterranean · Location: Subarea, north side Major ${details} Recommendation ${recommendation} Cost $450.00`,
    );
  });

  it('puts the cost after a long recommendation', async () => {
    const recommendation = `${'Replace the damaged wood. '.repeat(60)}Then prime.`;
    const { text } = await render(sampleContent({ findings: [sampleFinding(1, { recommendation })] }));
    expect(text).toContain('Then prime. Cost $450.00');
  });

  it('puts costs that are not amounts into words, and adds up each section', async () => {
    const { text } = await render(mixedContent());
    for (const words of ['Included in #1', 'By owner', 'Quote after access', 'Price to be confirmed'])
      expect(text.split(words)).toHaveLength(3);
    expect(text).toContain('Section I subtotal $1,440.00');
    expect(text).toContain('Section II subtotal $250.50');
    expect(text).not.toContain('$0.00');
  });

  it('keys the pinned findings under the diagram, and lists the others', async () => {
    const strokes = [{ kind: 'text', at: [0.5, 0.5], text: 'Garage' }];
    const { pages } = await render(
      sampleContent({ ...mixedContent(), diagram: { background: null, strokes } }),
    );
    expect(pages[1]).toContain(
      'Diagram Garage 1 1 Mud tubes on foundation Subarea, north side Findings not marked on the diagram: 2, 3, 4, 5, 6.',
    );
  });

  it("dates the visit and the signature in the inspector's time zone", async () => {
    const { text } = await render(sampleContent({ timeZone: 'Pacific/Auckland' }));
    expect(text).toContain('Inspected on Mar 11, 2026, 5:00 AM');
    expect(text).toContain('Date Mar 11, 2026');
  });

  it('is still diagrammed and certified when nothing was found', async () => {
    const { text, pages } = await render(sampleContent({ findings: [], noFindingsConfirmed: true }));
    expect(pages).toHaveLength(2);
    expect(pages[0]).toContain('Summary No findings');
    expect(pages[1]).toContain(`Diagram Certification ${sampleLetterhead.footerText}`);
    expect(text).not.toContain('$');
  });

  it('is US Letter, with a title and a bookmark for each chapter and finding', async () => {
    const { bytes, result, pages } = await render(sampleContent());
    expect(result).toEqual({ bytes: bytes.length, pages: pages.length });
    await withPdf(bytes, async (pdf) => {
      expect((await pdf.getPage(1)).view).toEqual([0, 0, 612, 792]);
      expect((await pdf.getMetadata()).info).toMatchObject({
        Title: 'Termite Inspection Report A1B2-C3D4: 42 Alder Court, Sacramento 95821',
      });
      expect((await pdf.getOutline()).slice(-3)).toMatchObject([
        { title: 'Findings and recommendations', items: [{ title: '1. Mud tubes on foundation' }] },
        { title: 'Costs' },
        { title: 'Certification' },
      ]);
    });
  });
});

describe('rendering is refused', () => {
  const job = {
    inspectionId: INSPECTION_ID,
    content: sampleContent(),
    picturePath,
    outputPath: join(folder, 'a.pdf'),
  };

  it('when the file cannot be written', async () => {
    const outputPath = join(folder, 'no-such-folder', 'a.pdf');
    await expect(renderReport({ ...job, outputPath })).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('when a picture is gone', async () => {
    const content = sampleContent({ findings: [sampleFinding(1, { photos: [samplePhoto()] })] });
    await expect(renderReport({ ...job, content })).rejects.toThrow(/missing/);
  });

  it('before the inspection is submitted', async () => {
    await expect(renderReport({ ...job, content: sampleContent({ submittedAt: null }) })).rejects.toThrow(
      /submitted/,
    );
  });
});
