import { AxeBuilder } from '@axe-core/playwright';
import { photoFiles } from '../testing/photoCache';
import { COST } from './pages/editor';
import { SIZES } from './support/phones';
import { expect, test } from './support/test';
import { tourEditor, tourPhoto, tourSettings } from './walkthrough/tour';

/** Checks the screen as it stands: axe, the size of every target, and that nothing spills sideways. */
const checker = (app) => async (name: string) => {
  // A button that is still showing its press would be measured half faded.
  await app.page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page: app.page })
    .include((await app.dialog().isVisible()) ? '[role=dialog]' : 'html')
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);

  const tooSmall = await app.page
    .locator('button, input, textarea, select, [role=tab], [role=radio], [role=checkbox]')
    .evaluateAll((targets) =>
      targets
        .filter(
          (target) => target.checkVisibility() && Math.min(target.offsetWidth, target.offsetHeight) < 48,
        )
        .map((target) => target.ariaLabel ?? target.textContent),
    );
  expect.soft(tooSmall, name).toEqual([]);
  expect
    .soft(await app.page.evaluate(() => document.documentElement.scrollWidth), name)
    .toBe(SIZES.small.width);
};

test.use({ viewport: SIZES.small });
test.slow();

test('the screens for recording findings have no serious axe findings and no small targets', async ({
  app,
}) => {
  const check = checker(app);
  await app.dashboard.startScheduling();
  await check('new inspection');
  await app.finish();
  await check('dashboard');
  await app.dashboard.open();
  await check('empty category');
  await app.workspace.addFinding('Subterranean');
  await app.tick('Mud tubes on foundation');
  await app.editor.addPhotos(await photoFiles(2));
  await app.fill({ [COST]: 'TBD' });
  await tourPhoto(app, check, 'Tube at the sill');
  await tourEditor(app, check);
  await app.tap('Move to another category');
  await check('sheet');
  await app.answer('Close');
  await app.back();
  await check('category');
  await app.tap('Review findings');
  await check('review');
  await app.back();
  await app.workspace.show('Pricing');
  await app.workspace.finding('#1').tap();
  await check('pricing');
});

test('the other screens have no serious axe findings and no small targets', async ({ app }) => {
  const check = checker(app);
  await tourSettings(app, check);
  await app.settings.within('Header and footer', () =>
    app.settings.fillLetterhead().then(() => check('letterhead')),
  );
  await app.openHouse();
  await app.completeHouse();
  await app.workspace.recordPayment('100');
  for (const pane of ['Building', 'Diagram', 'Payment', 'Submit'])
    await app.workspace.show(pane).then(() => check(pane));
  await app.tap('Submit report');
  await check('dialog');
  await app.blockApi();
  await app.answer('Submit');
  await check('queued');
  await app.back();
  await app.signOut();
  await check('sign-in');
});
