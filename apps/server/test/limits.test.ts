import { randomUUID } from 'node:crypto';
import { LIMITS } from '@termite/domain';
import { expect, test } from 'vitest';
import { sampleContent, sampleFinding, samplePayment, samplePhoto } from '../../../testing/samples';
import { largestRequest, times, words } from './support/largest';
import { expectRefusal, startWorld } from './support/world';

const { building, letterhead } = sampleContent();
const finding = (changes: object) => ({ findings: [sampleFinding(1, changes)] });
const offCanvas = { kind: 'line', from: [0, 0], to: [1, 1.1] };
const photos = (count: number) => times(count, () => samplePhoto());

test('the largest valid inspection is stored, and holds no further payment', async () => {
  const { sam } = await startWorld();
  const id = randomUUID();
  expect((await sam.call('PUT', `/inspections/${id}`, largestRequest())).body).toEqual({ id, revision: 1 });
  expectRefusal(await sam.sync(id, sampleContent(), 2, [samplePayment()]), 'invalid', /any more payments/);
});

test('one past any limit is refused, naming the field', async () => {
  const { sam } = await startWorld();
  const pastLimit: [RegExp, object][] = [
    [/findings > 1 > title.*200/, finding({ title: words(201) })],
    [/location.*200/, finding({ location: words(201) })],
    [/details.*10000/, finding({ details: words(10_001) })],
    [/recommendation.*10000/, finding({ recommendation: words(10_001) })],
    [/caption.*300/, finding({ photos: [samplePhoto({ caption: words(301) })] })],
    [/costCents/, finding({ costCents: 100_000_000 })],
    [/photos.*10/, finding({ photos: photos(11) })],
    [/description.*10000/, { building: { ...building, description: words(10_001) } }],
    [/footerText.*20000/, { letterhead: { ...letterhead, footerText: words(20_001) } }],
    [/findings.*300/, { findings: times(301, (index) => sampleFinding(index + 1)) }],
    [/500 photos/, { findings: times(167, (index) => sampleFinding(index + 1, { photos: photos(3) })) }],
    [/strokes > to > 2/, { diagram: { background: null, strokes: [offCanvas] } }],
    [/marks > to > 2/, finding({ photos: [samplePhoto({ marks: [offCanvas] })] })],
    [/taxRate/, { taxRate: LIMITS.taxRate + 1 }],
  ];
  for (const [message, changes] of pastLimit)
    expectRefusal(await sam.sync(randomUUID(), sampleContent(changes)), 'invalid', message);

  const card = samplePayment({ reference: '4111 1111 1111 1111' });
  expectRefusal(await sam.sync(randomUUID(), sampleContent(), 1, [card]), 'invalid', /Last four/);
  const id = await sam.create();
  for (const recipients of [
    [],
    times(11, (index) => `r${index}@example.com`),
    ['a@example.com,b@example.com'],
  ])
    expectRefusal(await sam.submit(id, recipients), 'invalid', /recipients/);
});

test('an oversized body gets its answer, and from a stranger is refused before it is read', async () => {
  const { sam, anyone } = await startWorld();
  const [path, huge] = [`/inspections/${randomUUID()}`, ' '.repeat(33 * 1024 * 1024)];
  expectRefusal(await sam.call('PUT', path, huge), 'too_large');
  expectRefusal(await sam.call('PUT', path, `[${'{},'.repeat(3_000_000)}{}]`), 'too_large', /more items/);
  expectRefusal(await anyone.call('PUT', path, huge), 'unauthorized');
  expectRefusal(await anyone.requestCode('a'.repeat(20_000)), 'too_large');
});
