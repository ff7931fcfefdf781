import { randomUUID } from 'node:crypto';
import { File, Paths } from './file-system';
import type { Asset } from './phone';

/** A picture's file holds this description in place of pixels. */
export interface Picture {
  format: 'jpeg' | 'png' | 'heic';
  width: number;
  height: number;
  /** Stored on its side, with an orientation tag. */
  sideways?: boolean;
  quality?: number;
}

const ENDS = { jpeg: [0xff, 0xd8, 0xff, 0xd9], png: [0x89, 0x50, 0x60, 0x82], heic: [0, 0, 0, 0] };

export function encode(picture: Picture) {
  const ends = ENDS[picture.format];
  return Uint8Array.from([...ends.slice(0, 2), ...Buffer.from(JSON.stringify(picture)), ...ends.slice(2)]);
}

export const decode = (bytes: Uint8Array): Picture => JSON.parse(String(Buffer.from(bytes.slice(2, -2))));

/** A copy in the cache, as the camera and the picker leave it. The picker may not know its size. */
export function cachedPicture(changes: Partial<Picture> = {}, fileName: string | null = null): Asset {
  const picture: Picture = { format: 'jpeg', width: 4032, height: 3024, ...changes };
  const file = new File(Paths.cache, `${randomUUID()}.${picture.format}`);
  file.write(encode(picture));
  return { uri: file.uri, fileName, width: 0, height: 0 };
}
