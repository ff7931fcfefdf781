import pLimit from 'p-limit';

/** sharp works on Node's pool of four threads, which the server's file reads also wait for. */
const AT_ONCE = 3;

/** Maps a few items at a time, so memory does not grow with their number. The first failure stops the rest. */
export async function inTurns<T, R>(
  items: readonly T[],
  work: (item: T) => Promise<R>,
  atOnce = AT_ONCE,
): Promise<R[]> {
  const limit = pLimit(atOnce);
  try {
    return await limit.map(items, work);
  } finally {
    limit.clearQueue();
  }
}
