import { randomUUID } from 'node:crypto';
import type { Size } from '@termite/domain';
import { File } from './file-system';
import { phone } from './phone';
import { decode, encode } from './pictures';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

class SharedObject {
  constructor() {
    phone.heldInMemory.add(this);
  }

  release() {
    phone.heldInMemory.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(private readonly size: Size) {
    super();
  }

  private get held() {
    if (!phone.heldInMemory.has(this)) throw new Error('This image was already released');
    return this.size;
  }

  get width() {
    return this.held.width;
  }

  get height() {
    return this.held.height;
  }

  /** As on Android, a full disk leaves a cut-off file and no error. */
  async saveAsync({
    format,
    compress,
    base64,
  }: {
    format: 'jpeg' | 'png';
    compress: number;
    base64?: boolean;
  }) {
    const bytes = encode({ format, ...this.held, quality: compress });
    const path = `cache/${randomUUID()}.${format}`;
    phone.files.set(path, phone.diskFull ? bytes.slice(0, 8) : bytes);
    return { uri: `${phone.home}/${path}`, base64: base64 ? Buffer.from(bytes).toString('base64') : null };
  }
}

class Context extends SharedObject {
  private wanted?: Size;

  constructor(private readonly source: string | ImageRef) {
    super();
  }

  resize(size: Size) {
    this.wanted = size;
    return this;
  }

  /** Both platforms turn a picture upright as they load it. */
  async renderAsync() {
    const { source } = this;
    const loaded = typeof source === 'string' ? decode(await new File(source).bytes()) : source;
    const { width, height } = loaded;
    const upright = 'sideways' in loaded ? { width: height, height: width } : { width, height };
    return new ImageRef(this.wanted ?? upright);
  }
}

export const ImageManipulator = { manipulate: (source: string | ImageRef) => new Context(source) };
