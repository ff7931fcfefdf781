import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { STORED_PHOTO, type Size } from '@termite/domain';
import sharp from 'sharp';
import { Refusal, type FileStore, type Resize } from '../../src/shared/services/context';

/** The app's documents as a folder on this machine. A source URI is a plain path, and is left in place. */
export function filesIn(root: string): FileStore {
  const write = async (path: string, bytes: Uint8Array) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), bytes);
  };
  return {
    write,
    takeIn: async (source, path) => write(path, readFileSync(source)),
    read: async (path) => readFileSync(join(root, path)),
    remove: async (path) => rmSync(join(root, path), { force: true }),
    namesIn: async (folder) => (existsSync(join(root, folder)) ? readdirSync(join(root, folder)) : []),
  };
}

export function resizeIn(files: FileStore): Resize {
  return async (sourcePath, renditions) => {
    const source = await files.read(sourcePath);
    const sizes: Size[] = [];
    for (const { path, longEdge } of renditions) {
      const render = async () => {
        const fitted = sharp(source)
          .rotate()
          .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
        const encoded = path.endsWith('.png')
          ? fitted.png()
          : fitted.jpeg({ quality: STORED_PHOTO.jpegQuality * 100 });
        return encoded.toBuffer({ resolveWithObject: true });
      };
      const { data, info } = await render().catch(() => Promise.reject(new Refusal('unreadablePicture')));
      await files.write(path, data);
      sizes.push({ width: info.width, height: info.height });
    }
    return sizes[0] as Size;
  };
}
