import { tell } from '@store/dialog';
import { t } from '../i18n';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings(): Promise<void> {
  return tell(t('photos.browserSettingsTitle'), t('photos.browserSettings'));
}
