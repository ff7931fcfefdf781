import { useEffect, useState } from 'react';
import type { FileStore } from '../services/context';
import { locate, openFolder, readBlob, writeBlob } from './opfs';

export const files: FileStore = {
  async takeIn(sourceUri, path) {
    await writeBlob(path, await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
  },
  read: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  write: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name).catch((error: Error) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  async namesIn(path) {
    const names: string[] = [];
    for await (const name of (await openFolder(path)).keys()) names.push(name);
    return names;
  },
};

export function useFileUri(path: string): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let shown = true;
    const made = readBlob(path).then(URL.createObjectURL, () => undefined);
    void made.then((url) => shown && setUri(url));
    return () => {
      shown = false;
      void made.then((url) => url && URL.revokeObjectURL(url));
    };
  }, [path]);
  return uri;
}
