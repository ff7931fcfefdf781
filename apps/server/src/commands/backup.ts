import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../setupError';
import { DATABASE_FILE, snapshotDatabase } from '../storage/database';
import { FileStore } from '../storage/fileStore';

/** Makes `folder` a data folder holding everything that `dataDir` held when the call began. */
export async function backUp(dataDir: string, folder: string): Promise<void> {
  if (!existsSync(join(dataDir, DATABASE_FILE)))
    throw new SetupError(`There is no data in ${dataDir}. Set DATA_DIR to the backend's data folder.`);
  if (existsSync(folder) && !(statSync(folder).isDirectory() && readdirSync(folder).length === 0))
    throw new SetupError(`${folder} is already in use. Name a new or empty folder.`);

  const copy = new FileStore(folder);
  await copy.prepare();
  await copy.withDraft(async (draft) => {
    // Stored files never change or go, so copying them second includes all that the snapshot names.
    snapshotDatabase(dataDir, draft);
    await new FileStore(dataDir).copyTo(copy);
    // The database lands last, so an interrupted backup cannot pass for a whole one.
    await copy.keep(draft, join(folder, DATABASE_FILE));
  });
}
