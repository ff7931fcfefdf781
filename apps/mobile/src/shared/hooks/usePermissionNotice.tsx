import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { PermissionDenied, type Permission } from '../platform/picker';
import { openSystemSettings } from '../platform/systemSettings';

/** `guard` runs something that needs a permission. If that is denied, `notice` says so and leads to the settings. */
export function usePermissionNotice(): {
  notice: ReactNode;
  guard(action: () => Promise<unknown>): Promise<void>;
} {
  const { t } = useTranslation();
  const [denied, setDenied] = useState<Permission | null>(null);
  const guard = useCallback(async (action: () => Promise<unknown>) => {
    try {
      await action();
      setDenied(null);
    } catch (error) {
      if (!(error instanceof PermissionDenied)) throw error;
      setDenied(error.permission);
    }
  }, []);
  return {
    notice: denied && (
      <Notice
        tone="warning"
        text={t(`photos.denied.${denied}`)}
        action={t('photos.openSettings')}
        onPress={openSystemSettings}
      />
    ),
    guard,
  };
}
