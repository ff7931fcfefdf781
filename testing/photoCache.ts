import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { makePhoto } from './pictures';

/** Named after the first photo's bytes, so a change to how photos are drawn starts a new cache. */
async function openCache() {
  const version = createHash('sha256')
    .update(await makePhoto(0, 160, 120))
    .digest('hex')
    .slice(0, 12);
  const folder = join(tmpdir(), `termite-report-photos-${version}`);
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Paths of `count` different photos of the stored size. They are shared between runs, so only read them. */
export async function photoFiles(count: number): Promise<string[]> {
  const folder = await openCache();
  const seeds = Array.from({ length: count }, (_, index) => index + 1);
  return pLimit(availableParallelism()).map(seeds, async (seed) => {
    const path = join(folder, `${seed}.jpg`);
    if (!existsSync(path)) {
      // Another process may be making the same photo, and must never see half of it.
      const draft = `${path}.${randomUUID()}`;
      await writeFile(draft, await makePhoto(seed));
      await rename(draft, path);
    }
    return path;
  });
}
