import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpApi } from '../apps/mobile/src/shared/api/httpApi';
import { loadSends, retrySends } from '../apps/mobile/src/shared/outbox/queue';
import { resendReport } from '../apps/mobile/src/shared/services/submission';
import { Phone, startPhone } from '../apps/mobile/test/support/device';
import { passOn } from '../apps/mobile/test/support/gateway';
import { linkUp } from '../apps/mobile/test/support/link';
import { signInByMail } from '../apps/mobile/test/support/realBackend';
import { auditMail, auditPhone, Verdict } from './audit';
import { diceFor } from './dice';
import type { Lane } from './lane';
import { networkFaults } from './networkFaults';
import { phoneFaults } from './phoneFaults';
import { serverFaults } from './serverFaults';
import { inspectHouse } from './visit';

/** Stands for the app's 20 s, so that a late answer does not cost that long. */
const ANSWER_WITHIN_MS = 1_200;
const STORMY_ROUNDS = 14;
const GIVE_UP_AFTER_MS = 90_000;

interface Schedule {
  seed: number;
  lane: Lane;
  phone: Phone;
  fired(fault: string): void;
  verdict: Verdict;
  signal: AbortSignal;
}

async function play({ seed, lane, phone, fired, verdict, signal }: Schedule) {
  const { smtp, gateway, backend } = lane;
  const addressOf = (who: string) => `${who}-${seed}@example.com`;
  const [inspector, customer, agent] = [addressOf('inspector'), addressOf('customer'), addressOf('agent')];
  const dice = diceFor(seed, 'work');
  const typo = dice.chance(0.2) ? addressOf('mistyped') : null;
  if (typo) smtp.refuse(typo);

  const signIn = () => signInByMail(createHttpApi(backend.url), smtp, inspector);
  const link = linkUp(phone, createHttpApi(gateway.url, ANSWER_WITHIN_MS), await signIn());
  const faults = phoneFaults(phone, diceFor(seed, 'phone'), fired, signal);
  const network = networkFaults(diceFor(seed, 'network'), fired, () => phone.kill());
  const server = serverFaults(lane, diceFor(seed, 'server'), fired, customer);
  gateway.handler = (exchange) => (server.strikeAt(exchange) ? undefined : network.handler(exchange));

  const background: Promise<unknown>[] = [];
  const sendInBackground = () => void background.push(link.drain().catch(() => undefined));
  const saved = await inspectHouse({ phone, dice, faults, customer, agent: typo ?? agent, sendInBackground });

  function calm() {
    faults.calm();
    gateway.handler = passOn;
  }

  /** One minute of the queue, with the inspector doing what the screen asks. Gives whether anything still waits. */
  async function round() {
    for (const { state, problem } of await loadSends(phone.ctx))
      if (state === 'failed') fired(`send failed and needed Retry: ${problem}`);
    await retrySends(phone.ctx, 'inspectorId', phone.ctx.inspectorId);
    await link.drain();
    if (typo) await resendReport(phone.ctx, saved.inspectionId, typo, agent);
    return (await loadSends(phone.ctx)).length > 0;
  }

  for (let rounds = 0, waiting = true; waiting; rounds++) {
    if (rounds === STORMY_ROUNDS) calm();
    if (rounds > STORMY_ROUNDS) await sleep(200);
    await server.recovered();
    if (link.session.token === null) {
      await Promise.all(background);
      await server.recovered();
      fired('session expired');
      link.session.token = await signIn();
    }
    await faults.attempt('sending', async () => (waiting = await round()));
  }

  calm();
  await Promise.all(background);
  await server.recovered();
  await network.deliverTheRest();
  while (lane.unrecordedMail().length > 0) await sleep(50, null, { signal });
  await phone.relaunch();

  const phonePdf = await auditPhone(verdict, phone, saved);
  const mails = smtp.messages.splice(0).filter(({ recipient }) => recipient !== inspector);
  await auditMail(
    verdict,
    { mails, phonePdf, mayRepeat: server.mayRepeat, reportRecipients: [customer, agent] },
    saved,
  );
  lane.shiftClock(0);
}

/** Plays one seeded schedule on a new phone. One that breaks down or never finishes counts as lost. */
export async function runSchedule(seed: number, lane: Lane, fired: Schedule['fired']) {
  const [verdict, phone] = [new Verdict(), await startPhone()];
  const signal = AbortSignal.timeout(GIVE_UP_AFTER_MS);
  try {
    await Promise.race([
      play({ seed, lane, phone, fired, verdict, signal }),
      once(signal, 'abort').then(() => signal.throwIfAborted()),
    ]);
  } catch (error) {
    const queue = await loadSends(phone.ctx).catch(() => []);
    const waiting = queue.map(({ kind, state, problem, error }) => [kind, state, problem, error].join(' '));
    verdict.lost.push(`it did not finish: ${error}`, ...waiting);
  }
  phone.discard();
  return verdict;
}
