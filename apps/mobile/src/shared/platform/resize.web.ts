import { STORED_PHOTO } from '@termite/domain';
import { Refusal, type Rendition, type Resize } from '../services/context';
import { colors } from '../theme/colors';
import { shrunkTo } from '../utils/shrink';
import { readBlob, writeBlob } from './opfs';

async function saveRendition(original: ImageBitmap, { path, longEdge }: Rendition): Promise<void> {
  const { width, height } = shrunkTo(original, longEdge);
  const type = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = type === 'image/jpeg' ? colors.card : colors.clear;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(original, 0, 0, width, height);
  await writeBlob(path, await canvas.convertToBlob({ type, quality: STORED_PHOTO.jpegQuality }));
}

/** expo-image-manipulator's own web resize is a pixel loop that would freeze typing. */
export const resize: Resize = async (sourcePath, renditions) => {
  const original = await createImageBitmap(await readBlob(sourcePath)).catch(() =>
    Promise.reject(new Refusal('unreadablePicture')),
  );
  try {
    for (const rendition of renditions) await saveRendition(original, rendition);
    return shrunkTo(original, renditions[0].longEdge);
  } finally {
    original.close();
  }
};
