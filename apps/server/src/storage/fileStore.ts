import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const [PICTURES, REPORTS, DRAFTS] = ['pictures', 'reports', 'drafts'];

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** The pictures and PDFs of one data folder. A file is either whole or absent. */
export class FileStore {
  constructor(private readonly root: string) {}

  /** Creates the folders, and clears what a killed server left half written. */
  async prepare(): Promise<void> {
    await rm(join(this.root, DRAFTS), { recursive: true, force: true, maxRetries: 3 });
    for (const folder of [PICTURES, REPORTS, DRAFTS])
      await mkdir(join(this.root, folder), { recursive: true, mode: 0o700 });
  }

  picturePath(id: string): string {
    return join(this.root, PICTURES, id);
  }

  hasPicture(id: string): boolean {
    return existsSync(this.picturePath(id));
  }

  reportPath(inspectionId: string): string {
    return join(this.root, REPORTS, `${inspectionId}.pdf`);
  }

  /** Lends a path to write to. Whatever is there afterwards and was not kept is removed. */
  async withDraft<T>(use: (draft: string) => Promise<T>): Promise<T> {
    const draft = join(this.root, DRAFTS, randomUUID());
    return use(draft).finally(() => rm(draft, { force: true }));
  }

  /** Moves a finished draft into place in one step that survives a power cut. */
  async keep(draft: string, path: string): Promise<void> {
    await flush(draft);
    await rename(draft, path);
    await flush(dirname(path));
  }

  async copyTo(other: FileStore): Promise<void> {
    for (const folder of [PICTURES, REPORTS]) {
      for (const name of await readdir(join(this.root, folder))) {
        await other.withDraft(async (draft) => {
          await copyFile(join(this.root, folder, name), draft);
          await other.keep(draft, join(other.root, folder, name));
        });
      }
    }
  }
}
