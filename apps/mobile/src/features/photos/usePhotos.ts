import { useRecords } from '@shared/hooks/useRecords';
import { t } from '@shared/i18n';
import { describePictureError } from '@shared/i18n/describe';
import type { Context } from '@shared/services/context';
import type { Photo } from '@shared/services/findingRows';
import { remember } from '@shared/services/inspectors';
import { importPhotos, loadPhotos, type PickedFile } from '@shared/services/photos';
import { tell } from '@store/dialog';

export function usePhotos(findingId: string): Photo[] | undefined {
  return useRecords('photos', loadPhotos, findingId);
}

/** Adds what a system picker returns to a finding, and names any file that could not be added. */
export async function addFromPicker(
  ctx: Context,
  findingId: string,
  pick: () => Promise<PickedFile[]>,
): Promise<void> {
  // Android can kill the app while the picker is in front.
  await remember(ctx, 'pickerFindingId', findingId);
  const failures = await pick()
    .then((picked) => importPhotos(ctx, findingId, picked))
    .finally(() => remember(ctx, 'pickerFindingId', null).catch(() => undefined));
  if (failures.length === 0) return;
  const reasons = failures.map(({ name, error }) => describePictureError(name, error));
  void tell(t('photos.notAdded', { count: failures.length }), reasons.join('\n\n'));
}
