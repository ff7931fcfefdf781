import { ApiError, LIMITS, type Rejection } from '@termite/domain';
import { Refusal } from '../services/context';
import { t } from './index';

export function describeRejection({ cause, detail }: Rejection): string {
  return t(`input.${cause}`, { replace: detail });
}

/** What went wrong and what to do, in the inspector's terms. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return t(`refusal.${error.reason}`, { replace: LIMITS });
  if (!(error instanceof ApiError)) return t('problem.storage');
  return error.failure.kind === 'refused' ? error.message : t(`problem.${error.failure.kind}`);
}

/** Why a chosen file was not added. */
export function describePictureError(name: string, error: unknown): string {
  const unreadable = error instanceof Refusal && error.reason === 'unreadablePicture';
  const reason = unreadable && /\.hei[cf]$/i.test(name) ? t('photos.heic') : describeError(error);
  return t('photos.failure', { name, reason });
}
