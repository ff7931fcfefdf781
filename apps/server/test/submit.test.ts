import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { reportFileName } from '@termite/domain';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { sampleContent, sampleFinding, samplePhoto } from '../../../testing/samples';
import { AGENT, CUSTOMER } from './support/client';
import { eventually, expectRefusal, startWorld } from './support/world';

const sent = (recipient: string) => ({ recipient, state: 'sent', error: null });

test('each recipient gets a mail of their own, with the stored PDF and the inspector to reply to', async () => {
  const { sam, mailTo } = await startWorld();
  const id = await sam.create();
  expectRefusal(await sam.report(id), 'not_found', /no report yet/);
  const { status, body } = await sam.submit(id, [CUSTOMER, AGENT, CUSTOMER]);
  const { bytes: pdf } = await sam.call('GET', body.report.pdfUrl);

  expect(status).toBe(200);
  expect(body.deliveries).toEqual([sent(CUSTOMER), sent(AGENT)]);
  expect(body.report).toMatchObject({ bytes: pdf.length, generatedAt: '2026-03-10T19:00:00.000Z' });
  expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
  for (const recipient of [CUSTOMER, AGENT]) {
    expect(mailTo(recipient)).toMatchObject([
      {
        to: { text: recipient },
        from: { value: [{ name: 'Example Termite Company', address: 'reports@example.com' }] },
        replyTo: { text: 'sam@example.com' },
        text: expect.stringContaining('42 Alder Court'),
        html: expect.stringContaining('42 Alder Court'),
        attachments: [{ filename: reportFileName(id, '42 Alder Court'), contentType: 'application/pdf' }],
      },
    ]);
    expect(mailTo(recipient)[0]?.attachments[0]?.content.equals(pdf)).toBe(true);
  }
  expect(mailTo(CUSTOMER)[0]?.messageId).not.toBe(mailTo(AGENT)[0]?.messageId);
});

test('a double tap makes one report and one mail', async () => {
  const { sam, mailTo, pass } = await startWorld();
  const id = await sam.create();
  const answers = await Promise.all([
    sam.submit(id),
    sam.submit(id),
    sam.submit(id, [CUSTOMER], randomUUID()),
  ]);
  pass(60_000);
  answers.push(await sam.submit(id, [CUSTOMER], randomUUID()));
  expect(new Set(answers.map(({ bytes }) => String(bytes))).size).toBe(1);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('a submit whose answer is lost is still carried out, and asking again mails nobody twice', async () => {
  const { sam, smtp, backend, mailTo } = await startWorld();
  const [id, hangUp, release] = [await sam.create(), new AbortController(), smtp.hold(CUSTOMER)];
  const lost = fetch(`${backend.url}/inspections/${id}/submit`, {
    method: 'POST',
    headers: { authorization: `Bearer ${sam.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ sendId: id, recipients: [CUSTOMER] }),
    signal: hangUp.signal,
  });
  await eventually(() => mailTo(CUSTOMER)).toHaveLength(1);
  hangUp.abort();
  await expect(lost).rejects.toThrow();
  release();
  expect((await sam.submit(id)).body.deliveries).toEqual([sent(CUSTOMER)]);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('a draft or an inspection that fails the checklist is refused and stays open', async () => {
  const { sam } = await startWorld();
  const id = await sam.create(sampleContent({ submittedAt: null }));
  expectRefusal(await sam.submit(id), 'incomplete', /draft/);
  await sam.sync(id, sampleContent({ findings: [], diagram: { background: null, strokes: [] } }), 2);
  expectRefusal(await sam.submit(id), 'incomplete', /a finding.*a diagram/);
  await sam.sync(id, sampleContent({ findings: [], noFindingsConfirmed: true }), 3);
  expect((await sam.submit(id)).status).toBe(200);
});

test('pictures that were never sent, or were lost from the disk, are named and can be sent again', async () => {
  const { sam, backend } = await startWorld();
  const [unsent, lost, present] = [samplePhoto(), samplePhoto(), samplePhoto()];
  const bytes = await makePhoto(1, 400, 300);
  const id = await sam.create(
    sampleContent({ findings: [sampleFinding(1, { photos: [unsent, lost, present] })] }),
  );
  await Promise.all([sam.upload(lost.id, bytes), sam.upload(present.id, bytes)]);
  rmSync(join(backend.dataDir, 'pictures', lost.id));

  const refused = await sam.submit(id);
  expectRefusal(refused, 'files_missing');
  expect(refused.body.error.missingFiles).toEqual([unsent.id, lost.id]);
  await Promise.all([sam.upload(unsent.id, bytes), sam.upload(lost.id, bytes)]);
  expect((await sam.submit(id)).status).toBe(200);
});

test('a refused recipient fails alone, with the reason, and a corrected address is mailed alone', async () => {
  const { sam, smtp, mailTo } = await startWorld();
  const [id, typo] = [await sam.create(), 'sender@exmaple.test'];
  smtp.refuse(typo);
  const { status, body } = await sam.submit(id, [CUSTOMER, typo]);
  expect(status).toBe(200);
  expect(body.deliveries).toEqual([
    sent(CUSTOMER),
    { recipient: typo, state: 'failed', error: expect.stringMatching(/550 .*no such mailbox/) },
  ]);
  expect((await sam.submit(id, [AGENT], randomUUID())).body).toEqual({ ...body, deliveries: [sent(AGENT)] });
  expect([mailTo(CUSTOMER).length, mailTo(AGENT).length]).toEqual([1, 1]);
});

test('a refused recipient is tried again only under a sendId that is new to them', async () => {
  const { sam, smtp, mailTo } = await startWorld();
  const [id, first, second] = [await sam.create(), randomUUID(), randomUUID()];
  const stateUnder = async (sendId: string) =>
    (await sam.submit(id, [AGENT], sendId)).body.deliveries[0].state;
  smtp.refuse(AGENT);
  expect([await stateUnder(first), await stateUnder(second)]).toEqual(['failed', 'failed']);
  smtp.accept(AGENT);
  expect([await stateUnder(first), await stateUnder(second)]).toEqual(['failed', 'failed']);
  expect([await stateUnder(randomUUID()), await stateUnder(first)]).toEqual(['sent', 'sent']);
  expect(mailTo(AGENT)).toHaveLength(1);
});
