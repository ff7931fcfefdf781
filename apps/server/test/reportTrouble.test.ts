import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { sampleContent, sampleFinding, samplePhoto } from '../../../testing/samples';
import { carryOutOrder } from '../src/jobs/carryOutOrder';
import type { Renderer } from '../src/jobs/renderer';
import { CUSTOMER, untilDone } from './support/client';
import { eventually, expectRefusal, startWorld } from './support/world';

test('a PDF that can never be made unlocks the inspection, mails nobody, and is tried again on a new tap', async () => {
  const { sam, backend, mailTo } = await startWorld({ answerWithinMs: 20 });
  const [photo, bytes] = [samplePhoto(), await makePhoto(1, 400, 300)];
  const content = sampleContent({ findings: [sampleFinding(1, { photos: [photo] })] });
  const id = await sam.create(content);
  await sam.upload(photo.id, bytes);
  writeFileSync(join(backend.dataDir, 'pictures', photo.id), 'damaged on disk');

  expectRefusal(await untilDone(() => sam.submit(id)), 'report_failed');
  expectRefusal(await sam.submit(id), 'report_failed');
  expect(mailTo(CUSTOMER)).toEqual([]);
  expect((await sam.sync(id, { ...content, taxRate: 0 }, 2)).status).toBe(200);

  await sam.upload(photo.id, bytes);
  const sendId = randomUUID();
  expect((await untilDone(() => sam.submit(id, [CUSTOMER], sendId))).status).toBe(200);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('a PDF that cannot be written is tried for as long as that lasts, and the inspection stays locked', async () => {
  let [writable, tries] = [false, 0];
  const renderer: Renderer = {
    warmUp: () => {},
    stop: async () => {},
    async render(prepare) {
      const order = await prepare();
      tries += 1;
      return carryOutOrder(writable ? order : { ...order, outputPath: join(order.outputPath, 'nowhere') });
    },
  };
  const { sam, smtp } = await startWorld({ renderer, answerWithinMs: 20 });
  const id = await sam.create();
  while (tries < 8) {
    expect(await sam.submit(id)).toMatchObject({
      status: 202,
      body: { report: null, deliveries: [{ state: 'queued' }] },
    });
  }
  expectRefusal(await sam.sync(id, sampleContent(), 2), 'conflict');

  writable = true;
  await eventually(async () => (await sam.submit(id)).status).toBe(200);
  expect(smtp.messages.filter(({ recipient }) => recipient === CUSTOMER)).toHaveLength(1);
});
