import { setTimeout as sleep } from 'node:timers/promises';
import { passOn, type Exchange } from '../apps/mobile/test/support/gateway';
import type { Dice } from './dice';
import { CAN_FILL_SERVER_DISK, type Lane } from './lane';
import { CLOCK_JUMPS } from './phoneFaults';

const CALLS = ['/photos', 'PUT', '/submit', '/submit', '/receipts', 'GET'];

/** Plans what befalls the backend in one schedule. Each fault waits for the first call of a chosen kind. */
export function serverFaults(lane: Lane, dice: Dice, fired: (fault: string) => void, customer: string) {
  const { backend, smtp } = lane;
  /** Each time that a Message-ID is listed here, the backend died without having recorded that mail. */
  const mayRepeat: string[] = [];
  const pass = (exchange: Exchange) => Promise.resolve(passOn(exchange)).catch(exchange.cut);
  const somewhereIn = ({ call }: Exchange) => sleep(dice.below(/submit|receipts/.test(call) ? 250 : 25));

  async function killAndRestart(fault: string) {
    await backend.kill();
    fired(fault);
    mayRepeat.push(...lane.unrecordedMail());
    await backend.restart();
  }

  async function kill(exchange: Exchange) {
    void pass(exchange);
    await somewhereIn(exchange);
    await killAndRestart('server killed');
  }

  async function killOnceMailIsAccepted(exchange: Exchange) {
    const release = smtp.hold(customer);
    const accepted = smtp.waitFor((mail) => mail.recipient === customer && mail.attachments.length > 0);
    if (await Promise.race([accepted.catch(() => undefined), pass(exchange)]))
      await killAndRestart('server killed as SMTP accepted a mail');
    release();
  }

  async function fillDisk(exchange: Exchange) {
    const from = backend.output().length;
    const underWay = exchange.call.endsWith('/submit') && dice.chance(0.7);
    if (underWay) void pass(exchange);
    if (underWay) await somewhereIn(exchange);
    await lane.limitFileSize(dice.pick([0, 150, 4_000]));
    if (!underWay) void pass(exchange);
    await sleep(500);
    await lane.limitFileSize('unlimited');
    if (/EFBIG|SQLITE_(IOERR|FULL)/.test(backend.output().slice(from)))
      fired('server disk full: write failed');
  }

  async function jumpClock(exchange: Exchange) {
    lane.shiftClock(dice.pick(CLOCK_JUMPS));
    fired('server clock jumped');
    await pass(exchange);
  }

  const planned = [
    { odds: 0.25, call: dice.pick(CALLS), strike: kill },
    { odds: 0.08, call: '/submit', strike: killOnceMailIsAccepted },
    { odds: CAN_FILL_SERVER_DISK ? 0.25 : 0, call: dice.pick(CALLS), strike: fillDisk },
    { odds: 0.2, call: dice.pick(CALLS), strike: jumpClock },
  ].filter(({ odds }) => dice.chance(odds));
  let striking: Promise<void> | undefined;
  let failure: unknown;

  return {
    mayRepeat,

    /** True if a fault took this call over. */
    strikeAt(exchange: Exchange) {
      const index = planned.findIndex(({ call }) => exchange.call.includes(call));
      if (striking || index < 0) return false;
      striking = planned
        .splice(index, 1)[0]
        ?.strike(exchange)
        .catch((error) => void (failure = error))
        .finally(() => (striking = undefined));
      return true;
    },

    /** Resolves once the backend is up and has room again, and throws if it did not come back. */
    async recovered() {
      await striking;
      if (failure) throw failure;
    },
  };
}
