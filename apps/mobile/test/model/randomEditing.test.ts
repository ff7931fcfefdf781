import { LIMITS } from '@termite/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadCategories } from '../../src/shared/services/categories';
import { found } from '../../src/shared/services/context';
import { loadWorkspace } from '../../src/shared/services/workspace';
import { Phone, startPhone } from '../support/device';
import { fieldwork } from '../support/fieldwork';
import { orphansOn } from '../support/orphans';
import { Model } from './model';
import { MOVES, ZIPS } from './moves';

const names = Object.keys(MOVES) as (keyof typeof MOVES)[];

const turns = fc.array(
  fc.record({
    // Adding and shooting come up more often, so that the other moves have something to work on.
    move: fc.constantFrom(...names, 'add', 'add', 'shoot', 'shoot'),
    inSecondHouse: fc.boolean(),
    choice: fc.nat(59),
    cents: fc.nat(LIMITS.moneyCents),
  }),
  { maxLength: 160, size: 'max' },
);

async function expectAgreement(phone: Phone, model: Model) {
  for (const house of model.houses) {
    const { findings, totals } = await loadWorkspace(phone.ctx, house.id);
    const photos = findings.flatMap((finding) => finding.photos);
    const photoIdsOf = (id: string) =>
      photos.filter(({ findingId }) => findingId === id).map((photo) => photo.id);
    expect({
      findings: findings.map((finding) => ({ ...finding, photoIds: photoIdsOf(finding.id) })),
      totals,
    }).toMatchObject(model.expected(house));
  }
  expect(await orphansOn(phone)).toEqual([]);
}

it('keeps numbers 1..n, totals exact and nothing orphaned through random edits and restarts', async () => {
  const property = fc.asyncProperty(turns, async (steps) => {
    const [phone, model] = [await startPhone(), new Model()];
    try {
      const categoryIds = (await loadCategories(phone.ctx)).slice(0, 3).map(({ id }) => id);
      for (const zip of ZIPS)
        model.houses.push({ id: await fieldwork(phone).schedule({ zip }), zip, findings: [] });
      for (const { move, inSecondHouse, ...dice } of steps) {
        const house = found(model.houses[Number(inSecondHouse)]);
        await MOVES[move]({ phone, model, house, categoryIds, ...dice });
        await expectAgreement(phone, model);
      }
    } finally {
      phone.discard();
    }
  });
  await fc.assert(property, { seed: 20260310, numRuns: 25 });
});
