import type { Locator } from '@playwright/test';
import type { App } from '../pages/app';

export type Shoot = (name: string, centreOn?: Locator) => Promise<void>;

/** From a finding's editor that has a photo: captions and marks it. */
export async function tourPhoto(app: App, shoot: Shoot, caption: string) {
  await app.editor.photos().first().tap();
  await app.fill({ Caption: caption });
  await app.tap('Mark');
  const photo = app.role('img', 'Photo to mark');
  await app.touch(photo, [
    [0.2, 0.3],
    [0.42, 0.52],
  ]);
  await app.choose('Circle');
  await app.touch(photo, [[0.55, 0.6]]);
  await shoot('photo-marks');
  await app.finish('Done');
  await shoot('photo-viewer');
  await app.back();
}

/** From a finding's editor. Takes no photo and uses no wording, so the case stays as written. */
export async function tourEditor(app: App, shoot: Shoot) {
  await shoot('finding-editor', app.heading('Photos'));
  await shoot('finding-editor-cost', app.role('radio', 'By others'));
  await app.tap('Search wording');
  await shoot('wording-library');
  await app.back();
  if (await app.button('Add photo').isDisabled()) return;
  await app.tap('Add photo');
  await app.button('Take photo').waitFor();
  await shoot('camera');
  await app.finish('Done');
}

/** From the Dashboard, and back to it. The price is for a ZIP that does not exist. */
export async function tourSettings(app: App, shoot: Shoot) {
  await app.role('tab', 'Settings').tap();
  await shoot('settings');
  await app.settings.within('ZIP price list', async () => {
    await app.settings.startPrice('00000', 'Subterranean', '450', 'Example');
    await shoot('price-form');
    await app.finish();
    await shoot('price-list');
  });
  await app.settings.within('Categories', async () => {
    await shoot('categories');
    await app.tap(/^Drywood/);
    await shoot('category-form');
    await app.back();
  });
  await app.settings.within('Wording library', async () => {
    await app.tap(/^Mud tubes on foundation/);
    await shoot('wording-form');
    await app.back();
  });
}
