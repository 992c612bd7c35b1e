import { LINK_IMAGE_SIZE } from '@marmar/domain/webPaths';

import { loadSharp } from '../media/loadSharp.js';

/** Encodes a link preview's photo. JPEG under 300 KB is what every WhatsApp client shows. */
export async function createLinkImage(imageBytes) {
  const sharp = await loadSharp();
  return sharp(imageBytes)
    .resize(LINK_IMAGE_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
}
