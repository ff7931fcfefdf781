import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** Twice what the largest inspection has, nearly all of which are the points of its diagram. */
const MOST_BRACKETS = 2_000_000;

function hasTooManyBrackets(json: string): boolean {
  const bracket = /[[{]/g;
  let count = 0;
  while (count <= MOST_BRACKETS && bracket.test(json)) count += 1;
  return count > MOST_BRACKETS;
}

/** A limit on bytes alone is not one on memory: 30 MB of empty objects parse into a gigabyte. */
export function boundJsonParsing(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (!hasTooManyBrackets(json)) return void parse(request, json, done);
    done(new Refusal('too_large', 'This inspection has more drawing or more items than the server takes.'));
  });
}
