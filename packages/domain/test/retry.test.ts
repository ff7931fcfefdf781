import { describe, expect, it } from 'vitest';
import { judgeFailure, mailStateOf, type MailState } from '../src';

describe('a failed call', () => {
  it('counts as a failure when unanswered only if the device claims to be online', () => {
    expect(judgeFailure({ kind: 'noAnswer' }, true)).toBe('count');
    expect(judgeFailure({ kind: 'noAnswer' }, false)).toBe('wait');
  });

  it.each([
    [400, 'invalid', 'refused'],
    [401, 'unauthorized', 'signIn'],
    [404, 'not_found', 'refused'],
    [408, 'timeout', 'wait'],
    [409, 'conflict', 'refused'],
    [409, 'files_missing', 'count'],
    [422, 'unreadable_image', 'refused'],
    [429, 'too_many_requests', 'wait'],
    [500, 'internal', 'count'],
    [503, 'unavailable', 'count'],
  ])('with the refusal %i %s gets the verdict %s', (status, code, verdict) => {
    expect(judgeFailure({ kind: 'refused', status, code, message: '' }, true)).toBe(verdict);
  });

  it.each([200, 401, 403, 502])(
    "is never final, nor a sign-out, when a stranger's page says %i",
    (status) => {
      expect(judgeFailure({ kind: 'strangeAnswer', status }, true)).toBe('count');
    },
  );
});

describe('a mailing', () => {
  it.each<[MailState[], MailState]>([
    [['sent', 'sent'], 'sent'],
    [['sent', 'failed'], 'failed'],
    [['failed', 'queued'], 'queued'],
  ])('whose deliveries are %j is %s', (states, whole) => {
    expect(mailStateOf(states.map((state) => ({ recipient: 'ana@example.com', state, error: null })))).toBe(
      whole,
    );
  });
});
