import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@termite/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { expectRefusal, startWorld } from './support/world';

const photo = await makePhoto(1, 800, 600);
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

test.each(['jpeg', 'png', 'webp'] as const)(
  'a %s is kept byte for byte, but not if cut short',
  async (format) => {
    const { sam } = await startWorld();
    const [id, bytes] = [randomUUID(), await sharp(photo).toFormat(format).toBuffer()];
    for (const length of [40, bytes.length / 2, bytes.length - 200])
      expectRefusal(await sam.upload(id, bytes.subarray(0, length)), 'unreadable_image', /cut short/);
    expectRefusal(await sam.picture(id), 'not_found');

    const { body } = await sam.upload(id, bytes);
    expect(body).toEqual({ id, remoteUrl: `/files/${id}` });
    const stored = await sam.call('GET', body.remoteUrl);
    expect(stored.bytes.equals(bytes)).toBe(true);
    expect(stored.headers.get('content-type')).toBe(`image/${format}`);
  },
);

test('other formats are refused by their content, and HEIC by name', async () => {
  const { sam, backend } = await startWorld();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [svg, await sharp(photo).gif().toBuffer(), Buffer.alloc(0)])
    expectRefusal(await sam.upload(randomUUID(), bytes), 'unreadable_image', /JPEG, PNG or WebP/);
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  expectRefusal(await sam.upload(randomUUID(), heic), 'unreadable_image', /HEIC/);
  expect(readdirSync(join(backend.dataDir, 'drafts'))).toEqual([]);
});

test('the same picture again is harmless, and of two pictures racing for an id only one is kept', async () => {
  const { sam } = await startWorld();
  const [id, rivals] = [randomUUID(), [photo, await makePhoto(2, 800, 600)]];
  const statuses = (await Promise.all(rivals.map((bytes) => sam.upload(id, bytes)))).map(
    ({ status }) => status,
  );
  expect([...statuses].sort()).toEqual([200, 409]);
  const winner = rivals[statuses.indexOf(200)]!;
  expect((await sam.picture(id)).bytes.equals(winner)).toBe(true);
  expect((await sam.upload(id, winner)).status).toBe(200);
});

test('15 MB is taken and one byte more is not, whether or not the size is announced', async () => {
  const { sam, backend } = await startWorld();
  const padded = (length: number) => Buffer.concat([photo], length);
  expect((await sam.upload(randomUUID(), padded(LIMITS.uploadBytes))).status).toBe(200);
  expectRefusal(await sam.upload(randomUUID(), padded(LIMITS.uploadBytes + 1)), 'too_large', /15 MB/);

  const streamed = await fetch(`${backend.url}/photos?id=${randomUUID()}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${sam.token}`, 'content-type': 'application/octet-stream' },
    body: new Blob([padded(2 * LIMITS.uploadBytes)]).stream(),
    duplex: 'half',
  } as RequestInit);
  expect(await streamed.json()).toMatchObject({ error: { code: 'too_large' } });
});

test('50 megapixels are taken and one row more is not', async () => {
  const { sam } = await startWorld();
  expect((await sam.upload(randomUUID(), await blank(10_000, 5_000))).status).toBe(200);
  expectRefusal(await sam.upload(randomUUID(), await blank(10_000, 5_001)), 'too_large', /50 megapixels/);
});

test('an upload that cannot be written is a server error that leaves the id free', async () => {
  const { sam, backend } = await startWorld();
  const [id, drafts] = [randomUUID(), join(backend.dataDir, 'drafts')];
  rmSync(drafts, { recursive: true });
  expectRefusal(await sam.upload(id, await makePhoto(3)), 'internal');
  mkdirSync(drafts);
  expect((await sam.upload(id, photo)).status).toBe(200);
});
