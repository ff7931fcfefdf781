import { execFileSync } from 'node:child_process';
import { launchOptions } from '../testing/chromium';

import { App } from './pages/app';
import { COST } from './pages/editor';
import { PHONE, WITH_CAMERA } from './support/phones';
import { expect, test } from './support/test';

const STREET = '42 Alder Court';

test('a killed browser reopens, with no backend, on the finding with its text and shots', async ({
  playwright,
  product,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  async function start() {
    const browser = await playwright.chromium.launchPersistentContext(profile, {
      ...PHONE,
      ...launchOptions(...WITH_CAMERA),
    });
    const started = new App(browser.pages()[0], product);
    await started.launch();
    return started;
  }
  const before = await start();
  await before.signIn();
  await before.blockApi();
  await before.openHouse();
  await before.workspace.addFinding('Drywood');
  await before.field('Details').pressSequentially('Pellets under the header, Nguyễn 王 🐜');
  await before.tap('Add photo');
  await before.tap('Take photo');
  await before.tap('Take photo');
  await before.finish('Done');

  const context = before.page.context();
  const { processInfo } = await (
    await context.browser().newBrowserCDPSession()
  ).send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  execFileSync('kill', ['-9', ...processInfo.map(({ id }) => String(id))]);
  await closed;

  const after = await start();
  await expect(after.field('Details')).toHaveValue('Pellets under the header, Nguyễn 王 🐜');
  await after.editor.expectPhotos(2);
  await after.page.context().close();
});

test('text with an error survives a restart, and blocks Save and Submit until it is fixed', async ({
  app,
}) => {
  await app.settings.setLetterhead();
  await app.openHouse();
  await app.completeHouse();
  await app.workspace.addFinding('Drywood');
  const tooLong = 'x'.repeat(201);
  await app.fill({ Title: tooLong, Location: 'Attic', [COST]: '450-600' });
  await app.restart();

  await expect(app.field('Title')).toHaveValue(tooLong);
  await expect(app.field('Location')).toHaveValue('Attic');
  await expect(app.page.getByRole('alert')).toHaveText([
    /201 characters, and the limit is 200/,
    /not a range/,
  ]);
  await app.tap('Save');
  await expect(app.field('Title')).toBeFocused();

  await app.back();
  await app.workspace.show('Submit');
  await app.tap('Submit report');
  await expect(app.dialog()).toContainText('Finding 2 has an entry to fix');
  await app.answer('OK');
  await app.tap('Fix');
  await app.fill({ Title: 'Pellets', [COST]: '525' });
  await app.finish();
  await app.workspace.submit();
  await expect(app.text('Read-only')).toBeVisible();
});

test('a half-filled New Inspection survives a restart, and leaving it asks first', async ({ app }) => {
  await app.tap('New inspection');
  await app.fill({ 'Customer name': 'Robin Sample', ZIP: '958' });
  await app.restart();
  await app.tap('New inspection');
  await expect(app.field('Customer name')).toHaveValue('Robin Sample');

  await app.back();
  await app.answer('Keep editing');
  await expect(app.field('ZIP')).toHaveValue('958');
  await app.back();
  await app.answer('Discard');
  await app.tap('New inspection');
  await expect(app.field('Customer name')).toBeEmpty();
});

test('on a full disk the text stays on screen with a warning, and is stored once there is room', async ({
  playwright,
  product,
}, testInfo) => {
  const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...PHONE,
    ...launchOptions(),
  });
  const app = new App(context.pages()[0], product);
  await app.launch();
  await app.signIn();
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');
  await app.fill({ Title: 'Stored in time' });
  const cdp = await context.newCDPSession(app.page);
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: product.url, quotaSize: 1 });
  await app.restart();

  const long = 'Typed with no room left. '.repeat(390);
  await app.fill({ Details: long, Recommendation: long });
  await expect(app.text('storage may be full')).toBeVisible();
  await app.tap('Library');
  await expect(app.dialog()).toContainText('storage may be full');
  await app.answer('OK');
  await expect(app.field('Details')).toHaveValue(long);

  await cdp.send('Storage.overrideQuotaForOrigin', { origin: product.url });
  await expect(app.text('storage may be full')).toHaveCount(0);
  await app.restart();
  await expect(app.field('Title')).toHaveValue('Stored in time');
  await expect(app.field('Details')).toHaveValue(long);
  await expect(app.field('Recommendation')).toHaveValue(long);
  await context.close();
});

test('a second tab says that the records are in use, and takes over when the first closes', async ({
  app,
  context,
  product,
}) => {
  await app.dashboard.schedule();
  const second = new App(await context.newPage(), product);
  await second.launch();
  await expect(second.text('Open in another tab')).toBeVisible();
  await app.page.close();
  await expect(second.dashboard.row(STREET)).toBeVisible();
});

test('a half-written wording survives a restart, and is not offered again once saved', async ({ app }) => {
  await app.settings.open('Wording library');
  await app.tap('Add entry');
  await app.fill({ Title: 'Planter box', Details: 'A planter box holds soil against the siding.' });
  await app.restart();
  await app.settings.open('Wording library');
  await app.tap('Add entry');
  await expect(app.field('Details')).toHaveValue('A planter box holds soil against the siding.');

  await app.choose('Conditions');
  await app.finish();
  await app.tap('Add entry');
  await expect(app.field('Title')).toBeEmpty();
});
