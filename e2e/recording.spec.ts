import { COST } from './pages/editor';
import { SIZES } from './support/phones';
import { expect, test } from './support/test';

test('nine taps', async ({ app }) => {
  await app.page.setViewportSize(SIZES.small);
  await app.settings.setPrice('95821', 'Subterranean', '450');
  await app.openHouse();
  await app.button('Add finding').waitFor();
  await app.page.evaluate(() => {
    window['used'] = { touchstart: 0, keydown: 0, input: 0, scroll: 0 };
    for (const type of Object.keys(window['used']))
      addEventListener(type, () => (window['used'][type] += 1), true);
  });

  await app.tap('Add finding');
  await app.tick('Mud tubes on foundation');
  await app.tick('Subarea');
  await app.tap('Add photo');
  for (let shot = 0; shot < 3; shot += 1) await app.tap('Take photo');
  await app.tap('Done');
  await app.tap('Save');

  const card = app.workspace.finding('Mud tubes on foundation');
  await expect(card).toContainText('Subarea');
  await expect(card).toContainText('$450.00');
  expect(await app.page.evaluate(() => window['used'])).toEqual({
    touchstart: 9,
    keydown: 0,
    input: 0,
    scroll: 0,
  });

  await card.tap();
  await app.editor.expectPhotos(3);
  await expect(app.field('Details')).toHaveValue(/shelter tubes/);
  await expect(app.field('Recommendation')).toHaveValue(/treat the adjoining soil/);
});

test.describe('in an open inspection', () => {
  test.beforeEach(({ app }) => app.openHouse());

  test('going back from an untouched finding drops it', async ({ app }) => {
    await app.workspace.addFinding('Drywood');
    await app.editor.cost().focus();
    await app.back();
    await expect(app.workspace.tab('Drywood, 0 findings')).toBeVisible();
  });

  test('a wording asks before it replaces typed text, and replaces another wording unasked', async ({
    app,
  }) => {
    await app.workspace.addFinding('Drywood');
    await app.tick('Kick-out holes');
    await expect(app.field('Title')).toHaveValue('Kick-out holes');
    await app.tick('Drywood termite damage');
    await expect(app.role('combobox', 'Severity')).toHaveValue('major');

    await app.fill({ Details: 'My own words' });
    await app.tick('Kick-out holes');
    await app.answer('Keep what I typed');
    await expect(app.field('Title')).toHaveValue('Kick-out holes');
    await expect(app.field('Details')).toHaveValue('My own words');

    await app.tick('Drywood termite pellets');
    await app.answer('Replace it');
    await expect(app.field('Details')).toHaveValue(/six-sided/);
  });

  test('a finding saved as a wording can be searched for, used and removed', async ({ app }) => {
    await app.workspace.addFinding('Conditions');
    await app.fill({ Title: 'Planter against wall', Recommendation: 'Move the planter.' });
    await app.tap('Save to the wording library');
    await app.tap('Save & next');
    await expect(app.heading('Finding 2')).toBeVisible();
    await expect(app.field('Title')).toBeEmpty();

    await app.tap('Search wording');
    await app.search('PLANTER  wall');
    await app.tap('Planter against wall');
    await expect(app.field('Recommendation')).toHaveValue('Move the planter.');

    await app.tap('Search wording');
    await app.search('planter');
    await app.tap('Edit Planter against wall');
    await app.tap('Delete entry');
    await app.answer('Delete entry');
    await expect(app.text('Nothing matches')).toBeVisible();
  });

  test('location chips add to typed text, and the last location is offered next', async ({ app }) => {
    await app.workspace.addFinding('Subterranean');
    await app.fill({ Location: 'Under the tub' });
    for (const chip of ['North', 'Joist', 'North']) await app.tick(chip);
    await expect(app.field('Location')).toHaveValue('Under the tub, joist');

    await app.tap('Save & next');
    await app.tick('Under the tub, joist');
    await expect(app.heading('Finding 2')).toBeVisible();
    await expect(app.field('Location')).toHaveValue('Under the tub, joist');
  });

  test('a duplicate has the words and the cost, and can move to another category', async ({ app }) => {
    await app.workspace.addFinding('Subterranean');
    await app.fill({ Title: 'Wet sill', [COST]: '$1,250' });
    await app.tap('Duplicate');
    await expect(app.heading('Finding 2')).toBeVisible();
    await expect(app.editor.cost()).toHaveValue('1,250.00');

    await app.tap('Move to another category');
    await app.answer('Conditions');
    await expect(app.role('radio', 'Section II')).toBeChecked();
    await app.finish();
    await app.workspace.show('Pricing');
    await expect(app.workspace.totals()).toContainText('Section I$1,250.00Section II$1,250.00');
  });

  test('deleting a covering finding flags the one included in it, and Undo puts both right', async ({
    app,
  }) => {
    await app.workspace.recordFinding('Subterranean', { Title: 'Perimeter', [COST]: '1440' });
    await app.workspace.addFinding('Subterranean');
    await app.fill({ Title: 'Pier' });
    await app.editor.includeIn(1);
    await app.finish();

    await app.workspace.finding('Perimeter').tap();
    await app.tap('Delete finding');
    await expect(app.workspace.finding('Pier')).toContainText(/^1Pier.*Needs a new price/);
    await app.tap('Undo');
    await expect(app.workspace.finding('Pier')).toContainText(/^2Pier.*Included in #1/);
  });

  test('a cost typed on site becomes the list price, and Pricing can override it and go back', async ({
    app,
  }) => {
    await app.workspace.addFinding('Drywood');
    await app.fill({ [COST]: '395' });
    await app.tap('Save as the price for this ZIP');
    await expect(app.text('From your price list for 95821')).toBeVisible();
    await app.tap('Save & next');
    await expect(app.text('Total $790.00')).toBeVisible();
    await app.finish();

    await app.workspace.show('Pricing');
    await app.page.setViewportSize(SIZES.small);
    await app.workspace.finding('#2').tap();
    await expect(app.editor.cost()).toBeInViewport({ ratio: 1 });
    await app.fill({ [COST]: '450,50' });
    await expect(app.workspace.totals()).toContainText('Total$845.50');
    await app.tap('Use list price ($395.00)');
    await expect(app.workspace.totals()).toContainText('Total$790.00');
    await expect(app.editor.cost()).toHaveValue('395.00');
  });

  test('the review names what is missing, one tap from the field that fixes it', async ({ app }) => {
    await app.workspace.recordFinding('Subterranean', { Title: 'Tubes', Location: 'Garage', [COST]: '100' });
    await app.tap('Review findings');
    await expect(app.button(/^(Title|Location|Price)$/)).toHaveCount(0);
    await app.tap('Recommendation');
    await expect(app.field('Recommendation')).toBeFocused();
    await expect(app.field('Recommendation')).toBeInViewport();
    await app.page.keyboard.type('Treat the soil.');
    await app.finish();
    await expect(app.workspace.finding('Tubes')).toContainText('Treat the soil.');
    await expect(app.button('Recommendation')).toHaveCount(0);
  });
});
