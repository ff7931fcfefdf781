import { randomUUID } from 'node:crypto';
import {
  ERROR_STATUS,
  mailStateOf,
  type Api,
  type Delivery,
  type ErrorCode,
  type Payment,
} from '@termite/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sampleContent, sampleFinding, samplePayment, samplePhoto } from '../../../../testing/samples';
import { plainPhoto } from '../support/fieldwork';
import { BACKENDS, type Backend } from './backends';

const newAddress = () => `${randomUUID()}@example.com`;

function expectRefusal(call: Promise<unknown>, code: ErrorCode, more = {}) {
  const failure = { kind: 'refused', code, status: ERROR_STATUS[code], message: expect.any(String), ...more };
  return expect(call).rejects.toMatchObject({ failure });
}

async function untilSettled<Answer extends { deliveries: Delivery[] }>(ask: () => Promise<Answer>) {
  for (;;) {
    const answer = await ask();
    if (mailStateOf(answer.deliveries) !== 'queued') return answer;
  }
}

describe.each(BACKENDS)('%s', (_, start) => {
  let backend: Backend;
  let api: Api;
  let token: string;

  beforeAll(async () => {
    backend = await start();
    api = backend.api;
    token = await backend.signIn(newAddress());
  });
  afterAll(() => backend.stop());

  const sync = (id: string, revision: number, content = sampleContent(), payments: Payment[] = []) =>
    api.syncInspection(token, id, { revision, content, payments });
  const submit = (id: string, recipients = [newAddress()], sendId = id) =>
    untilSettled(() => api.submitInspection(token, id, { sendId, recipients }));

  async function create(content = sampleContent(), payments: Payment[] = []) {
    return (await sync(randomUUID(), 1, content, payments)).id;
  }

  function receiptFor(inspectionId: string, paymentId: string) {
    const recipients = [newAddress(), newAddress()];
    return { id: randomUUID(), inspectionId, paymentId, recipients, totalCents: 48_600, balanceCents: -100 };
  }

  it('refuses a malformed address and a code that it did not issue', async () => {
    await expectRefusal(api.requestCode('nobody'), 'invalid');
    await expectRefusal(api.verifyCode(newAddress(), '123456'), 'wrong_code');
  });

  it('ends a session at sign-out, which can be repeated', async () => {
    const ended = await backend.signIn(newAddress());
    await api.signOut(ended);
    await api.signOut(ended);
    await expectRefusal(api.downloadReport(ended, randomUUID()), 'unauthorized');
  });

  it('takes the same picture twice, but not another under its id', async () => {
    const [id, bytes] = [randomUUID(), await plainPhoto()];
    const first = await api.uploadPicture(token, id, bytes);
    expect(first).toEqual({ id, remoteUrl: expect.stringContaining(id) });
    expect(await api.uploadPicture(token, id, bytes)).toEqual(first);
    await expectRefusal(api.uploadPicture(token, id, await plainPhoto(80)), 'conflict');
  });

  it('takes a picture that is a view into a larger buffer', async () => {
    const [id, bytes] = [randomUUID(), await plainPhoto()];
    const view = Buffer.concat([Buffer.alloc(9), bytes, Buffer.alloc(9)]).subarray(9, -9);
    expect(await api.uploadPicture(token, id, view)).toEqual(await api.uploadPicture(token, id, bytes));
  });

  it('refuses a picture that is cut short', async () => {
    const cut = (await plainPhoto(640, 480)).subarray(0, -600);
    await expectRefusal(api.uploadPicture(token, randomUUID(), cut), 'unreadable_image');
  });

  it('refuses content that the shared validator refuses', async () => {
    await expectRefusal(create(sampleContent({ findings: [sampleFinding(2)] })), 'invalid');
  });

  it('never lets a late snapshot undo a newer one', async () => {
    const id = randomUUID();
    await sync(id, 2);
    expect(await sync(id, 1, sampleContent({ findings: [] }))).toEqual({ id, revision: 2 });
    expect((await submit(id)).report).not.toBeNull();
  });

  it('makes no report of an unknown, incomplete or unsubmitted inspection', async () => {
    await expectRefusal(submit(randomUUID()), 'not_found');
    await expectRefusal(submit(await create(sampleContent({ findings: [] }))), 'incomplete');
    await expectRefusal(submit(await create(sampleContent({ submittedAt: null }))), 'incomplete');
    await expectRefusal(api.downloadReport(token, await create()), 'not_found');
  });

  it('names the missing files, and makes the report once they arrive', async () => {
    const photo = samplePhoto();
    const id = await create(sampleContent({ findings: [sampleFinding(1, { photos: [photo] })] }));
    await expectRefusal(submit(id), 'files_missing', { missingFiles: [photo.id] });
    await api.uploadPicture(token, photo.id, await plainPhoto());
    const { report } = await submit(id);
    const pdf = Buffer.from(await api.downloadReport(token, id));
    expect([pdf.toString('latin1', 0, 5), pdf.length]).toEqual(['%PDF-', report?.bytes]);
  });

  it('answers a repeated submit as before, with no second mail', async () => {
    const [id, recipients] = [await create(), [newAddress(), newAddress()]];
    const first = await submit(id, recipients);
    expect(first.deliveries).toEqual(
      recipients.map((recipient) => ({ recipient, state: 'sent', error: null })),
    );
    expect(await submit(id, recipients)).toEqual(first);
    expect(await submit(id, recipients, randomUUID())).toEqual(first);
    expect(recipients.map(backend.mailCount)).toEqual([1, 1]);
  });

  it('locks a submitted inspection against everything but new payments', async () => {
    const [content, payment] = [sampleContent(), samplePayment()];
    const id = await create(content);
    await submit(id);
    await expectRefusal(sync(id, 2, { ...content, taxRate: 0 }), 'conflict');
    expect(await sync(id, 3, content, [payment])).toEqual({ id, revision: 3 });
    await expectRefusal(sync(id, 4, content, [{ ...payment, amountCents: 1 }]), 'conflict');
  });

  it('mails the others when one address is refused, and tries that one again only on a new send', async () => {
    const [id, good, bad] = [await create(), newAddress(), newAddress()];
    backend.setRefused(bad, true);
    const first = await submit(id, [good, bad]);
    expect(first.deliveries).toMatchObject([
      { state: 'sent' },
      { state: 'failed', error: expect.stringContaining('no such mailbox') },
    ]);
    backend.setRefused(bad, false);
    expect(await submit(id, [good, bad])).toEqual(first);
    expect((await submit(id, [bad], randomUUID())).deliveries).toMatchObject([{ state: 'sent' }]);
    expect([good, bad].map(backend.mailCount)).toEqual([1, 1]);
  });

  it('mails a repeated receipt once, and refuses other figures under its id', async () => {
    const payment = samplePayment();
    const receipt = receiptFor(await create(sampleContent(), [payment]), payment.id);
    const first = await untilSettled(() => api.sendReceipt(token, receipt));
    expect(await api.sendReceipt(token, receipt)).toEqual(first);
    expect(receipt.recipients.map(backend.mailCount)).toEqual([1, 1]);
    await expectRefusal(api.sendReceipt(token, { ...receipt, balanceCents: 0 }), 'conflict');
  });

  it('has no receipt for a payment that it was never sent', async () => {
    await expectRefusal(api.sendReceipt(token, receiptFor(await create(), randomUUID())), 'not_found');
  });

  it("hides one inspector's records from another on every call", async () => {
    const [payment, pictureId, bytes] = [samplePayment(), randomUUID(), await plainPhoto()];
    const id = await create(sampleContent(), [payment]);
    await api.uploadPicture(token, pictureId, bytes);
    await submit(id);
    const other = await backend.signIn(newAddress());
    for (const call of [
      () => api.uploadPicture(other, pictureId, bytes),
      () => api.syncInspection(other, id, { revision: 9, content: sampleContent(), payments: [] }),
      () => api.submitInspection(other, id, { sendId: randomUUID(), recipients: [newAddress()] }),
      () => api.downloadReport(other, id),
      () => api.sendReceipt(other, receiptFor(id, payment.id)),
    ])
      await expectRefusal(call(), 'not_found');
  });
});
