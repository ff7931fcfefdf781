import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleAppointment, sampleContent, sampleLetterhead, samplePayment } from '../../../testing/samples';
import { AGENT, CUSTOMER, receiptFor } from './support/client';
import { expectRefusal, startWorld } from './support/world';

const letterhead = (changes: object) => ({ ...sampleLetterhead, logo: null, signature: null, ...changes });

test('a receipt before Submit, with a blank letterhead, gives the payment, the total and the balance', async () => {
  const { sam, mailTo } = await startWorld();
  const payment = samplePayment();
  const draft = sampleContent({
    submittedAt: null,
    letterhead: letterhead({ companyName: '', addressBlock: '' }),
    inspector: { displayName: '', licenceNo: '' },
  });
  await sam.receipt(receiptFor(await sam.create(draft, [payment]), payment));

  const [mail] = mailTo(CUSTOMER);
  expect(mail?.text).toContain(
    [
      'Property: 42 Alder Court, Sacramento 95821',
      'Amount: $200.00',
      'Method: Check',
      'Reference: 1042',
      'Date: Mar 10, 2026',
      'Payer: Robin Sample',
      'Total: $486.00',
      'Balance due: $286.00',
    ].join('\n'),
  );
  expect(mail).toMatchObject({
    html: expect.stringContaining('$286.00'),
    from: { value: [{ name: 'Termite Inspection Report' }] },
    replyTo: { text: 'sam@example.com' },
    attachments: [],
  });
});

test('a negative balance reads as overpaid', async () => {
  const { sam, mailTo } = await startWorld();
  const payment = samplePayment();
  await sam.receipt(
    receiptFor(await sam.create(sampleContent(), [payment]), payment, { balanceCents: -1_400 }),
  );
  expect(mailTo(CUSTOMER)[0]?.text).toContain('Balance: $14.00 overpaid');
});

test('the same receipt is mailed once, and its id cannot be used for other content', async () => {
  const { sam, mailTo } = await startWorld();
  const payment = samplePayment();
  const receipt = receiptFor(await sam.create(sampleContent(), [payment]), payment, {
    recipients: [CUSTOMER, AGENT],
  });
  const [first, second] = await Promise.all([sam.receipt(receipt), sam.receipt(receipt)]);
  expect(first.body).toMatchObject({ id: receipt.id, deliveries: [{ state: 'sent' }, { state: 'sent' }] });
  expect(second.body).toEqual(first.body);
  expectRefusal(await sam.receipt({ ...receipt, balanceCents: 0 }), 'conflict');
  expectRefusal(await sam.receipt({ ...receipt, recipients: ['new@example.com'] }), 'conflict');
  expect([mailTo(CUSTOMER).length, mailTo(AGENT).length]).toEqual([1, 1]);
});

test('a receipt needs a known inspection and one of its own payments', async () => {
  const { sam } = await startWorld();
  const payment = samplePayment();
  await sam.create(sampleContent(), [payment]);
  expectRefusal(await sam.receipt(receiptFor(randomUUID(), payment)), 'not_found', /inspection/);
  expectRefusal(await sam.receipt(receiptFor(await sam.create(), payment)), 'not_found', /payment/);
});

test('markup and line breaks stay text in the body, the headers and the file name', async () => {
  const { sam, smtp, mailTo } = await startWorld();
  const typed = '<b onclick="x">王 & Nguyễn</b>\r\nBcc: eve@example.com, "../a';
  const payment = samplePayment({ payer: typed });
  const content = sampleContent({
    appointment: sampleAppointment({ street: typed, customerName: typed }),
    letterhead: letterhead({ companyName: typed }),
  });
  const id = await sam.create(content, [payment]);
  await Promise.all([sam.submit(id), sam.receipt(receiptFor(id, payment))]);

  expect(smtp.messages.map(({ recipient }) => recipient)).toEqual(['sam@example.com', CUSTOMER, CUSTOMER]);
  for (const { html, text, subject, from, headers } of mailTo(CUSTOMER)) {
    expect(html).not.toContain('<b ');
    expect(html).toContain('&#60;b onclick=&#34;x&#34;&#62;王 &#38; Nguyễn');
    expect(text).toContain('<b onclick="x">王 & Nguyễn</b>');
    expect(subject).toContain(typed.replace('\r\n', ' '));
    expect(from?.value.map(({ address }) => address)).toEqual(['reports@example.com']);
    expect(headers.has('bcc')).toBe(false);
  }
  expect(mailTo(CUSTOMER).flatMap(({ attachments }) => attachments)[0]?.filename).toMatch(/^[\w-]+\.pdf$/);
});
