import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from './native/image-picker';
import { phone } from './native/phone';
import { cachedPicture } from './native/pictures';
import { expectStored, relaunch, see, startFinding, tap } from './support/app';

async function killBehindPicker(result: typeof phone.pendingPick) {
  const api = await startFinding();
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => undefined));
  await tap('Library');
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
  phone.pendingPick = result;
  await relaunch(api);
}

test('a photo picked after Android killed the app joins the finding it was meant for', async () => {
  await killBehindPicker({ assets: [cachedPicture()] });
  await see('Finding 1');
  await see('1 of 10');
  await expectStored('SELECT width FROM pictures', [{ width: 1600 }]);
});

test('when nothing comes back from the picker, the app opens and the untouched finding is gone', async () => {
  await killBehindPicker(null);
  await see('In progress');
  await expectStored('SELECT id FROM findings', []);
});
