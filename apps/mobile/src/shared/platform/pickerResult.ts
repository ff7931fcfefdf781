import type { ImagePickerResult } from 'expo-image-picker';
import type { PickedFile } from '../services/photos';

export function filesOf(result: ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? uri.replace(/.*\//, ''),
  }));
}
