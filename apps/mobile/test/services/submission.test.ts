import { describe, expect } from 'vitest';
import { makeLogo } from '../../../../testing/pictures';
import { sampleLetterhead } from '../../../../testing/samples';
import { loadSends } from '../../src/shared/outbox/queue';
import { buildingForm } from '../../src/shared/services/building';
import { saveCategory } from '../../src/shared/services/categories';
import { chooseCost, costForm } from '../../src/shared/services/costs';
import { saveStrokes, setBackground, setPin } from '../../src/shared/services/diagram';
import {
  addFinding,
  duplicateFinding,
  findingForm,
  moveFinding,
  removeFinding,
} from '../../src/shared/services/findings';
import { confirmNoFindings, deleteInspection, startInspection } from '../../src/shared/services/inspections';
import { loadLedger } from '../../src/shared/services/payments';
import {
  captionForm,
  changeMarks,
  movePhoto,
  removePhoto,
  shiftPhoto,
} from '../../src/shared/services/photos';
import { saveCostAsListPrice } from '../../src/shared/services/prices';
import { readFrozenContent } from '../../src/shared/services/reportContent';
import {
  letterheadForm,
  loadArtwork,
  setLetterheadPicture,
  saveTaxRate,
} from '../../src/shared/services/settings';
import { storeTyped } from '../../src/shared/services/storedForm';
import {
  loadReadiness,
  loadSubmission,
  reopenInspection,
  submitInspection,
} from '../../src/shared/services/submission';
import { Phone } from '../support/device';
import { OUTLINE, plainPhoto } from '../support/fieldwork';
import { atEveryKillPoint } from '../support/killPoints';
import { orphansOn } from '../support/orphans';
import { expectRefusal, it } from '../support/phoneTest';

const frozen = (phone: Phone, id: string) => phone.ctx.db.read((sql) => readFrozenContent(sql, id));

describe('Submit', () => {
  it('is blocked by an empty footer, and changes nothing', async ({ phone, work }) => {
    const { id } = await work.inspect();
    await storeTyped(phone.ctx, letterheadForm, phone.ctx.inspectorId, { footerText: ' ' });
    expect(await loadReadiness(phone.ctx, id)).toEqual({ unmet: ['letterhead'], unfinished: [] });
    await expectRefusal(submitInspection(phone.ctx, id), 'notReady');
    expect([await work.status(id), await loadSends(phone.ctx)]).toEqual(['scheduled', []]);
  });

  it('is blocked by text or a photo that would be missing from the report', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.inspect();
    await storeTyped(phone.ctx, captionForm, photoId, { caption: 'x'.repeat(301) });
    await storeTyped(phone.ctx, buildingForm, id, { yearBuilt: '19' });
    await work.stage(findingId, Buffer.from('not a picture'));
    await expectRefusal(submitInspection(phone.ctx, id), 'notReady');
    expect((await loadReadiness(phone.ctx, id)).unfinished).toEqual([
      { what: 'entry', findingId, number: 1 },
      { what: 'photo', findingId, number: 1 },
      { what: 'building' },
    ]);
  });

  it('takes in a staged photo and a waiting keystroke, and leaves out the removed and untouched', async ({
    phone,
    work,
  }) => {
    const { id, findingId, photoId } = await work.inspect();
    await addFinding(phone.ctx, id, await work.categoryId());
    await work.record(id, { title: 'Last' });
    await removePhoto(phone.ctx, photoId);
    const staged = await work.stage(findingId);
    await Promise.all([
      storeTyped(phone.ctx, findingForm, findingId, { details: 'Typed late' }),
      submitInspection(phone.ctx, id),
    ]);
    expect((await frozen(phone, id))?.findings).toMatchObject([
      { number: 1, details: 'Typed late', photos: [{ id: staged }] },
      { number: 2, title: 'Last' },
    ]);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('happens wholly or not at all, wherever the app is killed', async ({ phone, work }) => {
    await atEveryKillPoint(
      phone,
      () => work.inspect(),
      ({ id }) => submitInspection(phone.ctx, id),
      async ({ id }) => {
        const { locked } = (await work.open(id)).inspection;
        expect((await loadSubmission(phone.ctx, id))?.sends.length).toBe(locked ? 1 : undefined);
      },
    );
  });
});

describe('a submitted inspection', () => {
  it('refuses every change but a payment', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.submit();
    const { ctx } = phone;
    const before = await work.open(id);
    for (const change of [
      () => work.schedule({ zip: '94110' }, id),
      () => deleteInspection(ctx, id),
      () => confirmNoFindings(ctx, id, true),
      () => storeTyped(ctx, buildingForm, id, { description: 'Changed' }),
      () => saveStrokes(ctx, id, []),
      async () => setBackground(ctx, id, phone.offer(await plainPhoto())),
      () => work.record(id),
      () => storeTyped(ctx, findingForm, findingId, { title: 'Changed' }),
      () => storeTyped(ctx, costForm, findingId, { costCents: '1' }),
      () => chooseCost(ctx, findingId, { kind: 'by_owner' }),
      () => saveCostAsListPrice(ctx, findingId),
      async () => moveFinding(ctx, findingId, await work.categoryId('Drywood')),
      () => duplicateFinding(ctx, findingId),
      () => removeFinding(ctx, findingId),
      () => setPin(ctx, findingId, [0, 0]),
      () => work.shoot(findingId),
      () => storeTyped(ctx, captionForm, photoId, { caption: 'Changed' }),
      () => changeMarks(ctx, photoId, () => [OUTLINE]),
      () => shiftPhoto(ctx, photoId, 1),
      () => movePhoto(ctx, photoId, findingId),
      () => removePhoto(ctx, photoId),
    ])
      await expectRefusal(change(), 'locked');
    await startInspection(ctx, id);
    await expectRefusal(reopenInspection(ctx, id), 'cannotReopen');
    await work.pay(id);
    expect(await work.open(id)).toEqual(before);
    expect((await loadLedger(ctx, id)).payments).toHaveLength(1);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('is sent as it stood, whatever changes in Settings before there is a signal', async ({
    phone,
    work,
    api,
    link,
  }) => {
    const { ctx } = phone;
    const priceId = await work.price(45_000);
    await saveTaxRate(ctx, 8_000);
    await setLetterheadPicture(ctx, 'logo', phone.offer(await makeLogo()));
    const { logo } = await loadArtwork(ctx);
    const { id } = await work.submit();

    await work.price(99_000, { id: priceId });
    await saveTaxRate(ctx, 10_000);
    await storeTyped(ctx, letterheadForm, ctx.inspectorId, { companyName: 'Renamed' });
    await setLetterheadPicture(ctx, 'logo', null);
    await saveCategory(ctx, await work.categoryId(), { name: 'Renamed', iconKey: 'bug', section: 'II' });
    phone.timeZone = 'America/New_York';
    await link.drain();

    expect((await work.open(id)).totals.totalCents).toBe(48_600);
    expect(api.inspections.get(id)?.content).toMatchObject({
      taxRate: 8_000,
      timeZone: 'America/Los_Angeles',
      letterhead: { companyName: sampleLetterhead.companyName, logo: { id: logo?.id } },
      findings: [{ categoryName: 'Subterranean', costCents: 45_000 }],
    });
    expect(await work.status(id)).toBe('report_ready');
  });
});
