import { uniqueAddress } from './pages/app';
import { expect, test } from './support/test';

const STREET = '42 Alder Court';

async function queueReceipt(app, customerEmail: string) {
  await app.openHouse({ customerEmail });
  await app.workspace.recordFinding('Subterranean', { 'Estimated cost ($)': '450' });
  await app.workspace.recordPayment('200');
  await app.tap('Send receipt');
  await app.finish('Send receipt');
}

test('a pasted address and code sign in, and the stand-in code 000000 does not', async ({ app, product }) => {
  await app.signOut();
  await app.fill({ 'E-mail address': 'sam@example' });
  await app.tap('Send code');
  await expect(app.page.getByRole('alert')).toContainText('is not an e-mail address');

  const code = await app.requestCode(app.email, `Sam <${app.email.toUpperCase()}> `);
  await app.fill({ Code: code === '000000' ? '111111' : '000000' });
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toContainText(/code/i);
  await app.fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await app.tap('Sign in');
  await expect(app.text('No inspections scheduled')).toBeVisible();
  expect(product.backend.output()).not.toContain(code);
});

test('another inspector on the phone neither sees nor sends the first one’s records', async ({
  app,
  product,
}) => {
  const customer = uniqueAddress('customer');
  await app.blockApi();
  await queueReceipt(app, customer);
  await app.back();
  await app.role('tab', 'Settings').tap();
  await app.tap('Sign out');
  await expect(app.dialog()).toContainText('1 item has not been sent');
  await app.answer('Sign out');
  await app.unblockApi();

  await app.signIn(uniqueAddress('second'));
  await expect(app.text('No inspections scheduled')).toBeVisible();
  await expect(app.text('item queued')).toHaveCount(0);
  await app.signOut();
  expect(product.smtp.messages.filter(({ recipient }) => recipient === customer)).toEqual([]);

  await app.signIn();
  await expect(app.dashboard.row(STREET)).toBeVisible();
  expect((await product.smtp.waitFor(({ recipient }) => recipient === customer)).text).toContain('$200.00');
});

test('an ended session leads to Sign-in, work goes on offline, and the queue resumes after signing in', async ({
  app,
  product,
}) => {
  const { token } = JSON.parse(await app.page.evaluate(() => localStorage.getItem('session')));
  await fetch(`${product.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  await queueReceipt(app, uniqueAddress('customer'));

  await expect(app.text('Your session has ended')).toBeVisible();
  await app.tap('Keep working offline');
  await expect(app.part('receipt')).toContainText('Queued');
  await expect(app.text('sign in to send')).toBeVisible();

  await app.tap('Sign in');
  await app.signIn();
  await expect(app.part('receipt')).toContainText('Sent');
});

test('deleting an inspection with a queued send says so, and cancels it', async ({ app }) => {
  await app.blockApi();
  await queueReceipt(app, uniqueAddress('customer'));
  await app.back();
  await app.tap(`Delete ${STREET}`);
  await expect(app.dialog()).toContainText('Its queued send will be cancelled');
  await app.answer('Delete');
  await expect(app.text('No inspections scheduled')).toBeVisible();
  await expect(app.text('item queued')).toHaveCount(0);
});

test('queuing more in a dead spot does not use up the tries of what is already waiting', async ({ app }) => {
  await app.blockApi();
  await queueReceipt(app, uniqueAddress('customer'));
  for (let more = 0; more < 5; more += 1) {
    await app.tap('Send receipt');
    await app.heading('Receipt').waitFor();
    await app.finish('Send receipt');
  }
  await expect(app.text('6 items queued · sends automatically')).toBeVisible();
});
