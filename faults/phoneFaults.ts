import type { Phone } from '../apps/mobile/test/support/device';
import type { Dice } from './dice';

/** Roughly how many SQL statements and file operations each takes, so that a kill can land on any of them. */
const STEPS = { launching: 20, editing: 16, 'storing a photo': 24, submitting: 45, sending: 90 };
export type Activity = keyof typeof STEPS;

const DAY = 86_400_000;
export const CLOCK_JUMPS = [-3_650 * DAY, -2 * DAY, DAY / 24, 45 * DAY, 3_650 * DAY];

/** Kills the app, fills its disk and moves its clock under an inspector who keeps trying. */
export function phoneFaults(phone: Phone, dice: Dice, fired: (fault: string) => void, signal: AbortSignal) {
  let stormy = true;
  phone.troubles.onFull = (where) => fired(`phone disk full: ${where} write failed`);

  function arm(activity: Activity) {
    if (dice.chance(0.2))
      phone.killAfter(dice.below(STEPS[activity]), (step) => {
        fired(`app killed while ${activity}`);
        if (/^(INSERT|UPDATE|DELETE|REPLACE|COMMIT)/.test(step))
          fired('app killed, of those: in a transaction');
        if (step.startsWith('finish writing')) fired('app killed, of those: halfway through a file');
      });
    phone.troubles.diskFull = dice.chance(0.12);
    if (dice.chance(0.04)) {
      phone.now = new Date(phone.now.getTime() + dice.pick(CLOCK_JUMPS));
      phone.timeZone = dice.pick(['America/Los_Angeles', 'Pacific/Guam', 'UTC']);
      fired('phone clock jumped');
    }
  }

  /** False if a fault stopped it. Any other failure is the app's own, and ends the schedule. */
  async function attempt(activity: Activity, step: () => Promise<unknown>) {
    while (activity !== 'launching' && !phone.isRunning) await attempt('launching', () => phone.relaunch());
    signal.throwIfAborted();
    if (stormy) arm(activity);
    try {
      await step();
      return true;
    } catch (error) {
      if (phone.isRunning && !phone.troubles.diskFull) throw error;
      return false;
    } finally {
      Object.assign(phone.troubles, { beforeStep: undefined, diskFull: false });
    }
  }

  return {
    attempt,
    async persist(activity: Activity, step: () => Promise<unknown>) {
      while (!(await attempt(activity, step)));
    },
    calm: () => void (stormy = false),
  };
}

export type PhoneFaults = ReturnType<typeof phoneFaults>;
