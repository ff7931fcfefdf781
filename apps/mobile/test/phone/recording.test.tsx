import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { File } from './native/file-system';
import { impactAsync, notificationAsync } from './native/haptics';
import { launchCameraAsync, launchImageLibraryAsync } from './native/image-picker';
import { phone } from './native/phone';
import { cachedPicture } from './native/pictures';
import { expectStored, field, fill, relaunch, see, startFinding, tap } from './support/app';
import { gesture } from './support/touch';

const UPRIGHT = { width: 1200, height: 1600 };
const expectPictures = (...sizes: object[]) => expectStored('SELECT width, height FROM pictures', sizes);

test('a finding with a wording, a cost and quick shots reopens after a kill and an update', async () => {
  const api = await startFinding();
  api.conditions.offline = true;
  await tap('Mud tubes on foundation');
  await screen.findByDisplayValue('Mud tubes on foundation');
  await fill({ 'Estimated cost ($)': '450' });
  phone.shotsToRefuse = 1;
  await tap('Add photo');
  const shutter = await field('Take photo');
  for (let shot = 0; shot < 3; shot += 1) fireEvent.press(shutter);
  await tap('Done');
  await field('Title');
  await expectPictures(UPRIGHT, UPRIGHT, UPRIGHT);
  expect(impactAsync).toHaveBeenCalledTimes(3);

  phone.home = 'file:///containers/second';
  await relaunch(api);
  await screen.findByDisplayValue('Mud tubes on foundation');
  await see('3 of 10');
  await see('Total $450.00');
  await field(/^Photo 3/);
  const thumbnails = screen.UNSAFE_getAllByType(Image).map(({ props }) => new File(props.source));
  expect(thumbnails.filter(({ exists }) => exists).length).toBeGreaterThanOrEqual(3);

  notificationAsync.mockClear();
  await tap('Save');
  await field('Subterranean, 1 finding');
  await field('Drywood, 0 findings');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a shot tapped while the camera is still starting is taken once it has started', async () => {
  await startFinding();
  phone.camera = 'starting';
  await tap('Add photo');
  await tap('Take photo');
  await see('1 of 10');
  phone.camera = 'works';
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await expectPictures(UPRIGHT);
});

test('the flashlight, the zoom buttons and a pinch reach the camera', async () => {
  await startFinding();
  await tap('Add photo');
  await tap('Flashlight');
  await tap('Zoom in');
  expect(screen.getByTestId('camera').props).toMatchObject({ enableTorch: true, zoom: 0.15 });
  await gesture(screen.getByTestId('camera'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);
  await waitFor(() => expect(screen.getByTestId('camera').props.zoom).toBe(0.35));
});

test('a denied camera leads to the settings, opens no other camera and still lets the finding be saved', async () => {
  await startFinding();
  phone.cameraAnswer = 'denied';
  await tap('Add photo');
  await see(/^Camera access is off/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await fill({ Title: 'Pellets' });
  await tap('Save');
  await field('Subterranean, 1 finding');
});

test('a camera that cannot start gives way to the system’s', async () => {
  await startFinding();
  phone.camera = 'cannotStart';
  phone.toPick = [cachedPicture({ sideways: true })];
  await tap('Add photo');
  await see(/^The camera could not start/);
  await expectPictures(UPRIGHT);
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('a denied library says so and opens no picker', async () => {
  await startFinding();
  phone.libraryPermission = 'denied';
  await tap('Library');
  await see(/^Photo library access is off/);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
