import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { clientOf, CUSTOMER } from './support/client';
import { runCommand } from './support/command';
import { startBuiltWorld, tempFolder } from './support/world';

test('a backup made while uploads go on restores the sessions, pictures, reports and what was mailed', async () => {
  const { backend, sam } = await startBuiltWorld();
  const [folder, bytes] = [join(tempFolder(), 'monday'), await makePhoto(1, 400, 300)];
  const [id, photoId] = [await sam.create(), randomUUID()];
  await sam.upload(photoId, bytes);
  const submitted = await sam.submit(id);

  let backingUp = true;
  const backup = runCommand(['backup', folder], { DATA_DIR: backend.dataDir }).finally(
    () => (backingUp = false),
  );
  while (backingUp) expect((await sam.upload(randomUUID(), bytes)).status).toBe(200);
  expect((await backup).exitCode).toBe(0);

  const restored = await startBuiltWorld({ dataDir: folder });
  const samAgain = clientOf(restored.backend.url, sam.token);
  expect(restored.database((sqlite) => sqlite.pragma('integrity_check', { simple: true }))).toBe('ok');
  expect((await samAgain.picture(photoId)).bytes.equals(bytes)).toBe(true);
  expect((await samAgain.report(id)).bytes.equals((await sam.report(id)).bytes)).toBe(true);
  expect((await samAgain.submit(id)).body).toEqual(submitted.body);
  expect(restored.mailTo(CUSTOMER)).toEqual([]);
});

test('a backup overwrites nothing, and does not pass off a missing data folder as copied', async () => {
  const { backend } = await startBuiltWorld();
  const folder = tempFolder();
  writeFileSync(join(folder, 'notes.txt'), 'mine');
  expect(await runCommand(['backup', folder], { DATA_DIR: backend.dataDir })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('new or empty folder'),
  });
  expect(readdirSync(folder)).toEqual(['notes.txt']);

  expect(await runCommand(['backup', join(folder, 'new')], { DATA_DIR: join(folder, 'typo') })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('There is no data in'),
  });
  expect(existsSync(join(folder, 'new'))).toBe(false);
});
