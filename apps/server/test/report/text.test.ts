import { LIMITS } from '@termite/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pagesOf, textPieces, withPdf } from '../../../../testing/pdf';
import { sampleAppointment, sampleContent, sampleFinding } from '../../../../testing/samples';
import { printable } from '../../src/report/text/clean';
import { runsOf, textWidth } from '../../src/report/text/runs';
import { wrap } from '../../src/report/text/wrap';
import { PAGE, TYPE } from '../../src/report/theme';
import { plain, render, upload } from './harness';

const withDetails = (details: string) => sampleContent({ findings: [sampleFinding(1, { details })] });
const withoutSpaces = (text: string) => text.replace(/\s/g, '');

describe('typed text', () => {
  it.each([
    'Nguyễn Thị Hường',
    '王小明 ひらがな',
    '김민준',
    'Привет Ελλάδα',
    'ants 🐜 here',
    'damp → rot, ≥ 20% ✓',
    'office staff fluff',
    '<b>bold</b> &amp; (x) \\ {{number}}',
  ])('prints %s so that it can be searched, in both weights', async (typed) => {
    const { text } = await render(
      sampleContent({ findings: [sampleFinding(1, { title: typed, details: typed })] }),
    );
    expect(text).toContain(`1 ${typed} Section I`);
    expect(text).toContain(`Major ${typed} Recommendation`);
  });

  it('composes accents that were typed apart', async () => {
    expect((await render(withDetails('Nguyễn'.normalize('NFD')))).text).toContain('Nguyễn');
  });

  it('keeps a letter searchable after an earlier report embedded it as part of another', async () => {
    await render(withDetails('Ź ḳ'));
    expect((await render(withDetails('Z\u0301\u0302 Zeke'))).text).toContain('Zeke');
  });

  it('turns every kind of line end into one, and drops control characters', async () => {
    const typed = 'one\r\ntwo\rthree\u2028fo\u0000\u0007ur\tfive\n\n\n\nsix\u202e';
    expect(printable(typed)).toBe('one\ntwo\nthree\nfour    five\n\nsix');
    expect((await render(withDetails(typed))).text).toContain('one two three four five six');
  });

  it('sets right-to-left words from the right, around left-to-right ones', () => {
    const runs = runsOf('שלום abc עולם', 'regular', 'rtl');
    expect(runs.map(({ text }) => text.trim())).toEqual(['עולם', 'abc', 'שלום']);
  });

  it.each(['שלום עולם', 'مرحبا بكم'])('reads back %s in order', async (typed) => {
    expect((await render(withDetails(typed))).text).toContain(typed);
  });

  it('is wrapped within its column without losing a character', () => {
    const unit = fc.constantFrom(...'aWiT.-/ \n\t王김🐜→', 'ễ', 'W'.repeat(40), '👨‍👩‍👧', 'שלום');
    const property = fc.property(
      fc.string({ unit, maxLength: 120, size: 'max' }),
      fc.integer({ min: 30, max: 500 }),
      (typed, width) => {
        const lines = wrap(typed, TYPE.body, width).map(({ text }) => text);
        expect(withoutSpaces(lines.join(''))).toBe(withoutSpaces(typed));
        for (const line of lines) expect(textWidth(line, TYPE.body)).toBeLessThan(width + 1);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('with every field at its limit', () => {
  const typedWords: string[] = [];
  /** Exactly `length` characters, in words that appear nowhere else. */
  function filled(length: number, separator = ' ') {
    const words = Array.from(
      { length: Math.floor(length / 8) },
      (_, index) => `w${100_000 + typedWords.length + index}`,
    );
    typedWords.push(...words);
    return words.join(separator).padEnd(length, '.');
  }
  const [short, long] = [() => filled(LIMITS.shortText), () => filled(LIMITS.longText)];

  it('prints every word, inside the margins, with no line on top of another', async () => {
    const portrait = await plain(300, 400).jpeg().toBuffer();
    const photos = Array.from({ length: LIMITS.photosPerFinding }, (_, index) =>
      upload(portrait, { caption: filled(LIMITS.caption, index % 3 ? ' ' : '\n') }),
    );
    const finding = {
      title: short(),
      location: short(),
      categoryName: short(),
      details: long(),
      recommendation: long(),
    };
    const { bytes, text } = await render(
      sampleContent({
        appointment: sampleAppointment({ customerName: short(), street: short(), city: short() }),
        building: {
          ...sampleContent().building,
          description: long(),
          notInspected: long(),
          roofType: short(),
        },
        inspector: { displayName: short(), licenceNo: short() },
        letterhead: {
          companyName: short(),
          licenceNo: short(),
          addressBlock: filled(LIMITS.addressBlock, '\n'),
          footerText: filled(LIMITS.footer),
          logo: upload(portrait),
          signature: upload(portrait),
        },
        findings: [
          sampleFinding(1, { ...finding, photos, costCents: LIMITS.moneyCents, pin: { x: 1, y: 1 } }),
          sampleFinding(2, { details: 'Q'.repeat(300) }),
        ],
      }),
    );
    const printed = new Set(text.match(/w\d{6}/g));
    expect(typedWords.filter((word) => !printed.has(word))).toEqual([]);
    expect(text.match(/Q/g)).toHaveLength(300);

    const pages = await withPdf(bytes, async (pdf) => Promise.all((await pagesOf(pdf)).map(textPieces)));
    for (const page of pages) {
      const pieces = page.filter((piece) => piece.text.trim());
      const outside = pieces.filter(
        ({ x, y, width }) => x < PAGE.side - 1 || x + width > PAGE.width - PAGE.side + 1 || y < PAGE.bottom,
      );
      const covered = pieces.filter((a) =>
        pieces.some((b) => a !== b && Math.abs(a.y - b.y) < 7 && a.x <= b.x && b.x < a.x + a.width - 1),
      );
      expect([...outside, ...covered]).toEqual([]);
    }
  });
});
