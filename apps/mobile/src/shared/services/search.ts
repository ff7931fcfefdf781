import { searchWords } from '@termite/domain';

const MOST_WORDS = 12;

/** An SQL condition, with its parameters, that holds when `expression` contains every word of a search. */
export function matching(expression: string, query: string): { where: string; params: string[] } {
  const params = searchWords(query).slice(0, MOST_WORDS);
  return { where: ['1', ...params.map(() => `instr(${expression}, ?)`)].join(' AND '), params };
}
