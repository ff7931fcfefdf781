import type { Phone } from './device';
import { Killed } from './hardware';

/**
 * Runs `act` again and again, killing the app one step later each time until it gets through.
 * `check` follows each relaunch, and hears whether `act` had called `acknowledge`.
 */
export async function atEveryKillPoint<Subject>(
  phone: Phone,
  prepare: () => Promise<Subject>,
  act: (subject: Subject, acknowledge: () => void) => Promise<unknown>,
  check: (subject: Subject, acknowledged: boolean) => Promise<void>,
) {
  for (let steps = 0, survived = false; !survived; steps++) {
    const subject = await prepare();
    let acknowledged = false;
    phone.killAfter(steps);
    await act(subject, () => (acknowledged = true)).catch((error) => {
      if (!(error instanceof Killed)) throw error;
    });
    survived = phone.isRunning;
    phone.troubles.beforeStep = undefined;
    await phone.relaunch();
    await check(subject, acknowledged);
  }
}
