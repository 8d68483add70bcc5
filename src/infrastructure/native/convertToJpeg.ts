import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { throwWriteError } from './throwWriteError';

const JPEG_QUALITY = 0.75;

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .catch(throwWriteError);
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Loading applies the EXIF orientation. Only pixels are encoded, so the location is left behind. */
export async function convertToJpeg(
  uri: string,
  getScale: (width: number, height: number) => number,
): Promise<Uint8Array | null> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch(() => null);
  let scaled: ImageRef | undefined;
  try {
    if (original === null) return null;
    const scale = getScale(original.width, original.height);
    const width = Math.round(original.width * scale);
    const height = Math.round(original.height * scale);
    scaled = await context.resize({ width, height }).renderAsync();
    return await encodeJpeg(scaled);
  } finally {
    // A decoded photo takes about 50 MB, which garbage collection would free too late in a batch.
    scaled?.release();
    original?.release();
    context.release();
  }
}
