import { describe, expect } from 'vitest';
import {
  loadCategories,
  removeCategory,
  restoreCategory,
  saveCategory,
  shiftCategory,
} from '../../src/shared/services/categories';
import { found } from '../../src/shared/services/context';
import { duplicateFinding, moveFinding } from '../../src/shared/services/findings';
import { loadPrices } from '../../src/shared/services/prices';
import { letterheadForm, taxForm } from '../../src/shared/services/settings';
import { loadForm } from '../../src/shared/services/storedForm';
import {
  countWordingUse,
  deleteWording,
  loadWordings,
  saveFindingAsWording,
  saveWording,
  searchWordings,
} from '../../src/shared/services/wordings';
import { Phone } from '../support/device';
import { expectRefusal, it, repeat } from '../support/phoneTest';

const namesOn = async (phone: Phone) => (await loadCategories(phone.ctx)).map(({ name }) => name);

describe('a new inspector', () => {
  it('starts with six categories, no prices, an empty letterhead and no tax', async ({ phone: { ctx } }) => {
    expect((await loadCategories(ctx)).map(({ name, iconKey, section }) => [name, iconKey, section])).toEqual(
      [
        ['Subterranean', 'bug', 'I'],
        ['Drywood', 'grain', 'I'],
        ['Fungus / Dry rot', 'mushroom', 'I'],
        ['Other pests', 'bee', 'I'],
        ['Conditions', 'water-alert', 'II'],
        ['Further inspection', 'eye-off', 'further'],
      ],
    );
    expect(await loadPrices(ctx, '', 9)).toEqual([]);
    expect(Object.values((await loadForm(ctx, letterheadForm, ctx.inspectorId)).saved).join('')).toBe('');
    expect((await loadForm(ctx, taxForm, ctx.inspectorId)).saved).toEqual({ taxRate: '0' });
  });
});

describe('a category', () => {
  it('in use is archived: it stays where it has findings, and takes no more', async ({ phone, work }) => {
    const [{ id, findingId }, categoryId] = [await work.inspect(), await work.categoryId()];
    const elsewhere = await work.record(id, {}, 'Drywood');
    await removeCategory(phone.ctx, categoryId);
    expect((await work.open(id)).categories.at(-1)).toMatchObject({ id: categoryId, archived: 1 });
    expect((await work.open(await work.schedule())).categories).toHaveLength(5);
    await expectRefusal(work.record(id), 'categoryArchived');
    await expectRefusal(duplicateFinding(phone.ctx, findingId), 'categoryArchived');
    await expectRefusal(moveFinding(phone.ctx, elsewhere, categoryId), 'categoryArchived');
    await restoreCategory(phone.ctx, categoryId);
    await work.record(id);
    expect(await work.findings(id)).toHaveLength(3);
  });

  it('not in use is deleted with its prices', async ({ phone, work }) => {
    await work.price(45_000);
    await removeCategory(phone.ctx, await work.categoryId());
    expect(await namesOn(phone)).not.toContain('Subterranean');
    expect(await phone.rows('SELECT 1 FROM prices')).toEqual([]);
  });

  it('is added last, can move up, and cannot repeat a name', async ({ phone }) => {
    const [id, values] = [phone.newId(), { name: 'Rodents', iconKey: 'rodent', section: 'none' } as const];
    await saveCategory(phone.ctx, id, values);
    await shiftCategory(phone.ctx, id, -1);
    await expectRefusal(saveCategory(phone.ctx, id, { ...values, name: 'DRYWOOD' }), 'categoryExists');
    expect((await namesOn(phone)).slice(-2)).toEqual(['Rodents', 'Further inspection']);
  });
});

describe('the wording library', () => {
  it('puts the most used first', async ({ phone: { ctx } }) => {
    const last = found((await loadWordings(ctx)).at(-1));
    await countWordingUse(ctx, last.id);
    expect((await loadWordings(ctx))[0]).toEqual(last);
  });

  it('takes a titled finding once, and lets it be found, edited and removed', async ({
    phone: { ctx },
    work,
  }) => {
    const id = await work.schedule();
    const findingId = await work.record(id, { title: 'Gazebo post', details: 'Hollow at the base' });
    const search = async (query: string) => searchWordings(await loadWordings(ctx), query);
    await expectRefusal(saveFindingAsWording(ctx, await work.record(id)), 'needsTitle');
    await repeat(2, () => saveFindingAsWording(ctx, findingId));
    const matches = await search('hollow gazebo');
    expect(matches).toHaveLength(1);
    const entry = { ...found(matches[0]), title: 'Gazebo rail' };
    await saveWording(ctx, entry);
    expect(await search('gazebo')).toEqual([entry]);
    await deleteWording(ctx, entry.id);
    expect(await search('gazebo')).toEqual([]);
  });
});
