import { costOf } from '@termite/domain';
import { describe, expect } from 'vitest';
import { chooseCost, costForm } from '../../src/shared/services/costs';
import { moveFinding, removeFinding, restoreFinding } from '../../src/shared/services/findings';
import { deletePrice, loadPrices, saveCostAsListPrice } from '../../src/shared/services/prices';
import { saveTaxRate } from '../../src/shared/services/settings';
import { storeTyped } from '../../src/shared/services/storedForm';
import { loadWorkspace } from '../../src/shared/services/workspace';
import { Phone } from '../support/device';
import { expectRefusal, it } from '../support/phoneTest';

const typeCost = (phone: Phone, id: string, costCents: string) =>
  storeTyped(phone.ctx, costForm, id, { costCents });

async function costsOf(phone: Phone, inspectionId: string) {
  const { findings } = await loadWorkspace(phone.ctx, inspectionId);
  return findings.map((finding) => {
    const cost = costOf(finding, findings);
    if (cost.kind === 'included') return `in #${cost.number}`;
    if (cost.kind === 'unresolved') return cost.reason;
    return cost.kind === 'amount' ? cost.cents : cost.kind;
  });
}

describe('a cost', () => {
  it("is filled in from the ZIP's price, and taxed in the total", async ({ phone, work }) => {
    await work.price(45_000);
    await saveTaxRate(phone.ctx, 8_000);
    const { id } = await work.inspect();
    expect((await work.open(id)).totals).toMatchObject({ subtotalCents: 45_000, totalCents: 48_600 });
  });

  it('is flagged only with no row and no override, so a $0 row is a price', async ({ phone, work }) => {
    await work.price(0, { category: 'Drywood' });
    const id = await work.schedule();
    await work.record(id);
    await work.record(id, {}, 'Drywood');
    await typeCost(phone, await work.record(id), '0');
    expect(await costsOf(phone, id)).toEqual(['noListPrice', 0, 0]);
  });

  it('follows the price list, the ZIP and the category unless overridden', async ({ phone, work }) => {
    const id = await work.schedule();
    const [following, typed, byOwner] = [await work.record(id), await work.record(id), await work.record(id)];
    await typeCost(phone, typed, '$1,250');
    await chooseCost(phone.ctx, byOwner, { kind: 'by_owner' });
    const expectFollowing = async (cost: unknown) =>
      expect(await costsOf(phone, id)).toEqual([cost, 125_000, 'by_owner']);

    const priceId = await work.price(45_000);
    await expectFollowing(45_000);
    await work.price(50_000, { id: priceId, zip: '94110' });
    await expectFollowing('noListPrice');
    await work.schedule({ zip: '94110' }, id);
    await expectFollowing(50_000);
    const drywoodPrice = await work.price(9_900, { zip: '94110', category: 'Drywood' });
    await moveFinding(phone.ctx, following, await work.categoryId('Drywood'));
    await expectFollowing(9_900);
    await deletePrice(phone.ctx, drywoodPrice);
    await expectFollowing('noListPrice');
  });

  it('goes back to the list price on request, dropping a mistyped amount', async ({ phone, work }) => {
    const { id, findingId } = await work.inspect();
    await typeCost(phone, findingId, '300');
    await typeCost(phone, findingId, '300-500');
    await work.price(45_000);
    expect(await work.findings(id)).toMatchObject([{ costCents: 30_000, hasDraft: true }]);
    await chooseCost(phone.ctx, findingId, { kind: 'listPrice' });
    expect(await work.findings(id)).toMatchObject([
      { costCents: 45_000, costOverridden: false, hasDraft: false },
    ]);
  });

  it('included in another follows its number, and is flagged while that one is gone', async ({
    phone,
    work,
  }) => {
    await work.price(45_000);
    const id = await work.schedule();
    const [first, coverId, covered] = [await work.record(id), await work.record(id), await work.record(id)];
    await chooseCost(phone.ctx, covered, { kind: 'included', coverId });
    await removeFinding(phone.ctx, first);
    expect(await costsOf(phone, id)).toEqual([45_000, 'in #1']);
    await removeFinding(phone.ctx, coverId);
    expect(await costsOf(phone, id)).toEqual(['coverGone']);
    await restoreFinding(phone.ctx, coverId);
    expect(await costsOf(phone, id)).toEqual([45_000, 'in #1']);
  });

  it('cannot be included in itself, in an unpriced finding or in another house', async ({ phone, work }) => {
    await work.price(45_000);
    const { id, findingId } = await work.inspect();
    for (const coverId of [findingId, await work.record(id, {}, 'Drywood'), (await work.inspect()).findingId])
      await expectRefusal(chooseCost(phone.ctx, findingId, { kind: 'included', coverId }), 'cannotCover');
  });
});

describe('the price list', () => {
  it('holds one row for a ZIP and category, and a refused edit changes nothing', async ({ phone, work }) => {
    await work.price(100);
    const id = await work.price(200, { zip: '94110' });
    await expectRefusal(work.price(300, { id }), 'priceExists');
    expect(await loadPrices(phone.ctx, '', 9)).toMatchObject([{ unitPrice: 200 }, { unitPrice: 100 }]);
  });

  it('is filled from a finding, whose neighbours then follow', async ({ phone, work }) => {
    await work.price(100);
    const { id, findingId } = await work.inspect();
    await work.record(id);
    await typeCost(phone, findingId, '525');
    await saveCostAsListPrice(phone.ctx, findingId);
    expect(await work.findings(id)).toMatchObject(
      Array(2).fill({ costCents: 52_500, costOverridden: false }),
    );
  });

  it('is searched by ZIP and category together', async ({ phone, work }) => {
    await work.price(100);
    await work.price(200, { category: 'Drywood' });
    await work.price(300, { category: 'Drywood', zip: '94110' });
    expect(await loadPrices(phone.ctx, 'drywood 958', 9)).toMatchObject([{ unitPrice: 200 }]);
  });
});
