import { makePhoto } from '../testing/pictures';
import { SIZES } from './support/phones';
import { expect, test } from './support/test';

const plan = async (width: number, height: number) => ({
  name: 'plan.jpg',
  mimeType: 'image/jpeg',
  buffer: await makePhoto(1, width, height),
});

test.beforeEach(async ({ app }) => {
  await app.openHouse();
  await app.workspace.show('Diagram');
});

test('the line, box and pen tools draw, and their strokes survive a restart', async ({ app }) => {
  await app.diagram.draw('Line', [0.1, 0.1], [0.9, 0.1]);
  await app.diagram.draw('Box', [0.2, 0.3], [0.6, 0.6]);
  await app.diagram.draw('Pen', [0.1, 0.9], [0.3, 0.7], [0.5, 0.9]);
  await app.restart();
  await app.dashboard.open();
  await app.workspace.show('Diagram');

  await expect.poll(() => app.diagram.lines()).toEqual([2, 5, expect.any(Number)]);
  expect((await app.diagram.lines())[2]).toBeGreaterThan(4);
});

test('the text tool writes a label where it was tapped', async ({ app }) => {
  await app.diagram.label('<b>Garage</b>', [0.6, 0.4]);
  await app.diagram.expectAt(app.diagram.canvas().getByText('<b>Garage</b>'), [0.6, 0.4]);
});

test('the eraser takes only what it touches and never a pin; Undo and Redo step through it', async ({
  app,
}) => {
  await app.diagram.draw('Line', [0.1, 0.2], [0.9, 0.2]);
  await app.diagram.draw('Box', [0.3, 0.5], [0.7, 0.9]);
  await app.workspace.addFinding('Drywood');
  await app.diagram.placeFromEditor(1, [0.5, 0.2]);
  await app.finish();
  await app.workspace.show('Diagram');

  // So quick that no reported point lies on the line.
  await app.diagram.draw('Eraser', [0.5, 0.05], [0.5, 0.45]);
  await expect.poll(() => app.diagram.lines()).toEqual([5]);
  await expect(app.diagram.pin(1)).toBeVisible();
  await app.tap('Undo');
  await expect.poll(() => app.diagram.lines()).toEqual([2, 5]);
  await app.tap('Redo');
  await expect.poll(() => app.diagram.lines()).toEqual([5]);
  await expect(app.button('Redo')).toBeDisabled();
});

test('a pin is dropped by a tap, moved by a drag and removed by a long press', async ({ app }) => {
  await app.workspace.recordFinding('Drywood', { Title: 'Pellets' });
  await app.workspace.show('Diagram');
  await app.choose('Pins');
  await app.tick('#1 Pellets');
  await app.diagram.drag([0.3, 0.3]);
  await app.diagram.expectAt(app.diagram.pin(1), [0.3, 0.3]);

  await app.diagram.drag([0.3, 0.3], [0.7, 0.6]);
  await app.diagram.expectAt(app.diagram.pin(1), [0.7, 0.6]);
  await app.workspace.show('Pricing');
  await app.workspace.show('Diagram');
  await app.diagram.expectAt(app.diagram.pin(1), [0.7, 0.6]);

  await app.choose('Pins');
  await app.diagram.hold([0.7, 0.6]);
  await expect(app.diagram.pin(1)).toHaveCount(0);
});

test('pins and strokes keep their place at every size, over a portrait and a landscape import', async ({
  app,
}) => {
  await app.workspace.addFinding('Drywood');
  await app.diagram.placeFromEditor(1, [0.35, 0.6]);
  await app.finish();
  await app.workspace.show('Diagram');

  for (const [index, [width, height]] of [
    [600, 900],
    [900, 600],
  ].entries()) {
    await app.choose('Import');
    await app.pickFiles('Choose image', await plan(width, height));
    if (index > 0) await app.answer('Replace');
    // The old image stays underneath for a moment.
    const image = app.diagram.canvas().locator('img').last();
    await expect(image).toHaveJSProperty('naturalWidth', width);
    if (index === 0) await app.diagram.draw('Box', [0.4, 0.2], [0.8, 0.4]);

    for (const size of [SIZES.small, SIZES.tablet, SIZES.phone]) {
      await app.page.setViewportSize(size);
      await app.page.waitForTimeout(200);
      await app.diagram.expectAt(app.diagram.pin(1), [0.35, 0.6]);
      await app.diagram.expectAt(app.diagram.ink(), [0.6, 0.3]);
      await app.diagram.expectAt(image, [0.5, 0.5]);
      await expect(image).toHaveCSS('object-fit', 'contain');
      const canvas = await app.diagram.canvas().boundingBox();
      expect(canvas.width).toBeCloseTo(canvas.height, 0);
    }
  }
  expect(await app.storedFiles('pictures')).toHaveLength(1);
});
