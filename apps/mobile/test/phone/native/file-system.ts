// As strict as the Swift: no folder is made unasked, nothing is overwritten unasked, and deleting nothing throws.
import { posix } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { phone } from './phone';

class Entry {
  protected readonly path: string;

  constructor(base: string | Entry, ...names: string[]) {
    const uri = typeof base === 'string' ? base : base.uri;
    if (!uri.startsWith(`${phone.home}/`)) throw new Error(`Missing permission for ${uri}`);
    this.path = posix.join(uri.slice(phone.home.length + 1), ...names);
  }

  get uri() {
    return `${phone.home}/${this.path}`;
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }
}

export class Directory extends Entry {
  get exists() {
    return phone.folders.has(this.path);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    phone.folders.add(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    const paths = [...phone.files.keys()].filter((path) => posix.dirname(path) === this.path);
    return paths.map((path) => new File(this, posix.basename(path)));
  }
}

export class File extends Entry {
  get exists() {
    return phone.files.has(this.path);
  }

  private content() {
    const bytes = phone.files.get(this.path);
    if (!bytes) throw new Error(`${this.path} does not exist`);
    return bytes;
  }

  private place(bytes: Uint8Array, overwrite: boolean) {
    if (!this.parentDirectory.exists) throw new Error(`The folder of ${this.path} does not exist`);
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    phone.files.set(this.path, bytes);
  }

  async bytes() {
    return this.content();
  }

  write(content: string | Uint8Array, { encoding = 'utf8' }: { encoding?: BufferEncoding } = {}) {
    if (phone.diskFull) throw new Error('No space left on device');
    this.place(Uint8Array.from(typeof content === 'string' ? Buffer.from(content, encoding) : content), true);
  }

  delete() {
    this.content();
    phone.files.delete(this.path);
  }

  async copy(to: File, { overwrite = false } = {}) {
    await nextTurn();
    if (phone.diskFull) throw new Error('No space left on device');
    to.place(this.content(), overwrite);
  }

  async move(to: File, { overwrite = false } = {}) {
    await nextTurn();
    to.place(this.content(), overwrite);
    this.delete();
  }
}

export const Paths = {
  get document() {
    return new Directory(`${phone.home}/documents`);
  },
  get cache() {
    return new Directory(`${phone.home}/cache`);
  },
};
