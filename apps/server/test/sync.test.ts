import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleAppointment, sampleContent, sampleFinding, samplePayment } from '../../../testing/samples';
import { CUSTOMER, receiptFor } from './support/client';
import { expectRefusal, startWorld } from './support/world';

const at = (street: string) => sampleContent({ appointment: sampleAppointment({ street }) });

test('a late or repeated PUT changes no content, but its payments are kept', async () => {
  const { sam, mailTo } = await startWorld();
  const [id, payment] = [randomUUID(), samplePayment()];
  await sam.sync(id, at('3 Newest Road'), 3);
  expect((await sam.sync(id, at('2 Older Road'), 2, [payment])).body).toEqual({ id, revision: 3 });
  expect((await sam.sync(id, at('3 Other Road'), 3)).body).toEqual({ id, revision: 3 });
  await sam.receipt(receiptFor(id, payment));
  expect(mailTo(CUSTOMER)[0]?.subject).toContain('3 Newest Road');
});

test('a submitted inspection refuses new content and still takes payments', async () => {
  const { sam } = await startWorld();
  const [content, payment] = [sampleContent(), samplePayment()];
  const id = await sam.create(content);
  await sam.submit(id);
  expectRefusal(await sam.sync(id, at('9 Changed Road'), 2, [payment]), 'conflict', /already submitted/);
  expectRefusal(await sam.receipt(receiptFor(id, payment)), 'not_found');

  const reordered = Object.fromEntries(Object.entries(content).reverse()) as typeof content;
  expect((await sam.sync(id, reordered, 2, [payment])).body).toEqual({ id, revision: 2 });
  expect((await sam.receipt(receiptFor(id, payment))).status).toBe(200);
  expect((await sam.sync(id, at('1 Draft Road'), 1)).body).toEqual({ id, revision: 2 });
});

test('a payment cannot be changed, moved or dropped', async () => {
  const { sam } = await startWorld();
  const [content, payment] = [sampleContent(), samplePayment()];
  const id = await sam.create(content, [payment]);
  expectRefusal(await sam.sync(id, content, 2, [{ ...payment, amountCents: 1 }]), 'conflict');
  expectRefusal(await sam.sync(randomUUID(), content, 1, [payment]), 'conflict');
  expect((await sam.sync(id, content, 2, [])).status).toBe(200);
  expect((await sam.receipt(receiptFor(id, payment))).status).toBe(200);
});

test('a void must name a payment of the same inspection', async () => {
  const { sam } = await startWorld();
  const [content, here, elsewhere] = [sampleContent(), samplePayment(), samplePayment()];
  await sam.create(sampleContent(), [elsewhere]);
  const id = await sam.create(content);
  for (const voidsId of [elsewhere.id, randomUUID()])
    expectRefusal(await sam.sync(id, content, 2, [samplePayment({ voidsId })]), 'not_found');
  const voiding = samplePayment({ voidsId: here.id });
  expect((await sam.sync(id, content, 2, [voiding, here])).status).toBe(200);
  expectRefusal(await sam.receipt(receiptFor(id, voiding)), 'invalid', /void/);
});

test('a finding may be included in one that was deleted', async () => {
  const { sam } = await startWorld();
  const orphan = sampleFinding(1, { costKind: 'included', costCents: 0, includedInId: randomUUID() });
  expect((await sam.submit(await sam.create(sampleContent({ findings: [orphan] })))).status).toBe(200);
});
