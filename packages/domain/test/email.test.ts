import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { emailSchema, parseEmail, parseEmailList } from '../src';
import { itAccepts, itRejects, SEEDED } from './support';

const [ANA, LEE] = ['ana@example.com', 'lee@example.org'];

describe('one e-mail address', () => {
  itAccepts(parseEmail, [
    [' Ana@EXAMPLE.com\u200b\n', ANA],
    ['MAILTO:ana@example.com', ANA],
    ['Ana Núñez <ana@example.com>', ANA],
    ['"Núñez, Ana" <ana@example.com>;', ANA],
    ['ana@example.com<mailto:ana@example.com>', ANA],
    ['“ana＠example.com”', ANA],
    ['ana@example.com.', ANA],
    ['d’arcy+title@mail.example.co.uk', "d'arcy+title@mail.example.co.uk"],
  ]);
  itRejects(parseEmail, {
    required: ['', ' ,'],
    emailFormat: [
      ...['ana', 'ana@', '@example.com', 'ana@example', 'ana@example,com', 'ana@@example.com', 'none'],
      ...['a na@example.com', 'a..na@example.com', '.ana@example.com', 'ana@example-.com', 'ana@10.0.0.1'],
      `${'a'.repeat(65)}@example.com`,
    ],
    emailNonAscii: ['núñez@example.com', 'ana@exämple.com'],
    emailSeveral: [
      `${ANA} ${LEE}`,
      `${ANA}\r\nBcc: ${LEE}`,
      `Ana <${ANA}>; Lee <${LEE}>`,
      `${ANA}, Lee <${LEE}>`,
      `"Ana" ${ANA}, Lee <${LEE}>`,
    ],
  });

  it('gives only addresses that the server accepts', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'aB.,; <>"\'@\n+-'), maxLength: 4 });
    fc.assert(
      fc.property(noise, noise, (before, after) => {
        const parsed = parseEmail(before + ANA + after);
        expect(!parsed.ok || emailSchema.safeParse(parsed.value).success).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('a list of extra recipients', () => {
  const numbered = (count: number) => Array.from({ length: count }, (_, index) => `r${index}@example.com`);

  itAccepts(parseEmailList, [
    ['', []],
    [`${ANA},, ${LEE};`, [ANA, LEE]],
    [`${ANA}\r\n${LEE}`, [ANA, LEE]],
    [`${ANA}\t${LEE}`, [ANA, LEE]],
    [`"Núñez, Ana" <${ANA}> Lee <${LEE}>`, [ANA, LEE]],
    [`${ANA}, ${ANA.toUpperCase()}`, [ANA]],
    [[...numbered(5), ...numbered(2)].join(), numbered(5)],
  ]);
  itRejects(parseEmailList, { emailTooMany: [numbered(6).join()], emailSeveral: [`${ANA} and ${LEE}`] });

  it('names the address that is wrong and never drops it', () => {
    expect(parseEmailList(`${ANA}, lee@`)).toEqual({
      ok: false,
      cause: 'emailFormat',
      detail: { address: 'lee@' },
    });
  });
});
