import { readFile } from 'node:fs/promises';
import { readPdf } from '../testing/pdf';
import { photoFiles } from '../testing/photoCache';
import { uniqueAddress } from './pages/app';
import { COST } from './pages/editor';
import { CAMERA_DENIED } from './support/phones';
import { expect, test } from './support/test';

const STREET = '42 Alder Court';

test('acceptance 1: a new inspection appears on the empty Dashboard as scheduled', async ({ app }) => {
  await expect(app.text('No inspections scheduled')).toBeVisible();
  await app.dashboard.schedule({ zip: '95821' });

  await expect(app.heading(/^(Today|Upcoming)$/)).toBeVisible();
  await expect(app.dashboard.card(STREET)).toContainText('95821');
  await expect(app.dashboard.card(STREET)).toContainText('Scheduled');
});

test('acceptance 2: opening a scheduled inspection starts it and shows the category rail', async ({
  app,
}) => {
  await app.openHouse();

  for (const name of [
    'Subterranean',
    'Drywood',
    'Fungus / Dry rot',
    'Other pests',
    'Conditions',
    'Further inspection',
  ]) {
    await expect(app.workspace.tab(`${name}, 0 findings`)).toBeVisible();
  }
  await expect(app.text('No findings in this category')).toBeVisible();
  await app.back();
  await expect(app.dashboard.card(STREET)).toContainText('In progress');
});

test('acceptance 3: a priced ZIP gives a cost of $450.00 and a total of $486.00', async ({ app }) => {
  await app.settings.setPrice('95821', 'Subterranean', '450');
  await app.settings.setTaxRate('8');
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');

  await expect(app.editor.cost()).toHaveValue('450.00');
  await app.finish();
  await app.workspace.show('Pricing');
  await expect(app.workspace.finding('#1')).toContainText('$450.00');
  await expect(app.workspace.totals()).toContainText('Total$486.00');
});

test('acceptance 4: an unpriced ZIP gives a cost of 0 with the no-price flag', async ({ app }) => {
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');

  await expect(app.editor.cost()).toHaveValue('0.00');
  await expect(app.text('No price for this ZIP')).toBeVisible();
  await app.finish();
  await expect(app.workspace.finding('Untitled finding')).toContainText('No price for this ZIP$0.00');
});

test('acceptance 5: a finding with 10 photos disables the add button', async ({ app }) => {
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');
  const files = await photoFiles(10);
  await app.editor.addPhotos(files.slice(0, 9));
  await expect(app.button('Add photo')).toBeEnabled();
  await app.editor.addPhotos(files.slice(9));

  await expect(app.button('Add photo')).toBeDisabled();
  await expect(app.button('Library')).toBeDisabled();
});

test('acceptance 6: a denied camera shows the settings notice, and the finding still saves', async ({
  appInBrowser,
}) => {
  const app = await appInBrowser(CAMERA_DENIED);
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');
  await app.tap('Add photo');

  await expect(app.text('Camera access is off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await app.fill({ Title: 'Typed without a camera' });
  await app.finish();
  await expect(app.workspace.finding('Typed without a camera')).toBeVisible();
});

test('acceptance 7: deleting finding 1 relabels the pin of finding 2 and leaves it in place', async ({
  app,
}) => {
  await app.openHouse();
  await app.workspace.show('Diagram');
  await app.diagram.draw('Box', [0.2, 0.2], [0.8, 0.8]);
  await app.workspace.recordFinding('Subterranean', { Title: 'First' });
  await app.workspace.addFinding('Subterranean');
  await app.diagram.placeFromEditor(2, [0.7, 0.3]);
  await app.finish();

  await app.workspace.finding('First').tap();
  await app.tap('Delete finding');
  await app.workspace.show('Diagram');

  await app.diagram.expectAt(app.diagram.pin(1), [0.7, 0.3]);
  await expect(app.diagram.pin(1)).toHaveText('1');
  await expect(app.diagram.pin(2)).toHaveCount(0);
});

test('acceptance 8: an empty footer blocks Submit and is shown unticked', async ({ app }) => {
  await app.settings.setLetterhead({ footerText: '' });
  await app.openHouse();
  await app.completeHouse();
  await app.workspace.show('Submit');
  await app.tap('Submit report');

  await expect(app.dialog()).toContainText('Not ready to submit');
  await app.answer('OK');
  await expect(app.button(/: done$/)).toHaveCount(3);
  await expect(app.text('In progress')).toBeVisible();
  await app.tap('Header and footer: not done');
  await expect(app.field('Certification statement')).toBeEmpty();
});

test('acceptance 9: an offline Submit queues, then reaches report ready with the e-mail sent', async ({
  app,
  context,
  product,
}) => {
  const customerEmail = uniqueAddress('customer');
  await app.settings.setLetterhead();
  await app.openHouse({ customerEmail });
  await app.completeHouse();
  await app.workspace.show('Subterranean');
  await app.workspace.finding('Mud tubes').tap();
  await app.editor.addPhotos(await photoFiles(2));
  await app.finish();
  await app.blockApi();
  await context.setOffline(true);
  await app.workspace.submit();

  await expect(app.text('Submitted · Read-only')).toBeVisible();
  await expect(app.text('1 item queued')).toBeVisible();

  await app.reconnect();
  await expect(app.text('Report ready · Read-only')).toBeVisible({ timeout: 45_000 });
  await expect(app.part('email-state')).toContainText('Sent');
  await expect(app.text('item queued')).toHaveCount(0);

  const [attachment] = (await product.smtp.waitFor((mail) => mail.recipient === customerEmail)).attachments;
  const pdf = await readPdf(attachment.content);
  for (const words of [STREET, 'Mud tubes', '$450.00', 'Example Termite Company'])
    expect(pdf.text).toContain(words);
  expect(pdf.imageCount).toBe(2);

  await context.setOffline(true);
  const download = app.page.waitForEvent('download');
  await app.tap('Share report');
  expect((await readFile(await (await download).path())).equals(attachment.content)).toBe(true);
});

test('acceptance 10: a receipt reaches two recipients, and the balance is the total less $200', async ({
  app,
  product,
}) => {
  const recipients = [uniqueAddress('customer'), uniqueAddress('agent')];
  await app.openHouse({ customerEmail: recipients[0], ccEmails: [recipients[1]] });
  await app.workspace.recordFinding('Subterranean', { [COST]: '486' });
  await app.workspace.recordPayment('200');
  await app.tap('Send receipt');
  await app.tick(recipients[1]);
  await app.finish('Send receipt');

  await expect(app.part('receipt')).toContainText('Receipt to 2 recipientsSent');
  await expect(app.workspace.balance()).toContainText('Balance due$286.00');
  for (const recipient of recipients) {
    const { text } = await product.smtp.waitFor((mail) => mail.recipient === recipient);
    for (const words of [STREET, '$200.00', '$486.00', '$286.00']) expect(text).toContain(words);
  }
});

test('acceptance 11: a submitted finding is read-only, and a payment can still be added', async ({ app }) => {
  await app.settings.setLetterhead();
  await app.openHouse();
  await app.completeHouse();
  await app.workspace.submit();
  await expect(app.text('Read-only')).toBeVisible();
  await app.workspace.show('Subterranean');
  await expect(app.button('Add finding')).toHaveCount(0);
  await app.workspace.finding('Mud tubes').tap();

  for (const name of ['Title', 'Location', 'Details', 'Recommendation', COST])
    await expect(app.field(name)).not.toBeEditable();
  await expect(app.role('combobox', 'Severity')).toBeDisabled();
  await expect(app.button(/^(Save|Add photo|Library|Delete finding)$/)).toHaveCount(0);

  await app.back();
  await app.workspace.recordPayment('50');
  await expect(app.workspace.balance()).toContainText('Balance due$400.00');
});
