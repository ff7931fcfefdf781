import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { sampleContent, sampleFinding, samplePayment, samplePhoto } from '../../../testing/samples';
import { clientOf, receiptFor, type Client } from './support/client';
import { expectRefusal, startWorld } from './support/world';

const bytes = await makePhoto(1, 400, 300);

async function samsRecords() {
  const world = await startWorld();
  const [photo, payment] = [samplePhoto(), samplePayment()];
  const finding = sampleFinding(1, { photos: [photo] });
  const id = await world.sam.create(sampleContent({ findings: [finding] }), [payment]);
  const receipt = receiptFor(id, payment);
  await world.sam.upload(photo.id, bytes);
  await Promise.all([world.sam.submit(id), world.sam.receipt(receipt)]);
  const everyCall = (client: Client) =>
    Promise.all([
      client.upload(photo.id, bytes),
      client.picture(photo.id),
      client.sync(id, sampleContent(), 9),
      client.submit(id, ['eve@example.com'], randomUUID()),
      client.report(id),
      client.receipt({ ...receipt, id: randomUUID(), recipients: ['eve@example.com'] }),
    ]);
  return { ...world, photo, payment, finding, receipt, everyCall };
}

test('every call on records needs a live session', async () => {
  const { backend, everyCall } = await samsRecords();
  for (const token of ['', 'made-up'])
    for (const answer of await everyCall(clientOf(backend.url, token))) expectRefusal(answer, 'unauthorized');
});

test("a second inspector finds nothing under the first one's ids", async () => {
  const { signIn, everyCall, mailTo } = await samsRecords();
  for (const answer of await everyCall(await signIn('kim@example.com'))) expectRefusal(answer, 'not_found');
  expect(mailTo('eve@example.com')).toEqual([]);
});

test("a second inspector cannot use the first one's ids inside records of their own", async () => {
  const { signIn, photo, payment, finding, receipt } = await samsRecords();
  const kim = await signIn('kim@example.com');
  const { letterhead } = sampleContent();
  const borrowed = [
    { findings: [sampleFinding(1, { id: finding.id })] },
    { findings: [sampleFinding(1, { photos: [photo] })] },
    { findings: [sampleFinding(1, { costKind: 'included', costCents: 0, includedInId: finding.id })] },
    { diagram: { background: photo, strokes: [] } },
    { letterhead: { ...letterhead, logo: photo } },
    { letterhead: { ...letterhead, signature: photo } },
  ];
  for (const changes of borrowed)
    expectRefusal(await kim.sync(randomUUID(), sampleContent(changes)), 'not_found');
  for (const entry of [payment, samplePayment({ voidsId: payment.id })])
    expectRefusal(await kim.sync(randomUUID(), sampleContent(), 1, [entry]), 'not_found');

  const own = samplePayment();
  const id = await kim.create(sampleContent(), [own]);
  expectRefusal(await kim.receipt(receiptFor(id, payment)), 'not_found');
  expectRefusal(await kim.receipt(receiptFor(id, own, { id: receipt.id })), 'not_found');
});

test('nobody else can supply a picture that an inspection is still waiting for', async () => {
  const { sam, signIn } = await startWorld();
  const photo = samplePhoto();
  await sam.create(sampleContent({ findings: [sampleFinding(1, { photos: [photo] })] }));
  expectRefusal(await (await signIn('kim@example.com')).upload(photo.id, bytes), 'not_found');
  expect((await sam.upload(photo.id, bytes)).status).toBe(200);
});
