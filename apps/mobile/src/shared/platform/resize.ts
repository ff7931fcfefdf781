import { STORED_PHOTO } from '@termite/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Refusal, type Rendition, type Resize } from '../services/context';
import { shrunkTo } from '../utils/shrink';
import { fileAt, placeFor } from './files';

async function saveRendition(original: ImageRef, { path, longEdge }: Rendition): Promise<void> {
  const context = ImageManipulator.manipulate(original).resize(shrunkTo(original, longEdge));
  const image = await context.renderAsync();
  try {
    const format = path.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG;
    // On a full disk Android's encoder leaves a cut-off file and reports nothing, so the bytes are written here instead.
    const { uri, base64 } = await image.saveAsync({
      format,
      compress: STORED_PHOTO.jpegQuality,
      base64: true,
    });
    new File(uri).delete();
    if (!base64) throw new Error('The picture was not encoded');
    placeFor(path).write(base64, { encoding: 'base64' });
  } finally {
    image.release();
    context.release();
  }
}

/** Sizes come from the decoded image, because the picker's can be 0 or swapped. */
export const resize: Resize = async (sourcePath, renditions) => {
  const context = ImageManipulator.manipulate(fileAt(sourcePath).uri);
  let original: ImageRef | undefined;
  try {
    original = await context.renderAsync().catch((): never => {
      throw new Refusal('unreadablePicture');
    });
    for (const rendition of renditions) await saveRendition(original, rendition);
    return shrunkTo(original, renditions[0].longEdge);
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector cannot see.
    original?.release();
    context.release();
  }
};
