import { describe, expect, it } from 'vitest';
import { runSchedules } from './runSchedules';

describe('a few of the fault schedules', () => {
  it('lose nothing and mail nothing twice', { timeout: 200_000 }, async () => {
    const { verdicts, fired } = await runSchedules([11, 14, 16, 27]);
    expect(verdicts).toMatchObject(Array(4).fill({ lost: [], duplicated: [] }));
    expect([...fired.keys()]).toEqual(expect.arrayContaining(['app killed while editing', 'server killed']));
  });
});
