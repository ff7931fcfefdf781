import { afterEach, expect, test } from '@jest/globals';
import { files } from '@shared/platform/files';
import { resize } from '@shared/platform/resize';
import { phone } from '../native/phone';
import { cachedPicture, decode, type Picture } from '../native/pictures';

const stage = (picture: Partial<Picture>) => files.takeIn(cachedPicture(picture).uri, 'staged/a');
const resizeTo = (path: string) => resize('staged/a', [{ path, longEdge: 1600 }]);
const storedAt = async (path: string) => decode(await files.read(path));

afterEach(() => expect(phone.heldInMemory.size).toBe(0));

test('a sideways HEIC becomes upright JPEGs, sized from the decoded image, and leaves nothing in the cache', async () => {
  await stage({ format: 'heic', sideways: true });
  const size = await resize('staged/a', [
    { path: 'pictures/a.jpg', longEdge: 1600 },
    { path: 'pictures/a.small.jpg', longEdge: 320 },
  ]);
  expect(size).toEqual({ width: 1200, height: 1600 });
  expect(await storedAt('pictures/a.jpg')).toEqual({ format: 'jpeg', ...size, quality: 0.7 });
  expect(await storedAt('pictures/a.small.jpg')).toMatchObject({ width: 240, height: 320 });
  expect([...phone.files.keys()].filter((path) => path.startsWith('cache'))).toEqual([]);
});

test('a small signature stays a PNG and is not enlarged', async () => {
  await stage({ format: 'png', width: 600, height: 200 });
  await resizeTo('pictures/a.png');
  expect(await storedAt('pictures/a.png')).toMatchObject({ format: 'png', width: 600, height: 200 });
});

test('a file that is no picture is refused', async () => {
  await files.write('staged/a', Uint8Array.of(1, 2, 3));
  await expect(resizeTo('pictures/a.jpg')).rejects.toMatchObject({ reason: 'unreadablePicture' });
});

test('a full disk is reported, and leaves the original and no cut-off copy', async () => {
  await stage({});
  phone.diskFull = true;
  await expect(resizeTo('pictures/a.jpg')).rejects.toThrow('No space');
  expect([...phone.files.keys()]).toEqual(['documents/staged/a']);
});
