import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../database/migrate';
import type { Device } from '../services/context';
import { createSerial } from '../utils/serial';
import { claimStorage } from './claimStorage';
import { files } from './files';
import { resize } from './resize';

export async function openDevice(onWaiting: () => void): Promise<Device> {
  await claimStorage(onWaiting);
  return {
    db: await openDatabase(await openDatabaseAsync('records.db')),
    files,
    resize,
    pictureWork: createSerial(),
    now: () => new Date(),
    timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    newId: () => randomUUID().toLowerCase(),
  };
}
