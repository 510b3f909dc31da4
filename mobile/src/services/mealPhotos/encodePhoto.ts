import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { MealPhoto } from './MealPhotos.ts';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.7;

/**
 * Resizes an image and encodes its pixels as a JPEG, which converts HEIC and drops EXIF data.
 * `cacheUri` is a copy that the caller deletes.
 */
export async function encodePhoto(uri: string): Promise<{ photo: MealPhoto; cacheUri: string }> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_EDGE_PX,
    maxHeight: MAX_EDGE_PX,
  });
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  if (!result.base64) throw new Error('Expected saveAsync to return base64 data');
  return { photo: { jpegBase64: result.base64 }, cacheUri: result.uri };
}
