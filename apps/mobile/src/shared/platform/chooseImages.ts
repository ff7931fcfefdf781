import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../services/photos';
import { filesOf } from './pickerResult';

export async function chooseImages(most: number): Promise<PickedFile[]> {
  return filesOf(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    }),
  );
}
