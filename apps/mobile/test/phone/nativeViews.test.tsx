import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { isWorkletFunction } from 'react-native-worklets';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { phone } from './native/phone';
import { cachedPicture } from './native/pictures';
import { see, signIn, startFinding, tap } from './support/app';
import { layOut } from './support/touch';

test('a swipe, which arrives on the UI thread, turns to the next photo', async () => {
  await startFinding();
  phone.toPick = [cachedPicture(), cachedPicture()];
  await tap('Library');
  await see('2 of 10');
  await tap(/^Photo 1/);
  await see('Photo 1 of 2');
  const { onSwipe } = await waitFor(() => {
    layOut();
    return screen.UNSAFE_getByType(ResumableZoom).props;
  });
  expect(isWorkletFunction(onSwipe)).toBe(true);
  onSwipe('left');
  await see('Photo 2 of 2');
});

test('a dialog is no Modal, which iOS would drop while a sheet or the picker is closing', async () => {
  await signIn();
  await tap('Settings');
  await tap('Sign out');
  await see('Sign out?');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
