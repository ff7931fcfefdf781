import type { ApiFailure } from './api';

export const RETRY = { answerWithinMs: 20_000, everyMs: 60_000, failuresAllowed: 5 } as const;

export type Verdict =
  /** Try again later; it says nothing about this item. */
  | 'wait'
  /** Try again later, and count it toward failing. */
  | 'count'
  | 'signIn'
  /** Trying again would get the same answer. */
  | 'refused';

export function judgeFailure(failure: ApiFailure, deviceOnline: boolean): Verdict {
  if (failure.kind === 'noAnswer') return deviceOnline ? 'count' : 'wait';
  if (failure.status === 408 || failure.status === 429) return 'wait';
  if (failure.kind === 'strangeAnswer' || failure.status >= 500 || failure.code === 'files_missing')
    return 'count';
  return failure.status === 401 ? 'signIn' : 'refused';
}
