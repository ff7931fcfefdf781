import { once } from 'node:events';
import {
  loginPage,
  passOn,
  type Exchange,
  type Handler,
  type Reply,
} from '../apps/mobile/test/support/gateway';
import type { Dice } from './dice';

const SERVER_ERRORS: Reply[] = [
  { status: 502, type: 'text/html', body: Buffer.from('<h1>Bad gateway</h1>') },
  { status: 504, type: 'text/plain', body: Buffer.alloc(0) },
  {
    status: 500,
    type: 'application/json',
    body: Buffer.from(JSON.stringify({ error: { code: 'internal', message: 'The server had a problem.' } })),
  },
];

/** Mishandles about one call in three between the phone and the backend. */
export function networkFaults(dice: Dice, fired: (fault: string) => void, killApp: () => void) {
  const delayed: Exchange['forward'][] = [];
  const lastAnswers = new Map<string, Reply>();
  const route = ({ call }: Exchange) => call.replace(/\?.*/, '');

  const faults: Record<string, Handler> = {
    'connection cut before the request': ({ cut }) => cut(),
    'connection cut after the request': ({ forward, cut }) => forward().then(cut),
    async 'connection cut halfway through the answer'({ forward, response, cut }) {
      const { status, type, body } = await forward();
      response.writeHead(status, { 'content-type': type, 'content-length': body.length });
      response.write(body.subarray(0, body.length / 2), cut);
    },
    async 'answer later than the time limit'({ forward, response, reply }) {
      const [answer] = await Promise.all([forward(), once(response, 'close')]);
      reply(answer);
    },
    'request delivered late'({ forward, cut }) {
      delayed.push(forward);
      cut();
    },
    async 'request repeated, at once and later'({ forward, reply }) {
      delayed.push(forward);
      reply((await Promise.all([forward(), forward()]))[1]);
    },
    '5xx in place of the request': ({ reply }) => reply(dice.pick(SERVER_ERRORS)),
    '5xx in place of the answer': ({ forward, reply }) =>
      forward().then(() => reply(dice.pick(SERVER_ERRORS))),
    'Wi-Fi login page': ({ reply }) => reply(loginPage(dice.pick([200, 403]))),
    async 'app killed while awaiting an answer'({ forward, cut }) {
      killApp();
      await forward().finally(cut);
    },
  };

  const deliver = (requests: typeof delayed) => Promise.allSettled(requests.map((forward) => forward()));

  const handler: Handler = async (exchange) => {
    const earlier = lastAnswers.get(route(exchange));
    if (earlier && dice.chance(0.08)) {
      fired('earlier answer repeated');
      return exchange.reply(earlier);
    }
    if (dice.chance(0.3)) {
      const [name, fault] = dice.pick(Object.entries(faults));
      fired(name);
      return fault(exchange);
    }
    const alsoArriving = dice.chance(0.3) ? delayed.splice(0, 1) : [];
    await passOn({
      ...exchange,
      async forward() {
        const answer = await exchange.forward();
        lastAnswers.set(route(exchange), answer);
        await deliver(alsoArriving);
        return answer;
      },
    });
  };

  return { handler, deliverTheRest: () => deliver(delayed.splice(0)) };
}
