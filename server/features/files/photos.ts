import sharp from 'sharp';

import { Refusal } from '@/core/refusal';

// libvips could also open SVG, TIFF and more, which no camera makes.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 1280;

/**
 * Re-encodes an upload as an upright JPEG of screen size with no metadata, so without the place
 * where it was taken. The content decides the type, never the name.
 */
export async function cleanPhoto(bytes: Uint8Array): Promise<Buffer> {
  const notAPhoto = () => {
    throw new Refusal(415, 'notAPhoto', 'Send a whole JPEG, PNG or WebP photo');
  };
  // Reads only the header, so the size is known before any memory is spent on pixels.
  const { format, width, height } = await sharp(bytes.length > 0 ? bytes : notAPhoto(), {
    limitInputPixels: false,
  })
    .metadata()
    .catch(notAPhoto);
  if (!PHOTO_FORMATS.includes(format)) notAPhoto();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'tooLarge', `The photo has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(notAPhoto);
}
