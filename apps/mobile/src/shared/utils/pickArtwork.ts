import { tell } from '@store/dialog';
import { t } from '../i18n';
import { describePictureError } from '../i18n/describe';
import { pickFromLibrary } from '../platform/picker';

/** Lets the inspector choose one picture and hands it to `store`. If that fails, says why and names the file. */
export async function pickArtwork(store: (uri: string) => Promise<void>): Promise<void> {
  const [file] = await pickFromLibrary(1);
  if (!file) return;
  await store(file.uri).catch((error: unknown) =>
    tell(t('photos.notAdded', { count: 1 }), describePictureError(file.name, error)),
  );
}
