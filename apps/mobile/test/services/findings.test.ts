import { LIMITS } from '@termite/domain';
import { describe, expect } from 'vitest';
import { costForm } from '../../src/shared/services/costs';
import { loadDiagram, saveStrokes, setPin } from '../../src/shared/services/diagram';
import {
  addFinding,
  closeFinding,
  duplicateFinding,
  findingForm,
  keepFinding,
  moveFinding,
  readRecentLocations,
  removeFinding,
  restoreFinding,
} from '../../src/shared/services/findings';
import { confirmNoFindings } from '../../src/shared/services/inspections';
import { remember } from '../../src/shared/services/inspectors';
import { loadPhotos } from '../../src/shared/services/photos';
import { cleanUpPictures } from '../../src/shared/services/pictures';
import { purgeRemoved } from '../../src/shared/services/recovery';
import { storeTyped } from '../../src/shared/services/storedForm';
import { OUTLINE } from '../support/fieldwork';
import { orphansOn } from '../support/orphans';
import { expectRefusal, it, repeat } from '../support/phoneTest';

describe('a finding', () => {
  it('is dropped on going back if untouched, and kept if saved blank', async ({ phone, work }) => {
    const id = await work.schedule();
    const add = async () => addFinding(phone.ctx, id, await work.categoryId());
    const [untouched, saved] = [await add(), await add()];
    await keepFinding(phone.ctx, saved);
    for (const each of [untouched, saved]) await closeFinding(phone.ctx, each);
    expect(await work.findings(id)).toMatchObject([{ id: saved, number: 1 }]);
  });

  it('is dropped after a kill if untouched, and reopens if typed in', async ({ phone, work }) => {
    const [inspectionId, categoryId] = [await work.schedule(), await work.categoryId()];
    await remember(phone.ctx, 'openFindingId', await addFinding(phone.ctx, inspectionId, categoryId));
    expect(await phone.relaunch()).toBeUndefined();

    const findingId = await addFinding(phone.ctx, inspectionId, categoryId);
    await remember(phone.ctx, 'openFindingId', findingId);
    await storeTyped(phone.ctx, findingForm, findingId, { title: 'Mud t' });
    expect(await phone.relaunch()).toEqual({ inspectionId, findingId, categoryId });
    expect(await work.findings(inspectionId)).toMatchObject([{ number: 1, title: 'Mud t' }]);
  });

  it('clears the confirmation that there are no findings', async ({ phone, work }) => {
    const id = await work.schedule();
    await confirmNoFindings(phone.ctx, id, true);
    await work.record(id);
    expect((await work.open(id)).inspection.noFindingsConfirmed).toBe(false);
  });

  it('keeps its one pin in place while its number changes', async ({ phone, work }) => {
    const id = await work.schedule();
    const [first, second] = [await work.record(id), await work.record(id, {}, 'Drywood')];
    await setPin(phone.ctx, second, [0.9, 0.9]);
    await setPin(phone.ctx, second, [0.25, 0.5]);
    await removeFinding(phone.ctx, first);
    expect(await work.findings(id)).toMatchObject([{ id: second, number: 1, pin: { x: 0.25, y: 0.5 } }]);
  });

  it('comes back from Undo with its photos, pin and number', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.inspect();
    await work.record(id);
    await setPin(phone.ctx, findingId, [0.25, 0.5]);
    const before = await work.findings(id);
    await removeFinding(phone.ctx, findingId);
    await cleanUpPictures(phone.ctx);
    await restoreFinding(phone.ctx, findingId);
    await purgeRemoved(phone.ctx, findingId);
    expect(await work.findings(id)).toEqual(before);
    expect(await loadPhotos(phone.ctx, findingId)).toMatchObject([{ id: photoId }]);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('is duplicated with its words and cost but without photos or pin', async ({ phone, work }) => {
    const { id, findingId } = await work.inspect();
    await setPin(phone.ctx, findingId, [0.25, 0.5]);
    await storeTyped(phone.ctx, costForm, findingId, { costCents: '75' });
    await duplicateFinding(phone.ctx, findingId);
    const copy = { number: 2, title: 'Mud tubes', costCents: 7_500, photos: [], pin: null };
    expect((await work.findings(id))[1]).toMatchObject(copy);
  });

  it("takes its new category's section when moved, unless the inspector chose one", async ({
    phone,
    work,
  }) => {
    const id = await work.schedule();
    for (const findingId of [await work.record(id), await work.record(id, { section: 'none' })])
      await moveFinding(phone.ctx, findingId, await work.categoryId('Conditions'));
    expect(await work.findings(id)).toMatchObject([{ section: 'II' }, { section: 'none' }]);
  });

  it('cannot pass the limit by Add, Duplicate or Undo', async ({ phone, work }) => {
    const { id, findingId } = await work.inspect();
    const removed = await work.record(id);
    await removeFinding(phone.ctx, removed);
    await repeat(LIMITS.findings - 1, () => duplicateFinding(phone.ctx, findingId));
    await expectRefusal(work.record(id), 'findingLimit');
    await expectRefusal(duplicateFinding(phone.ctx, findingId), 'findingLimit');
    await expectRefusal(restoreFinding(phone.ctx, removed), 'findingLimit');
  });

  it('offers recent locations, newest first and each once', async ({ phone, work }) => {
    const id = await work.schedule();
    for (const location of ['Attic', 'Garage', ' ', 'Attic ']) await work.record(id, { location });
    const current = await work.record(id, { location: 'Eaves' });
    expect(await phone.ctx.db.read((sql) => readRecentLocations(sql, phone.ctx, current))).toEqual([
      'Attic',
      'Garage',
    ]);
  });
});

describe('the diagram', () => {
  it('keeps the last sound drawing when the next is too large or malformed', async ({ phone, work }) => {
    const id = await work.schedule();
    const full = Array<typeof OUTLINE>(LIMITS.strokes).fill(OUTLINE);
    const sound = saveStrokes(phone.ctx, id, full);
    await expectRefusal(saveStrokes(phone.ctx, id, [...full, OUTLINE]), 'strokeLimit');
    await expect(
      saveStrokes(phone.ctx, id, [{ kind: 'line', from: [NaN, 0], to: [1, 1] }]),
    ).rejects.toThrow();
    await sound;
    expect((await loadDiagram(phone.ctx, id)).strokes).toEqual(full);
  });

  it('takes no pin that is off the canvas', async ({ phone, work }) => {
    await expect(setPin(phone.ctx, await work.record(await work.schedule()), [1.2, 0])).rejects.toThrow(
      'CHECK',
    );
  });
});
