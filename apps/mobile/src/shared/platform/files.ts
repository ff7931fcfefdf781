import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/context';

/** iOS moves the app's folder on every update, so records hold relative paths and this resolves them. */
export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

/** The file at `path`, with its folder ready for writing. */
export function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  // The camera and the picker hand over copies in the cache. Moving one needs no free space.
  takeIn: async (sourceUri, path) => new File(sourceUri).move(placeFor(path)),
  read: (path) => fileAt(path).bytes(),
  write: async (path, bytes) => placeFor(path).write(bytes),
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async namesIn(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
};

/** An address from which an image view can load a stored file. */
export function useFileUri(path: string): string | undefined {
  return fileAt(path).uri;
}
