import { balanceCents, LIMITS } from '@termite/domain';
import { describe, expect, vi } from 'vitest';
import { loadSends } from '../../src/shared/outbox/queue';
import { costForm } from '../../src/shared/services/costs';
import { loadLedger, paymentForm, voidPayment } from '../../src/shared/services/payments';
import { loadForm, storeTyped } from '../../src/shared/services/storedForm';
import { AGENT, CUSTOMER, PAYMENT } from '../support/fieldwork';
import { expectRefusal, it, repeat } from '../support/phoneTest';

describe('a payment', () => {
  it('entered at 23:50 in Los Angeles is offered that day as its date', async ({ phone, work }) => {
    phone.now = new Date('2026-03-11T06:50:00.000Z');
    expect((await loadForm(phone.ctx, paymentForm, await work.schedule())).saved.receivedOn).toBe(
      '2026-03-10',
    );
  });

  it('is recorded once on a double tap, and queues nothing before Submit', async ({ phone, work }) => {
    const [id, paymentId] = [await work.schedule(), phone.newId()];
    await Promise.all([work.pay(id, {}, paymentId), work.pay(id, {}, paymentId)]);
    expect(await loadLedger(phone.ctx, id)).toMatchObject({ payments: [PAYMENT], sends: [] });
  });

  it('once voided stays listed, no longer counts, and gets no receipt or second void', async ({
    phone,
    work,
  }) => {
    const id = await work.schedule();
    const paymentId = await work.pay(id);
    await voidPayment(phone.ctx, id, paymentId);
    const { payments } = await loadLedger(phone.ctx, id);
    expect(payments).toMatchObject([{ id: paymentId }, { voidsId: paymentId }]);
    expect(balanceCents(48_600, payments)).toBe(48_600);
    await expectRefusal(voidPayment(phone.ctx, id, paymentId), 'paymentVoided');
    await expectRefusal(work.mailReceipt(id, paymentId), 'paymentVoided');
  });

  it('once voided cancels its receipt that is still waiting, and no other', async ({ phone, work }) => {
    const id = await work.schedule();
    const [mistake, right] = [await work.pay(id), await work.pay(id)];
    await work.mailReceipt(id, mistake);
    const kept = await work.mailReceipt(id, right);
    await voidPayment(phone.ctx, id, mistake);
    expect(await loadLedger(phone.ctx, id)).toMatchObject({
      receipts: [{ id: kept }],
      sends: [{ id: kept }],
    });
  });

  it('gets no receipt while a mistyped cost leaves the total in doubt', async ({ phone, work }) => {
    const id = await work.schedule();
    const [findingId, paymentId] = [await work.record(id), await work.pay(id)];
    for (const costCents of ['450', '450-600'])
      await storeTyped(phone.ctx, costForm, findingId, { costCents });
    await expectRefusal(work.mailReceipt(id, paymentId), 'costToFix');
  });

  it('is refused past the limit, though a void still goes in', async ({ phone, work }) => {
    const id = await work.schedule();
    const first = await work.pay(id);
    await repeat(LIMITS.payments - 1, () => work.pay(id));
    await expectRefusal(work.pay(id), 'paymentLimit');
    await voidPayment(phone.ctx, id, first);
    expect((await loadLedger(phone.ctx, id)).payments).toHaveLength(LIMITS.payments + 1);
  });
});

describe('a receipt', () => {
  it('needs a recipient, lists each once, and is queued once on a double tap', async ({ phone, work }) => {
    const id = await work.schedule();
    const [paymentId, receiptId] = [await work.pay(id), phone.newId()];
    await expectRefusal(work.mailReceipt(id, paymentId, []), 'needsRecipient');
    await repeat(2, () =>
      work.mailReceipt(id, paymentId, [CUSTOMER, AGENT, CUSTOMER.toUpperCase()], receiptId),
    );
    expect(await loadSends(phone.ctx)).toMatchObject([{ recipients: [CUSTOMER, AGENT] }]);
  });

  it('keeps the total and the balance that stood when it was sent', async ({ phone, work, api, link }) => {
    const sent = vi.spyOn(api, 'sendReceipt');
    const priceId = await work.price(45_000);
    const { id } = await work.inspect();
    await work.mailReceipt(id, await work.pay(id));
    await work.price(99_000, { id: priceId });
    await work.pay(id);
    await link.drain();
    expect(sent.mock.lastCall?.[1]).toMatchObject({ totalCents: 45_000, balanceCents: 25_000 });
    expect((await loadLedger(phone.ctx, id)).receipts).toMatchObject([
      { state: 'sent', sentAt: phone.now.toISOString() },
    ]);
  });
});
