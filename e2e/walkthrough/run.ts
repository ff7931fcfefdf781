// Enters a case through the real screens on fresh data: npm run walkthrough -- CASE.json OUT_DIR
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { chromium, expect, type Locator } from '@playwright/test';
import { launchOptions } from '../../testing/chromium';
import { photoFiles } from '../../testing/photoCache';
import { makeLogo, makeSignature } from '../../testing/pictures';
import { App } from '../pages/app';
import { PHONE, SIZES, WITH_CAMERA } from '../support/phones';
import { startProduct } from '../support/product';
import { addMissingCategories, drawHouse, enterBuilding, enterFinding, linkIncludedCosts } from './enterCase';
import { tourEditor, tourPhoto, tourSettings } from './tour';

const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
const [casePath, outDir] = process.argv.slice(2).map(fromCaller);
if (!outDir) {
  console.error('Usage: npm run walkthrough -- CASE.json OUT_DIR');
  process.exit(2);
}
const {
  inspection,
  building,
  taxRatePct = 0,
  findings,
} = JSON.parse(new TextDecoder().decode(readFileSync(casePath)));

async function gatherPhotos(count: number) {
  if (!process.env.PHOTOS) return photoFiles(count);
  const folder = fromCaller(process.env.PHOTOS);
  const names = readdirSync(folder)
    .filter((name) => /\.(jpe?g|png|webp)$/i.test(name))
    .sort();
  if (names.length === 0) throw new Error(`${folder} holds no JPEG, PNG or WebP file`);
  return Array.from({ length: count }, (_, index) => join(folder, names[index % names.length]));
}

let shots = 0;
async function shoot(name: string, centreOn?: Locator) {
  const file = `${String((shots += 1)).padStart(2, '0')}-${name}.png`;
  for (const [size, folder] of [
    ['small', 'small'],
    ['tablet', 'tablet'],
    ['phone', ''],
  ]) {
    await app.page.setViewportSize(SIZES[size]);
    await app.page.waitForTimeout(150);
    await centreOn?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await app.page.screenshot({ path: join(outDir, folder, file) });
  }
}

async function setUpCompany() {
  const png = async (make) => ({ name: 'picture.png', mimeType: 'image/png', buffer: await make() });
  await app.settings.within('Header and footer', async () => {
    await app.settings.fillLetterhead();
    await app.pickFiles('Choose logo', await png(makeLogo));
    await app.pickFiles('Choose signature', await png(makeSignature));
    await expect(app.button(/^Remove (Logo|Signature)$/)).toHaveCount(2);
    await shoot('header-and-footer');
  });
  await app.settings.within('Your details', async () => {
    await app.fill({ 'Your name': 'Sam Example', 'Your license number': 'FR 0000' });
    await shoot('your-details');
  });
  await app.settings.setTaxRate(String(taxRatePct));
}

async function recordFindings() {
  const photos = await gatherPhotos(findings.reduce((sum, { photoCount = 0 }) => sum + photoCount, 0));
  for (const [index, finding] of findings.entries()) {
    await app.workspace.addFinding(finding.category);
    if (index === 0) await shoot('new-finding');
    await enterFinding(app, finding, index, findings.length, photos.splice(0, finding.photoCount ?? 0));
    if (index === 0 && finding.photoCount > 0) await tourPhoto(app, shoot, finding.title ?? '');
    if (index === 0) await tourEditor(app, shoot);
    await app.finish();
  }
  await linkIncludedCosts(app, findings);
}

async function savePricing() {
  await app.workspace.show('Pricing');
  await shoot('pricing');
  // A window tall enough for the list to draw every row.
  await app.page.setViewportSize({ ...SIZES.phone, height: SIZES.phone.height + findings.length * 220 });
  await expect(app.part('pricing').getByRole('button')).toHaveCount(findings.length, { timeout: 60_000 });
  writeFileSync(
    join(outDir, 'pricing.txt'),
    `${(await app.part('pricing').innerText()).replace(/\p{Co}\n?/gu, '')}\n`,
  );
  await app.page.setViewportSize(SIZES.phone);
  console.log((await app.workspace.totals().innerText()).replace(/\n(?=\$)/g, ' '));
}

async function submitAndCollect() {
  await app.workspace.show('Submit');
  if (findings.length === 0) await app.tick('I confirm that there are no findings');
  await expect(app.button(/: done$/)).toHaveCount(4);
  await shoot('submit');
  await app.page.context().setOffline(true);
  await app.workspace.submit();
  await shoot('queued');
  await app.reconnect();
  const mail = await product.smtp.waitFor(({ attachments }) => attachments.length > 0, 300_000);
  writeFileSync(join(outDir, 'report.pdf'), mail.attachments[0].content);
  await expect(app.part('email-state')).toContainText('Sent', { timeout: 90_000 });
  await expect(app.text('item queued')).toHaveCount(0);
  await shoot('report-ready');

  await app.workspace.show('Payment');
  await app.tap('Record payment');
  await app.fill({ 'Amount ($)': '200', 'Reference number': '1042' });
  await shoot('payment-form');
  await app.tap('Save');
  await app.button('Send receipt').or(app.button('Record it')).waitFor();
  if (await app.dialog().isVisible()) await app.answer('Record it');
  await app.tap('Send receipt');
  await shoot('receipt-form');
  await app.finish('Send receipt');
  await expect(app.part('receipt')).toContainText('Sent', { timeout: 30_000 });
  await shoot('payment');
}

mkdirSync(outDir, { recursive: true });
const product = await startProduct();
const browser = await chromium.launch(launchOptions(...WITH_CAMERA));
const app = new App(await browser.newPage(PHONE), product);
try {
  await app.launch();
  await app.field('E-mail address').waitFor();
  await shoot('sign-in');
  await app.signIn();
  await app.blockApi();
  await shoot('empty-dashboard');
  await setUpCompany();
  await tourSettings(app, shoot);
  await addMissingCategories(app, findings);
  await app.dashboard.startScheduling({ ccEmails: [], ...inspection });
  await shoot('new-inspection');
  await app.finish();
  await shoot('dashboard');
  await app.dashboard.open(inspection.street);
  await shoot('empty-category');
  await enterBuilding(app, building);
  await shoot('building');
  await drawHouse(app);
  await recordFindings();

  await app.restart();
  await app.dashboard.open(inspection.street);
  await shoot('category');
  await app.workspace.show('Diagram');
  await shoot('diagram');
  await app.choose('Pins');
  await shoot('diagram-pins');
  await app.tap('Review findings');
  await shoot('review');
  await app.back();
  await savePricing();
  await submitAndCollect();
  console.log(`Screenshots, pricing.txt and report.pdf are in ${outDir}`);
} catch (error) {
  await app.page.screenshot({ path: join(outDir, 'stopped-here.png') });
  throw error;
} finally {
  await browser.close();
  await product.stop();
}
