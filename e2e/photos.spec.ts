import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { photoFiles } from '../testing/photoCache';
import { expect, test } from './support/test';

const file = (name: string, buffer: Buffer, mimeType = 'image/jpeg') => ({ name, mimeType, buffer });
const photo = async (index: number) =>
  file(`${index}.jpg`, await readFile((await photoFiles(index + 1))[index]));
const plain = (width: number, height: number, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const storedPhotos = async (app) =>
  (await app.storedFiles('pictures')).filter((name) => !name.includes('small'));

async function colourAt(image: Buffer, left: number, top: number) {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}
const about = (...colour: number[]) => colour.map((value) => expect.closeTo(value, -1.3));

test.beforeEach(async ({ app }) => {
  await app.openHouse();
  await app.workspace.addFinding('Subterranean');
});

test('a large sideways photo is stored upright at 1600 px, without its GPS position', async ({ app }) => {
  const redLeftEdge = { input: await plain(400, 3000, '#f00').png().toBuffer(), left: 0, top: 0 };
  const sideways = await plain(4000, 3000, '#00f')
    .composite([redLeftEdge])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 36/1 0/1' } })
    .jpeg()
    .toBuffer();
  await app.editor.addPhotos([file('sideways.jpg', sideways)]);

  const stored = await app.storedPicture((await storedPhotos(app))[0]);
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    exif: undefined,
  });
  expect(await colourAt(stored, 600, 20)).toEqual(about(255, 0, 0));
  await expect
    .poll(() =>
      app.editor
        .photos()
        .locator('img')
        .last()
        .evaluate((img) => img['naturalHeight']),
    )
    .toBe(320);
});

test('a small transparent picture is not enlarged, and gets a white ground', async ({ app }) => {
  await app.editor.addPhotos([
    file('clear.png', await plain(300, 200, '#0000').png().toBuffer(), 'image/png'),
  ]);
  const stored = await app.storedPicture((await storedPhotos(app))[0]);
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect(await colourAt(stored, 10, 10)).toEqual(about(255, 255, 255));
});

test('unreadable files are named, and do not stop the others', async ({ app }) => {
  const junk = Buffer.from('not a picture');
  const cutShort = (await photo(2)).buffer.subarray(0, 40_000);
  await app.pickFiles('Library', [
    await photo(0),
    file('IMG_1.HEIC', junk, 'image/heic'),
    file('notes.txt', junk, 'text/plain'),
    file('cut.jpg', cutShort),
    await photo(1),
  ]);
  await expect(app.dialog()).toContainText('IMG_1.HEIC: This HEIC picture');
  await expect(app.dialog()).toContainText('notes.txt: It could not be read');
  await expect(app.dialog()).toContainText('cut.jpg: It could not be read');
  await app.answer('OK');
  await app.editor.expectPhotos(2);
  expect(await app.storedFiles('staged')).toEqual([]);
});

test('neither choosing twelve nor shooting fast passes ten photos', async ({ app }) => {
  await app.pickFiles('Library', await photoFiles(12));
  await expect(app.dialog()).toContainText('at most 10 photos', { timeout: 30_000 });
  await app.answer('OK');
  await app.editor.expectPhotos(10);

  await app.tap('Save & next');
  await app.tap('Add photo');
  const { x, y } = await app.button('Take photo').boundingBox();
  for (let tap = 0; tap < 14; tap += 1) await app.page.touchscreen.tap(x + 30, y + 30);
  await expect(app.heading('10 of 10')).toBeVisible();
  await expect(app.button('Take photo')).toBeDisabled();
  await app.finish('Done');
  await app.editor.expectPhotos(10);
});

test('photos can be captioned, reordered, moved, and removed with Undo', async ({ app }) => {
  await app.tap('Save & next');
  await expect(app.heading('Finding 2')).toBeVisible();
  await app.editor.addPhotos(await photoFiles(3));
  await app.editor.photos().first().tap();
  for (const [index, caption] of ['A', 'B', 'C'].entries()) {
    if (index > 0) await app.tap('Next photo');
    await expect(app.heading(`Photo ${index + 1} of 3`)).toBeVisible();
    await app.fill({ Caption: caption });
  }
  await app.tap('Earlier');
  await expect(app.heading('Photo 2 of 3')).toBeVisible();
  await app.tap('Remove');
  await expect(app.field('Caption')).toHaveValue('B');
  await app.tap('Undo');
  await expect(app.heading('Photo 3 of 3')).toBeVisible();
  await app.tap('Move');
  await app.answer('#1 Untitled finding');
  await expect(app.heading('Photo 2 of 2')).toBeVisible();
  await app.back();

  await expect(app.editor.photos()).toHaveText(['A', 'C']);
  await app.finish();
  await app.workspace.finding('1Untitled').tap();
  await expect(app.editor.photos()).toHaveText(['B']);
});

test('marks show in the viewer and the strip, and leave the file untouched', async ({ app }) => {
  await app.editor.addPhotos(await photoFiles(1));
  const [name] = await storedPhotos(app);
  const before = await app.storedPicture(name);
  const marks = () => app.page.locator('svg path[stroke="#FF3B30"]').filter({ visible: true });

  await app.editor.photos().tap();
  await app.tap('Mark');
  await app.touch(app.role('img', 'Photo to mark'), [
    [0.25, 0.25],
    [0.5, 0.5],
  ]);
  await app.choose('Circle');
  await app.touch(app.role('img', 'Photo to mark'), [[0.7, 0.7]]);
  await expect(marks()).toHaveAttribute('d', /^(M[^M]+){3}$/);
  await app.tap('Undo');
  await app.finish('Done');

  const arrow = /^M(39\d|40\d)[\d.]* (29\d|30\d)[\d.]*L(79\d|80\d)[\d.]* (59\d|60\d)[\d.]*M[^M]+$/;
  await expect(marks()).toHaveAttribute('d', arrow);
  await app.back();
  await expect(marks()).toHaveAttribute('d', arrow);
  expect((await app.storedPicture(name)).equals(before)).toBe(true);
});

test('the viewer zooms and turns to the next photo without gestures', async ({ app }) => {
  await app.editor.addPhotos(await photoFiles(2));
  await app.editor.photos().first().tap();
  const shown = app.page.locator('img').filter({ visible: true }).last();
  const width = async () => Math.round((await shown.boundingBox()).width);
  await expect.poll(width).toBe(390);
  await app.tap('Zoom');
  await expect.poll(width).toBe(975);
  await app.tap('Next photo');
  await expect(app.heading('Photo 2 of 2')).toBeVisible();
  await expect.poll(width).toBe(390);
});

test('the files of a deleted finding go once Undo has been dismissed', async ({ app }) => {
  await app.editor.addPhotos(await photoFiles(2));
  await app.tap('Delete finding');
  await expect(app.text('Finding 1 deleted')).toBeVisible();
  expect(await storedPhotos(app)).toHaveLength(2);
  await app.tap('Close');
  await expect.poll(() => app.storedFiles('pictures')).toEqual([]);
});

test('a camera that is allowed but cannot start hands over to the system camera', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await app.pickFiles('Add photo', await photoFiles(1));
  await expect(app.heading('1 of 10')).toBeVisible();
  await app.finish('Done');
  await app.editor.expectPhotos(1);
});
