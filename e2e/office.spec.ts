import { readPdf } from '../testing/pdf';
import { uniqueAddress } from './pages/app';
import { COST } from './pages/editor';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/Los_Angeles' });

test('building fields start unset, save as they are typed, and explain a bad number', async ({ app }) => {
  await app.openHouse();
  await app.workspace.show('Building');
  await expect(app.role('combobox', 'Foundation')).toHaveValue('');
  await app.fill({ Description: 'Stucco bungalow', 'Year built': '56', 'Square footage': '1,480' });
  await app.select('Foundation', 'raised');
  await app.restart();
  await app.dashboard.open();
  await app.workspace.show('Building');

  await expect(app.field('Description')).toHaveValue('Stucco bungalow');
  await expect(app.field('Square footage')).toHaveValue('1480');
  await expect(app.role('combobox', 'Foundation')).toHaveValue('raised');
  await expect(app.field('Year built')).toHaveValue('56');
  await expect(app.page.getByRole('alert')).toHaveText(/whole number from 1600 to 2100/);
});

test('a payment entered at 23:50 in Los Angeles keeps its date, on the phone and in the receipt', async ({
  app,
  product,
}) => {
  const customerEmail = uniqueAddress('customer');
  await app.page.clock.install({ time: new Date('2030-03-05T23:50:00-08:00') });
  await app.restart();
  await app.openHouse({ customerEmail });
  await app.workspace.recordFinding('Subterranean', { [COST]: '450' });
  await app.workspace.recordPayment('200');
  await expect(app.text('Check · Mar 5, 2030')).toBeVisible();

  await app.tap('Send receipt');
  await app.tick(customerEmail);
  await app.tap('Send receipt');
  await expect(app.page.getByRole('alert')).toHaveText(/at least one recipient/);
  await app.tick(customerEmail);
  await app.finish('Send receipt');
  expect((await product.smtp.waitFor(({ recipient }) => recipient === customerEmail)).text).toContain(
    'Mar 5, 2030',
  );
});

test('a payment over ten times the total asks first, shows as overpaid, and can be voided', async ({
  app,
}) => {
  await app.openHouse();
  await app.workspace.recordFinding('Subterranean', { [COST]: '450' });
  await app.workspace.show('Payment');
  await app.tap('Record payment');
  await app.fill({ 'Amount ($)': '0', 'Reference number': '4111 1111 1111 1111' });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([/more than \$0/, /last four digits only/]);

  await app.fill({ 'Amount ($)': '4,500.01', 'Reference number': '1111' });
  await app.tap('Save');
  await app.answer('Record it');
  await expect(app.workspace.balance()).toContainText('Overpaid$4,050.01');

  await app.tap('Void');
  await app.answer('Void');
  await expect(app.workspace.balance()).toContainText('Balance due$450.00');
  await expect(app.text('$4,500.01')).toBeVisible();
  await expect(app.text(/^Voided/)).toBeVisible();
});

test('a refused address can be corrected and sent to alone', async ({ app, product }) => {
  const [customerEmail, mistyped, corrected] = ['customer', 'agnet', 'agent'].map(uniqueAddress);
  product.smtp.refuse(mistyped);
  await app.settings.setLetterhead();
  await app.openHouse({ customerEmail, ccEmails: [mistyped] });
  await app.completeHouse();
  await app.workspace.submit();

  await expect(app.text('no such mailbox')).toBeVisible({ timeout: 45_000 });
  await expect(app.button('Share report')).toBeVisible();
  await app.tap('Correct address');
  await app.fill({ 'E-mail address': corrected });
  await app.finish('Send report');
  await expect(app.part('email-state')).toContainText('Sent');
  const received = (address: string) =>
    product.smtp.messages.filter(({ recipient }) => recipient === address).length;
  expect([customerEmail, mistyped, corrected].map(received)).toEqual([1, 0, 1]);
});

test('five failures make a submission failed, and Retry sends it with the settings it was frozen with', async ({
  app,
  product,
}) => {
  const customerEmail = uniqueAddress('customer');
  await app.settings.setLetterhead();
  await app.page.clock.install();
  await app.restart();
  await app.openHouse({ customerEmail });
  await app.workspace.show('Building');
  await app.fill({ Description: 'Sound house.' });
  await app.workspace.show('Diagram');
  await app.diagram.draw('Box', [0.2, 0.2], [0.8, 0.8]);
  await app.workspace.show('Submit');
  await app.tick('I confirm that there are no findings');
  await app.page.route('**/inspections/*', (route) =>
    route.fulfill({ status: 200, contentType: 'text/html', body: 'Log in to Wi-Fi' }),
  );
  await app.workspace.submit();
  await expect(app.text('This Wi-Fi may want you to log in')).toBeVisible();

  await expect(async () => {
    await app.page.clock.fastForward('01:00');
    await expect(app.text('Failed · Read-only')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await app.back();
  await app.settings.setLetterhead({ companyName: 'Renamed Company' });
  await app.page.unrouteAll();
  await app.tap('Retry');
  await expect(app.dashboard.card('42 Alder Court')).toContainText('Report ready', { timeout: 45_000 });

  const { attachments } = await product.smtp.waitFor(({ recipient }) => recipient === customerEmail);
  const { text } = await readPdf(attachments[0].content);
  expect(text).toContain('Example Termite Company');
  expect(text).not.toContain('Renamed Company');
});
