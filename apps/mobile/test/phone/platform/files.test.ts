import { expect, jest, test } from '@jest/globals';
import { files, useFileUri } from '@shared/platform/files';
import { sharePdf } from '@shared/platform/sharePdf';
import { shareAsync } from 'expo-sharing';
import { phone } from '../native/phone';
import { cachedPicture } from '../native/pictures';

jest.mock('expo-sharing', () => ({ shareAsync: require('@jest/globals').jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

test('a picture is out of the cache by the time it has been taken in, even on a full disk', async () => {
  const { uri } = cachedPicture();
  phone.diskFull = true;
  await files.takeIn(uri, 'staged/a');
  expect([...phone.files.keys()]).toEqual(['documents/staged/a']);
});

test('files are still found after an update has moved the app’s folder', async () => {
  await files.write('reports/a.pdf', BYTES);
  phone.home = 'file:///containers/second';
  expect(await files.read('reports/a.pdf')).toEqual(BYTES);
  expect(useFileUri('reports/a.pdf')).toBe('file:///containers/second/documents/reports/a.pdf');
});

test('listing a folder that is not there, or removing a file twice, is harmless', async () => {
  expect(await files.namesIn('staged')).toEqual([]);
  await files.write('staged/a', BYTES);
  await files.write('staged/b', BYTES);
  await files.remove('staged/a');
  await files.remove('staged/a');
  expect(await files.namesIn('staged')).toEqual(['b']);
});

test('a report is shared under its readable name, as often as asked', async () => {
  await files.write('reports/a.pdf', BYTES);
  await sharePdf('reports/a.pdf', 'Oak-Lane.pdf');
  await sharePdf('reports/a.pdf', 'Oak-Lane.pdf');
  expect(phone.files.get('cache/Oak-Lane.pdf')).toEqual(BYTES);
  expect(shareAsync).toHaveBeenNthCalledWith(2, `${phone.home}/cache/Oak-Lane.pdf`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
