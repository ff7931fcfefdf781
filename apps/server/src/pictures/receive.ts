import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { LIMITS } from '@termite/domain';
import { Refusal } from '../refusal';

const HEAD_BYTES = 16;

export interface Received {
  digest: string;
  /** The first bytes, which tell the format. */
  head: Buffer;
}

export function checkUploadSize(bytes: number): void {
  if (bytes > LIMITS.uploadBytes)
    throw new Refusal(
      'too_large',
      `The picture is over ${LIMITS.uploadBytes / 2 ** 20} MB. Use a smaller one.`,
    );
}

/** Streams an upload to disk, so that memory does not grow with the number of phones sending. */
export async function receive(body: Readable, path: string): Promise<Received> {
  const hash = createHash('sha256');
  let [head, bytes] = [Buffer.alloc(0), 0];
  const file = await open(path, 'wx');
  try {
    // Destroying the request would drop the connection before the phone hears why.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (bytes < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES - bytes)]);
      bytes += chunk.length;
      checkUploadSize(bytes);
      hash.update(chunk);
      await file.appendFile(chunk);
    }
  } finally {
    body.resume();
    await file.close();
  }
  return { digest: hash.digest('hex'), head };
}
