import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createMemoryApi } from '../../src/shared/api/memoryApi';
import { INSPECTOR } from '../support/device';
import { plainPhoto } from '../support/fieldwork';

afterEach(() => vi.useRealTimers());

describe('the in-memory stand-in', () => {
  it('accepts the code 000000 and gives file paths as remote URLs', async () => {
    const api = createMemoryApi();
    const { token } = await api.verifyCode(INSPECTOR, '000000');
    expect((await api.uploadPicture(token, randomUUID(), await plainPhoto())).remoteUrl).toMatch(
      /^file:\/\//,
    );
  });

  it.each([
    [{ offline: true }, { kind: 'noAnswer' }],
    [{ refuseWith: 401 }, { kind: 'refused', status: 401, code: 'unauthorized' }],
    [{ refuseWith: 418 }, { kind: 'refused', status: 418 }],
  ])('set to %j fails with %j', async (conditions, failure) => {
    const api = createMemoryApi();
    Object.assign(api.conditions, conditions);
    await expect(api.requestCode(INSPECTOR)).rejects.toMatchObject({ failure });
  });

  it('answers only after the delay that it is set to', async () => {
    vi.useFakeTimers();
    const [api, answered] = [createMemoryApi(), vi.fn()];
    api.conditions.delayMs = 5_000;
    void api.requestCode(INSPECTOR).then(answered);
    await vi.advanceTimersByTimeAsync(4_999);
    expect(answered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalled();
  });
});
