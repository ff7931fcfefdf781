import { rmSync, truncateSync } from 'node:fs';
import { ApiError } from '@termite/domain';
import { describe, expect, vi } from 'vitest';
import { loadSends, retrySends } from '../../src/shared/outbox/queue';
import { deleteInspection } from '../../src/shared/services/inspections';
import { loadLedger, voidPayment } from '../../src/shared/services/payments';
import { removePhoto } from '../../src/shared/services/photos';
import { photoPath } from '../../src/shared/services/pictures';
import {
  loadSubmission,
  reopenInspection,
  resendReport,
  submitInspection,
} from '../../src/shared/services/submission';
import { AGENT, CUSTOMER } from '../support/fieldwork';
import { orphansOn } from '../support/orphans';
import { it, repeat } from '../support/phoneTest';

const CORRECTED = 'escrow@example.com';

describe('the queue', () => {
  it('sends once after a double tap and two triggers at the same moment', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const { id } = await work.inspect();
    const submit = vi.spyOn(api, 'submitInspection');
    await Promise.all([submitInspection(phone.ctx, id), submitInspection(phone.ctx, id)]);
    await Promise.all([link.drain(), link.drain()]);
    expect(submit).toHaveBeenCalledOnce();
  });

  it('sends files again that the server no longer has', async ({ work, api, link }) => {
    const { id, photoId } = await work.submit();
    vi.spyOn(api, 'submitInspection').mockRejectedValueOnce(new ApiError({ kind: 'noAnswer' }));
    await link.drain();
    api.pictures.clear();
    await link.drain();
    expect([await work.status(id), api.pictures.has(photoId)]).toEqual(['report_ready', true]);
  });

  it.for([
    ['cut short', (path: string) => truncateSync(path, 100), 'refused'],
    ['gone', (path: string) => rmSync(path), 'pictureLost'],
  ] as const)(
    'names the finding whose photo is %s, sends the next house, and allows a reopen',
    async ([, damage, problem], { phone, work, api, link }) => {
      const [{ id, findingId, photoId }, next] = [await work.submit(), await work.submit()];
      damage(phone.pathOf(photoPath(photoId)));
      await link.drain();
      expect([await work.status(id), await work.status(next.id)]).toEqual(['failed', 'report_ready']);
      expect(await loadSubmission(phone.ctx, id)).toMatchObject({
        canReopen: true,
        sends: [{ problem, error: expect.stringMatching(/^#1/) }],
      });

      await work.price(45_000);
      await reopenInspection(phone.ctx, id);
      await removePhoto(phone.ctx, photoId);
      const retaken = await work.shoot(findingId);
      await submitInspection(phone.ctx, id);
      await link.drain();
      expect(await work.status(id)).toBe('report_ready');
      expect(api.inspections.get(id)?.content.findings).toMatchObject([
        { costCents: 45_000, photos: [{ id: retaken }] },
      ]);
      expect(await orphansOn(phone)).toEqual([]);
    },
  );

  it('cancels the sends of a deleted inspection, even one that is under way', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const { id } = await work.inspect();
    const paymentId = await work.pay(id);
    await repeat(2, () => work.mailReceipt(id, paymentId));
    const { syncInspection } = api;
    vi.spyOn(api, 'syncInspection').mockImplementationOnce((...call) =>
      syncInspection(...call).finally(() => deleteInspection(phone.ctx, id)),
    );
    await link.drain(2);
    expect([api.mail, await loadSends(phone.ctx)]).toEqual([[], []]);
  });

  it('fails a refused receipt without failing its inspection', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    const receiptId = await work.mailReceipt(id, await work.pay(id));
    const refusal = new ApiError({ kind: 'refused', status: 400, code: 'invalid', message: 'No.' });
    vi.spyOn(api, 'sendReceipt').mockRejectedValueOnce(refusal);
    await link.drain();
    expect(await work.status(id)).toBe('report_ready');
    expect(await loadLedger(phone.ctx, id)).toMatchObject({
      receipts: [{ state: 'failed' }],
      sends: [{ error: 'No.' }],
    });
    await retrySends(phone.ctx, 'id', receiptId);
    await link.drain();
    expect(await loadLedger(phone.ctx, id)).toMatchObject({ receipts: [{ state: 'sent' }], sends: [] });
  });

  it('brings the server a payment and its void made after Submit', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    await link.drain();
    const paymentId = await work.pay(id);
    await voidPayment(phone.ctx, id, paymentId);
    await link.drain();
    expect(api.inspections.get(id)?.payments).toMatchObject([{ id: paymentId }, { voidsId: paymentId }]);
    expect([await loadSends(phone.ctx), api.mail.length]).toEqual([[], 2]);
  });

  it.for([
    ['ahead of', 60_000],
    ['behind', -60_000],
  ] as const)(
    'submits from a restored phone whose clock is %s its last send',
    async ([, shift], { phone, work, link }) => {
      const { id } = await work.inspect();
      await work.mailReceipt(id, await work.pay(id));
      await link.drain();
      await phone.ctx.db.write((sql) => sql.update('inspections', { revision: 0 }, { id }));
      phone.now = new Date(phone.now.getTime() + shift);
      await submitInspection(phone.ctx, id);
      await link.drain();
      expect(await work.status(id)).toBe('report_ready');
    },
  );
});

describe('a refused recipient', () => {
  it('leaves the PDF ready to share, and a corrected address is mailed alone', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const { id } = await work.submit();
    api.conditions.badAddresses = [AGENT];
    await link.drain();
    expect(await loadSubmission(phone.ctx, id)).toMatchObject({
      pdfPath: expect.any(String),
      emailState: 'failed',
      canReopen: false,
      deliveries: [{ state: 'sent' }, { recipient: AGENT, state: 'failed' }],
    });
    await repeat(2, () => resendReport(phone.ctx, id, AGENT, CORRECTED));
    await link.drain();
    expect(api.mail.map(({ recipient }) => recipient)).toEqual([CUSTOMER, CORRECTED]);
    expect((await loadSubmission(phone.ctx, id))?.emailState).toBe('sent');
    expect((await work.open(id)).inspection.ccEmails).toEqual([AGENT]);
  });

  it('stays corrected when the first send is asked about again', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    api.conditions.badAddresses = [AGENT];
    vi.spyOn(api, 'downloadReport').mockRejectedValueOnce(new ApiError({ kind: 'noAnswer' }));
    await link.drain();
    await resendReport(phone.ctx, id, AGENT, CORRECTED);
    await link.drain();
    expect(await loadSubmission(phone.ctx, id)).toMatchObject({
      emailState: 'sent',
      deliveries: [{ recipient: CUSTOMER }, { recipient: CORRECTED }],
    });
  });

  it('corrected to someone who has the report gets no second mail', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    api.conditions.badAddresses = [AGENT];
    await link.drain();
    await resendReport(phone.ctx, id, AGENT, CUSTOMER);
    expect(await loadSubmission(phone.ctx, id)).toMatchObject({ emailState: 'sent', sends: [] });
  });
});
