import { readFileSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, vi } from 'vitest';
import { startBackendInProcess } from '../../../../testing/backend';
import { startSmtp, type TestSmtp } from '../../../../testing/smtp';
import { createHttpApi } from '../../src/shared/api/httpApi';
import { loadSends } from '../../src/shared/outbox/queue';
import { loadSubmission } from '../../src/shared/services/submission';
import { INSPECTOR, Phone } from '../support/device';
import { loginPage, passOn, startGateway, type Reply } from '../support/gateway';
import { linkUp } from '../support/link';
import { it } from '../support/phoneTest';
import { mailTo, signInByMail } from '../support/realBackend';

let smtp: TestSmtp;
let backend: Awaited<ReturnType<typeof startBackendInProcess>>;
let gateway: Awaited<ReturnType<typeof startGateway>>;
let token: string;

beforeAll(async () => {
  smtp = await startSmtp();
  backend = await startBackendInProcess({ smtpUrl: smtp.url, answerWithinMs: 100 });
  gateway = await startGateway(backend.url);
  token = await signInByMail(createHttpApi(gateway.url), smtp, INSPECTOR);
});
afterEach(() => {
  vi.useRealTimers().restoreAllMocks();
  gateway.handler = passOn;
});
afterAll(() => gateway.stop().then(backend.stop).then(smtp.stop));

const overHttp = (phone: Phone) => linkUp(phone, createHttpApi(gateway.url), token);

async function drainToTheEnd(phone: Phone) {
  const link = overHttp(phone);
  while ((await link.drain()).length > 0);
}

describe('over real HTTP and SMTP', () => {
  it('a call is given up after 20 s of silence, and not before', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const heard = new Promise<void>((resolve) => (gateway.handler = () => resolve()));
    const failed = vi.fn();
    const call = createHttpApi(gateway.url).downloadReport(token, 'any').catch(failed);
    await heard;
    await vi.advanceTimersByTimeAsync(19_999);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await call;
    expect(failed.mock.lastCall).toMatchObject([{ failure: { kind: 'noAnswer' } }]);
  });

  it.for([200, 403])(
    'a Wi-Fi login page that says %i is neither success nor a refusal',
    async (status, { phone, work }) => {
      const { id } = await work.submit();
      for (const call of ['/photos', 'PUT', '/submit', '/report']) {
        gateway.handler = (exchange) =>
          exchange.call.includes(call) ? exchange.reply(loginPage(status)) : passOn(exchange);
        await drainToTheEnd(phone);
        expect(await loadSends(phone.ctx)).toMatchObject([{ state: 'pending', problem: 'strangeAnswer' }]);
        expect(await work.status(id)).toBe('submitted');
      }
    },
  );

  it('a lost answer to Submit ends in one mail each, with the PDF that the phone keeps', async ({
    phone,
    work,
  }) => {
    const customerEmail = 'lost-answer@example.com';
    const { id } = await work.submit({ customerEmail, ccEmails: [] });
    gateway.handler = (exchange) =>
      exchange.call.endsWith('/submit') ? exchange.forward().then(exchange.cut) : passOn(exchange);
    await drainToTheEnd(phone);
    const mail = await smtp.waitFor(({ recipient }) => recipient === customerEmail);
    expect(await work.status(id)).toBe('submitted');

    gateway.handler = passOn;
    await drainToTheEnd(phone);
    const kept = readFileSync(phone.pathOf(String((await loadSubmission(phone.ctx, id))?.pdfPath)));
    expect(mailTo(smtp, customerEmail)).toHaveLength(1);
    expect(mail.attachments[0]?.content.equals(kept)).toBe(true);
  });

  it("one receipt's answer, given again, does not pass another off as sent", async ({ phone, work }) => {
    const { id } = await work.inspect();
    const paymentId = await work.pay(id);
    await work.mailReceipt(id, paymentId);
    await work.mailReceipt(id, paymentId);
    let first: Promise<Reply> | undefined;
    gateway.handler = (exchange) =>
      exchange.call.endsWith('/receipts')
        ? (first ??= exchange.forward()).then(exchange.reply)
        : passOn(exchange);
    await overHttp(phone).drain();
    expect((await loadSends(phone.ctx)).at(-1)).toMatchObject({ state: 'pending', problem: 'strangeAnswer' });
  });

  it('mail waits without failing while SMTP is down, and goes once when it is back', async ({
    phone,
    work,
  }) => {
    const recipients = ['down-1@example.com', 'down-2@example.com'] as const;
    const { id } = await work.submit({ customerEmail: recipients[0], ccEmails: [] });
    await work.mailReceipt(id, await work.pay(id), [recipients[1]]);
    // The backend runs in this process, and logs each failed try.
    vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    await smtp.stop();
    expect(await overHttp(phone).drain(6)).toHaveLength(2);
    expect(await loadSends(phone.ctx)).toMatchObject(Array(2).fill({ state: 'pending', failures: 0 }));

    await smtp.start();
    await drainToTheEnd(phone);
    expect(recipients.map((address) => mailTo(smtp, address).length)).toEqual([1, 1]);
    expect(await loadSubmission(phone.ctx, id)).toMatchObject({ emailState: 'sent', sends: [] });
  });
});
