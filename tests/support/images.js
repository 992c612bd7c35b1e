/** Generated image files. */
import { randomInt } from 'node:crypto';

import sharp from 'sharp';

const createCanvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

/** A PNG of a random color, so that each one has its own content hash. */
export function createPng({ width = 64, height = 48 } = {}) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return createCanvas(width, height, background).png().toBuffer();
}

/** A 12 MP JPEG with GPS tags, stored sideways. Upright it is portrait, red above blue. */
export function createRotatedPhoto() {
  return createCanvas(2000, 3000, 'red')
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns the dominant channel of the top and the bottom half, as 'red' or 'blue'. */
export async function readHalfColors(imageBytes) {
  const pixels = await sharp(imageBytes)
    .resize(1, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3].map((offset) => (pixels[offset] > pixels[offset + 2] ? 'red' : 'blue'));
}
