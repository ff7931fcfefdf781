import { describe, expect } from 'vitest';
import { buildingForm } from '../../src/shared/services/building';
import { findingForm } from '../../src/shared/services/findings';
import { appointmentForm } from '../../src/shared/services/inspections';
import { loadForm, storeTyped } from '../../src/shared/services/storedForm';
import { it } from '../support/phoneTest';

describe('typed text', () => {
  it('over a limit is kept whole as a draft through a kill, until it is put right', async ({
    phone,
    work,
  }) => {
    const id = await work.record(await work.schedule(), { title: 'Short' });
    const title = 'x'.repeat(201);
    await storeTyped(phone.ctx, findingForm, id, { title, location: 'Attic' });
    await phone.relaunch();
    expect(await loadForm(phone.ctx, findingForm, id)).toMatchObject({
      saved: { title: 'Short', location: 'Attic' },
      drafts: { title },
    });
    await storeTyped(phone.ctx, findingForm, id, { title: title.slice(1) });
    expect((await loadForm(phone.ctx, findingForm, id)).drafts).toEqual({});
  });

  it('in a new inspection survives a kill, and Save twice makes one inspection', async ({ phone, work }) => {
    const drafts = async () => (await loadForm(phone.ctx, appointmentForm, phone.ctx.inspectorId)).drafts;
    await storeTyped(phone.ctx, appointmentForm, phone.ctx.inspectorId, { zip: '958' });
    await phone.relaunch();
    expect(await drafts()).toEqual({ zip: '958' });
    const id = phone.newId();
    await Promise.all([work.schedule({}, id), work.schedule({}, id)]);
    expect(await phone.rows('SELECT status FROM inspections')).toEqual([{ status: 'scheduled' }]);
    expect(await drafts()).toEqual({});
  });

  it('for the building starts unset, and can be unset again', async ({ phone, work }) => {
    const id = await work.schedule();
    const saved = async () => (await loadForm(phone.ctx, buildingForm, id)).saved;
    expect(new Set(Object.values(await saved()))).toEqual(new Set(['']));
    await storeTyped(phone.ctx, buildingForm, id, { sqft: '1,520', stories: '2', foundation: 'raised' });
    await storeTyped(phone.ctx, buildingForm, id, { stories: '' });
    expect(await saved()).toMatchObject({ sqft: '1520', stories: '', foundation: 'raised' });
  });
});
