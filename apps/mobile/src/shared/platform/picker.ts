import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile } from '../services/photos';
import { chooseImages } from './chooseImages';
import { filesOf } from './pickerResult';

export type Permission = 'camera' | 'library';

export class PermissionDenied extends Error {
  readonly permission: Permission;

  constructor(permission: Permission) {
    super(`No permission for the ${permission}`);
    this.permission = permission;
  }
}

/** Asked through expo-camera, because the picker answers "granted" in a browser whatever the truth is. */
export async function requireCamera(): Promise<void> {
  const granted =
    (await Camera.getCameraPermissionsAsync()).granted ||
    (await Camera.requestCameraPermissionsAsync()).granted;
  if (!granted) throw new PermissionDenied('camera');
}

/** The system's picker hands over only what is chosen, so access to the whole library is never requested. */
export async function pickFromLibrary(most: number): Promise<PickedFile[]> {
  if ((await ImagePicker.getMediaLibraryPermissionsAsync()).status === 'denied')
    throw new PermissionDenied('library');
  return chooseImages(most);
}

export async function shootWithSystemCamera(): Promise<PickedFile[]> {
  return filesOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** What was picked while Android had killed the app behind the picker. Usually nothing. */
export async function pickedWhileAway(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? filesOf(result) : [];
}
