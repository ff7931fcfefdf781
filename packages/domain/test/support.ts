import { expect, it } from 'vitest';
import type { Cause, Parser } from '../src';

export const SEEDED = { seed: 20260310, numRuns: 500 };

export function itAccepts<T>(parse: Parser<T>, cases: [typed: string, value: T][]) {
  it.each(cases)('reads %j as %j', (typed, value) => expect(parse(typed)).toEqual({ ok: true, value }));
}

export function itRejects(parse: Parser<unknown>, byCause: Partial<Record<Cause, string[]>>) {
  const cases = Object.entries(byCause).flatMap(([cause, texts]) => texts.map((typed) => [typed, cause]));
  it.each(cases)('turns down %j with the cause %s', (typed, cause) =>
    expect(parse(typed)).toMatchObject({ ok: false, cause }),
  );
}
