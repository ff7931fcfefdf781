import { jest } from '@jest/globals';
import { phone } from './phone';

const launch = async (_options: object) => ({ canceled: phone.toPick === null, assets: phone.toPick });

export const launchImageLibraryAsync = jest.fn(launch);
export const launchCameraAsync = jest.fn(launch);

export const getMediaLibraryPermissionsAsync = async () => ({ status: phone.libraryPermission });

/** Android gives the result once. */
export async function getPendingResultAsync() {
  const result = phone.pendingPick;
  phone.pendingPick = null;
  return result;
}
