import type { Verdict } from './audit';
import { startLane } from './lane';
import { runSchedule } from './schedule';

const LANES = 5;

/** Plays these seeds, several at a time. Gives each one's verdict and how often each fault struck. */
export async function runSchedules(seeds: number[], onVerdict = (_seed: number, _verdict: Verdict) => {}) {
  const [waiting, verdicts, fired] = [[...seeds], [] as Verdict[], new Map<string, number>()];
  const count = (fault: string) => void fired.set(fault, (fired.get(fault) ?? 0) + 1);

  async function serve() {
    let lane = await startLane();
    for (let seed = waiting.shift(); seed !== undefined; seed = waiting.shift()) {
      const verdict = await runSchedule(seed, lane, count);
      verdicts.push(verdict);
      onVerdict(seed, verdict);
      if (verdict.lost.length === 0) continue;
      // It may have left work or a fault behind, which the next schedule must not answer for.
      await lane.stop();
      lane = await startLane();
    }
    await lane.stop();
  }

  await Promise.all(seeds.slice(0, LANES).map(serve));
  return { verdicts, fired };
}
