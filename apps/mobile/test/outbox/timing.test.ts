import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { keepDraining, type Outbox } from '../../src/shared/outbox/worker';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Starts the worker, and notes the second at which each pass begins. */
function startWorker(drain: Outbox['drain']) {
  const [start, seconds] = [Date.now(), [] as number[]];
  const worker = keepDraining({
    drain(only) {
      seconds.push((Date.now() - start) / 1_000);
      return drain(only);
    },
  });
  return { ...worker, seconds };
}

describe('the worker', () => {
  it('runs at launch, on request and every 60 s until it is stopped, even after an error', async () => {
    const { drainNow, stop, seconds } = startWorker(() => Promise.reject(new Error('The disk is busy')));
    await vi.advanceTimersByTimeAsync(10_000);
    drainNow();
    await vi.advanceTimersByTimeAsync(120_000);
    stop();
    await vi.advanceTimersByTimeAsync(120_000);
    expect(seconds).toEqual([0, 10, 60, 120]);
  });

  it('asks sooner, then less and less often, about only what the server is working on', async () => {
    const drain = vi.fn<Outbox['drain']>().mockResolvedValue(['report']);
    const { stop, seconds } = startWorker(drain);
    await vi.advanceTimersByTimeAsync(59_000);
    stop();
    expect(seconds).toEqual([0, 1.5, 4.5, 10.5, 22.5, 46.5]);
    expect(drain).toHaveBeenLastCalledWith(['report']);
  });
});
