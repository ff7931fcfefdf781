import { expect, test } from '@jest/globals';
import {
  pickedWhileAway,
  pickFromLibrary,
  requireCamera,
  shootWithSystemCamera,
} from '@shared/platform/picker';
import { launchImageLibraryAsync } from '../native/image-picker';
import { phone } from '../native/phone';
import { cachedPicture } from '../native/pictures';

test('the library opens without asking for access, and offers only as many places as are left', async () => {
  const [named, unnamed] = [cachedPicture({}, 'IMG_1.HEIC'), cachedPicture()];
  phone.toPick = [named, unnamed];
  expect(await pickFromLibrary(4)).toEqual([
    { uri: named.uri, name: 'IMG_1.HEIC' },
    { uri: unnamed.uri, name: unnamed.uri.split('/').at(-1) },
  ]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

test('one place left opens the single picker, since Android’s multiple one needs at least two', async () => {
  await pickFromLibrary(1);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: false }),
  );
});

test('cancelling gives no files', async () => {
  expect([await pickFromLibrary(3), await shootWithSystemCamera()]).toEqual([[], []]);
});

test('a camera that was denied works once it is allowed in the settings', async () => {
  phone.cameraAnswer = 'denied';
  await expect(requireCamera()).rejects.toMatchObject({ permission: 'camera' });
  phone.cameraPermission = 'granted';
  await expect(requireCamera()).resolves.toBeUndefined();
});

test('a pending result that is an error gives no files', async () => {
  phone.pendingPick = { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' };
  expect(await pickedWhileAway()).toEqual([]);
});
