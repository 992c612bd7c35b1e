import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { createTexture } from '../../../functions/src/media/previews/createTexture.js';
import { renderPreviews } from '../../../functions/src/media/previews/renderPreviews.js';

// In 8-bit levels. Both sides are lossy, and a granite's grain loses more.
const MAX_MEAN_DIFFERENCES = { marble: 2, granite: 4 };
// The references have no label.
const REGION_BELOW_LABEL = { left: 0, top: 84, width: 1200, height: 816 };

const readFile = (filePath) => readFileSync(path.join(__dirname, '../../..', filePath));
const readSlabPhoto = (productId) => readFile(`dev/sample-catalog/images/${productId}-slab.webp`);

async function compareWithReference(scene, productId, type) {
  const [{ renditions }] = await renderPreviews(readSlabPhoto(productId), type, [scene]);
  const { bytes } = renditions.find(({ rendition }) => rendition === 'zoom');
  const input = readFile(`tests/fixtures/roomPreviews/${scene}-${productId}.webp`);
  const [actual, expected] = await Promise.all(
    [bytes, input].map((imageBytes) =>
      sharp(imageBytes).extract(REGION_BELOW_LABEL).raw().toBuffer(),
    ),
  );
  expect(actual).toHaveLength(expected.length);
  return (
    actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0) / actual.length
  );
}

test.each([
  ['floor', 'bianco-carrara', 'marble'],
  ['kitchen', 'galala', 'marble'],
  ['stairs', 'nero-marquina', 'marble'],
  ['bathroom', 'red-aswan', 'granite'],
])('the %s scene of %s matches its reference', async (scene, productId, type) => {
  expect(await compareWithReference(scene, productId, type)).toBeLessThan(
    MAX_MEAN_DIFFERENCES[type],
  );
});

test('a granite rendered as a marble is outside the tolerance', async () => {
  expect(await compareWithReference('bathroom', 'red-aswan', 'marble')).toBeGreaterThan(
    2 * MAX_MEAN_DIFFERENCES.granite,
  );
});

test('the zoom rendition has the illustration label, and the thumbnail does not', async () => {
  const [{ renditions }] = await renderPreviews(readSlabPhoto('galala'), 'marble', ['floor']);
  const entries = renditions.map(async ({ rendition, bytes }) => {
    const levels = await sharp(bytes)
      .resize(1200, 900)
      .extract({ left: 1000, top: 30, width: 160, height: 44 })
      .greyscale()
      .raw()
      .toBuffer();
    const hasTextContrast = Math.max(...levels) - Math.min(...levels) > 128;
    return [rendition, hasTextContrast];
  });
  expect(Object.fromEntries(await Promise.all(entries))).toEqual({ zoom: true, thumbnail: false });
});

const createCanvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

test.each(['marble', 'granite'])(
  'a %s texture takes the center square of the photo',
  async (type) => {
    const photo = createCanvas(120, 100, 'red').extend({ left: 90, right: 90, background: 'blue' });
    const { meanColor } = await createTexture(await photo.png().toBuffer(), type);
    expect([...meanColor]).toEqual([1, 0, 0].map((value) => expect.closeTo(value, 1)));
  },
);

test('a black photo of one pixel gives a black granite texture', async () => {
  const photoBytes = await createCanvas(1, 1, 'black').png().toBuffer();
  expect([...(await createTexture(photoBytes, 'granite')).meanColor]).toEqual([0, 0, 0]);
});
