import sharp from 'sharp';
import { makeSignature } from '../testing/pictures';
import { expect, test } from './support/test';

const priceRows = (app) => app.page.getByRole('button', { name: /^\d{5} · / });

test('prices can be added, searched, edited and deleted, and open findings follow', async ({ app }) => {
  await app.openHouse();
  await app.workspace.recordFinding('Subterranean', { Title: 'Tubes' });
  await app.back();
  await app.settings.within('ZIP price list', async () => {
    for (const row of [
      ['95821', 'Subterranean', '450', 'Perimeter'],
      ['02134', 'Drywood', '$1,250', ''],
    ]) {
      await app.settings.startPrice(...row);
      await app.finish();
    }
    await expect(priceRows(app)).toHaveText([/^02134 · Drywood\$1,250.00/, /^95821/]);

    await app.settings.startPrice('95821', 'Subterranean', '500');
    await app.tap('Save');
    await expect(app.page.getByRole('alert')).toHaveText(/already has a price/);
    await app.back();
    await app.answer('Discard');

    await app.search('perim');
    await expect(priceRows(app)).toHaveCount(1);
    await priceRows(app).tap();
    await app.fill({ 'Price ($)': '475' });
    await app.finish();

    await app.search('drywood');
    await app.tap(/^02134/);
    await app.tap('Delete price');
    await app.answer('Delete price');
    await expect(app.text('Nothing matches')).toBeVisible();
  });
  await app.dashboard.open();
  await expect(app.workspace.finding('Tubes')).toContainText('$475.00');
});

test('categories can be added, renamed, reordered, deleted and archived', async ({ app }) => {
  await app.openHouse();
  await app.workspace.recordFinding('Drywood', { Title: 'Pellets' });
  await app.back();
  await app.settings.within('Categories', async () => {
    await app.tap('Add category');
    await app.fill({ Name: 'Rodents' });
    await app.choose('Rodent');
    await app.choose('Section II');
    await app.finish();
    await app.tap('Move Rodents up');

    await app.tap(/^Conditions/);
    await app.fill({ Name: 'Moisture' });
    await app.finish();
    for (const [name, action] of [
      ['Other pests', 'Delete category'],
      ['Drywood', 'Archive category'],
    ]) {
      await app.tap(new RegExp(`^${name}`));
      await app.tap(action);
      await app.answer(action);
    }
    await expect(app.button('Restore')).toBeVisible();
  });

  await app.dashboard.open();
  await expect(app.page.getByRole('tab', { name: /finding/ })).toContainText([
    'Subterranean',
    'Fungus',
    'Moisture',
    'Rodents',
    'Further inspection',
    'Drywood',
  ]);
  await expect(app.workspace.tab('Other pests')).toHaveCount(0);
  await app.workspace.show('Drywood');
  await expect(app.workspace.finding('Pellets')).toBeVisible();
  await expect(app.button('Add finding')).toHaveCount(0);
  await app.workspace.addFinding('Rodents');
  await expect(app.role('radio', 'Section II')).toBeChecked();
});

test('a transparent signature shows black on white, and the letterhead survives a restart', async ({
  app,
}) => {
  await app.settings.open('Header and footer');
  await app.settings.fillLetterhead();
  await app.pickFiles('Choose signature', {
    name: 'signature.png',
    mimeType: 'image/png',
    buffer: await makeSignature(),
  });
  await app.button('Remove Signature').waitFor();
  await app.restart();
  await app.settings.open('Header and footer');

  await expect(app.field('Company name')).toHaveValue('Example Termite Company');
  const signature = app.role('img', 'Signature');
  await signature.scrollIntoViewIfNeeded();
  await expect(signature).toHaveJSProperty('naturalWidth', 600);
  const { channels } = await sharp(await signature.screenshot()).stats();
  expect(channels[0].min).toBeLessThan(30);
  expect(channels[0].mean).toBeGreaterThan(230);
});

test('a tax rate typed as a fraction is explained, and no part of it replaces the saved rate', async ({
  app,
}) => {
  await app.settings.setTaxRate('8,625 %');
  await app.settings.open('Tax rate');
  await app.field('Tax rate (%)').clear();
  await app.field('Tax rate (%)').pressSequentially('0.0825');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText(/8.25 rather than 0.0825/);
  await app.restart();
  await app.openHouse();
  await app.workspace.recordFinding('Subterranean', { 'Estimated cost ($)': '148' });
  await app.workspace.show('Pricing');
  await expect(app.workspace.totals()).toContainText('Tax (8.625%)$12.77');
});

test('a long list can be flung to its last row', async ({ app }) => {
  await app.settings.open('Wording library');
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2_000);
    await expect(app.button(/^Locked room/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
