import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoPickResult } from './photoPicker';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG, which also drops its EXIF data. */
export async function shrinkPhoto(uri: string): Promise<PhotoPickResult> {
  const original = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => null);
  if (!original) return { outcome: 'notAnImage' };

  const scale = Math.min(1, MAX_EDGE_PX / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.max(1, Math.round(original.width * scale)) })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded bitmaps are native memory, which the garbage collector does not account for.
  original.release();
  resized.release();
  return { outcome: 'picked', uri: saved.uri };
}
