import { describe, expect, vi } from 'vitest';
import { loadSends, retrySends } from '../../src/shared/outbox/queue';
import { loadSubmission, submitInspection } from '../../src/shared/services/submission';
import { INSPECTOR } from '../support/device';
import { atEveryKillPoint } from '../support/killPoints';
import { orphansOn } from '../support/orphans';
import { it, repeat } from '../support/phoneTest';

describe('a queued report', () => {
  it('waits however long the phone is offline, then arrives', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    api.conditions.offline = true;
    link.session.online = false;
    await link.drain(8);
    await phone.relaunch();
    expect(await loadSends(phone.ctx)).toMatchObject([{ state: 'pending', failures: 0 }]);
    expect(await phone.rows('SELECT status, syncState FROM inspections')).toEqual([
      { status: 'submitted', syncState: 'pending' },
    ]);

    // The device still claims to be offline, as some do after a reconnect.
    api.conditions.offline = false;
    await link.drain();
    expect(await phone.rows('SELECT status, syncState FROM inspections')).toEqual([
      { status: 'report_ready', syncState: 'synced' },
    ]);
    expect(await loadSubmission(phone.ctx, id)).toMatchObject({ emailState: 'sent', sends: [] });
    expect(await orphansOn(phone)).toEqual([]);
  });

  it.for([
    [{ offline: true }, 'noAnswer'],
    [{ refuseWith: 503 }, 'serverError'],
  ] as const)(
    'fails on the fifth try with %j, and Retry starts afresh',
    async ([trouble, problem], { phone, work, api, link }) => {
      const { id } = await work.submit();
      const healthy = { ...api.conditions };
      Object.assign(api.conditions, trouble);
      await link.drain(4);
      expect(await work.status(id)).toBe('submitted');
      await link.drain();
      Object.assign(api.conditions, healthy);
      await link.drain();
      expect(await work.status(id)).toBe('failed');
      expect(await loadSubmission(phone.ctx, id)).toMatchObject({
        canReopen: false,
        sends: [{ problem, failures: 5 }],
      });

      await retrySends(phone.ctx, 'inspectionId', id);
      expect(await loadSends(phone.ctx)).toMatchObject([{ state: 'pending', failures: 0 }]);
      expect(await work.status(id)).toBe('submitted');
      await link.drain();
      expect(await work.status(id)).toBe('report_ready');
    },
  );

  it.for([408, 429])('never fails on status %i', async (status, { phone, work, api, link }) => {
    await work.submit();
    api.conditions.refuseWith = status;
    await link.drain(8);
    expect(await loadSends(phone.ctx)).toMatchObject([{ state: 'pending', failures: 0 }]);
  });

  it("fails at once on another 4xx, with the server's message", async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    api.conditions.refuseWith = 400;
    await link.drain();
    expect(await work.status(id)).toBe('failed');
    expect(await loadSends(phone.ctx)).toMatchObject([{ error: 'Refused with status 400.' }]);
  });

  it('gets through on a signal that carries one photo a try, and shows how far it is', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const { id, findingId } = await work.inspect();
    await repeat(7, () => work.shoot(findingId));
    await submitInspection(phone.ctx, id);
    const { uploadPicture } = api;
    const upload = vi
      .spyOn(api, 'uploadPicture')
      .mockImplementation((...call) =>
        uploadPicture(...call).finally(() => (api.conditions.offline = !api.conditions.offline)),
      );
    await link.drain(7);
    expect(await loadSends(phone.ctx)).toMatchObject([{ state: 'pending', failures: 1 }]);
    expect(link.session.uploads.at(-1)).toEqual({ photo: 8, of: 8 });
    upload.mockRestore();
    api.conditions.offline = false;
    await link.drain();
    expect([await work.status(id), api.pictures.size]).toEqual(['report_ready', 8]);
  });

  it('stops at an expired session, and goes on from there after sign-in', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const [first, second] = [await work.submit(), await work.submit()];
    const { syncInspection } = api;
    vi.spyOn(api, 'syncInspection').mockImplementationOnce((token, ...rest) =>
      syncInspection(token, ...rest).finally(() => api.signOut(token)),
    );
    await link.drain(8);
    expect([link.session.token, api.mail, api.pictures.size]).toEqual([null, [], 1]);
    expect(await loadSends(phone.ctx)).toMatchObject(Array(2).fill({ state: 'pending', failures: 0 }));

    link.session.token = (await api.verifyCode(INSPECTOR, '000000')).token;
    await link.drain();
    expect(api.mail.map(({ id }) => id)).toEqual([first.id, first.id, second.id, second.id]);
  });

  it('is fetched again if the PDF arrives cut short', async ({ phone, work, api, link }) => {
    const { id } = await work.submit();
    vi.spyOn(api, 'downloadReport').mockResolvedValueOnce(Buffer.from('%PDF-1.4'));
    await link.drain();
    expect((await loadSubmission(phone.ctx, id))?.pdfPath).toBeNull();
    await link.drain();
    expect([await work.status(id), api.mail.length]).toEqual(['report_ready', 2]);
  });

  it('is mailed once wherever the app is killed while sending it', async ({ phone, work, api, link }) => {
    await atEveryKillPoint(
      phone,
      () => work.submit(),
      () => link.drain(),
      async ({ id }) => {
        await link.drain();
        expect(await work.status(id)).toBe('report_ready');
        expect(api.mail.filter((mail) => mail.id === id)).toHaveLength(2);
      },
    );
    expect(await orphansOn(phone)).toEqual([]);
  });
});
