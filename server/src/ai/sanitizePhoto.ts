import sharp from 'sharp';
import { ApiError } from '../http/ApiError.ts';

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_SIDE_PIXELS = 1536;

// Uploads are untrusted, so every decoder except JPEG's is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// The operation cache would keep photos in memory after their requests.
sharp.cache(false);

/** Encodes the pixels of `jpeg` again, upright and without EXIF, GPS, XMP or other metadata. */
export async function sanitizePhoto(jpeg: Buffer): Promise<Buffer> {
  try {
    return await sharp(jpeg, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch (cause) {
    throw new ApiError(400, 'invalid_photo', 'We couldn’t read this photo. Try another one.', {
      cause,
    });
  }
}
