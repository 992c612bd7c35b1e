import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT, RENDITION_EDGES } from '@marmar/domain';
import sharp from 'sharp';

import { uploadImage } from '../../../functions/src/media/uploadImage.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { createPng, createRotatedPhoto, readHalfColors } from '../../support/images.js';

const backend = createIsolatedBackend();
let staff;

const uploadBytes = async (bytes) =>
  (await backend.callHandler(uploadImage, staff, { base64: bytes.toString('base64') })).imageKey;
const readRendition = async (imageKey, rendition) =>
  (await backend.readDocument(`images/${imageKey}/renditions/${rendition}`)).bytes;
const countImages = async () =>
  (await backend.firestore.collection('images').listDocuments()).length;

beforeAll(async () => {
  staff = await backend.createUser({ role: 'staff' });
});
afterAll(() => backend.close());

test('stores a rotated 12 MP photo with GPS tags upright, resized and without metadata', async () => {
  const photo = await createRotatedPhoto();
  expect(await sharp(photo).metadata()).toMatchObject({
    width: 4000,
    height: 3000,
    orientation: 6,
    exif: expect.anything(),
  });
  const imageKey = await uploadBytes(photo);
  for (const [rendition, edge] of Object.entries(RENDITION_EDGES)) {
    const bytes = await readRendition(imageKey, rendition);
    const { format, width, height, exif, xmp, icc, orientation } = await sharp(bytes).metadata();
    expect({ format, width, height, exif, xmp, icc, orientation }).toEqual({
      format: 'webp',
      width: edge * 0.75,
      height: edge,
    });
    expect(await readHalfColors(bytes)).toEqual(['red', 'blue']);
  }
});

test('fits incompressible noise in a 100 KB thumbnail, and in a document at the full zoom size', async () => {
  const edge = RENDITION_EDGES.zoom;
  const noise = await sharp(randomBytes(edge * edge * 3), {
    raw: { width: edge, height: edge, channels: 3 },
  })
    .jpeg({ quality: 95 })
    .toBuffer();
  const imageKey = await uploadBytes(noise);
  expect((await readRendition(imageKey, 'thumbnail')).length).toBeLessThanOrEqual(100_000);
  const bytes = await readRendition(imageKey, 'zoom');
  expect(bytes.length).toBeLessThanOrEqual(1_000_000);
  expect((await sharp(bytes).metadata()).width).toBe(edge);
});

test.each([
  ['CMYK', (image) => image.toColorspace('cmyk').jpeg()],
  ['16-bit', (image) => image.toColorspace('rgb16').png()],
  ['translucent', (image) => image.ensureAlpha(0.8).webp()],
])('keeps the colors of a %s file and does not enlarge it', async (_, convertImage) => {
  const file = await convertImage(
    sharp(await createRotatedPhoto())
      .autoOrient()
      .resize(30),
  ).toBuffer();
  const bytes = await readRendition(await uploadBytes(file), 'zoom');
  expect(await readHalfColors(bytes)).toEqual(['red', 'blue']);
  expect((await sharp(bytes).metadata()).width).toBe(30);
});

test('gives equal content one key and different content another', async () => {
  const png = await createPng();
  const imageKey = await uploadBytes(png);
  expect(await uploadBytes(png)).toBe(imageKey);
  expect(await uploadBytes(await createPng({ width: 65 }))).not.toBe(imageKey);
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['a text file', () => Buffer.from('name,price')],
  [
    'an SVG file',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated JPEG', async () => (await createRotatedPhoto()).subarray(0, 20_000)],
])('refuses %s and stores nothing', async (_, createFile) => {
  const imageCount = await countImages();
  await expect(uploadBytes(await createFile())).rejects.toMatchObject({
    details: { code: 'image-invalid' },
  });
  expect(await countImages()).toBe(imageCount);
});

const CAPPED_UPLOAD_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { connectToEmulators } from './dev/seed/connectToEmulators.js';
  import { uploadImage } from './functions/src/media/uploadImage.js';
  const [projectId, uid] = process.argv.slice(1);
  const dependencies = connectToEmulators(projectId);
  const data = { base64: (await buffer(process.stdin)).toString('base64') };
  await uploadImage({ auth: { uid, token: { role: 'staff' } }, data }, dependencies)
    .catch((error) => process.stdout.write(error.details.code));
  await dependencies.close();`;

test.each([
  ['image-byte-limit', () => Buffer.alloc(MAX_IMAGE_BYTE_COUNT + 1)],
  [
    // Only the header is sent, so any attempt to decode the pixels would give image-invalid.
    'image-pixel-limit',
    async () =>
      (await createPng({ width: 10_000, height: MAX_IMAGE_PIXEL_COUNT / 10_000 + 1 })).subarray(
        0,
        1000,
      ),
  ],
])('refuses with %s under a 64 MB heap', async (expectedCode, createFile) => {
  const output = execFileSync(
    process.execPath,
    [
      '--max-old-space-size=64',
      '--input-type=module',
      '--eval',
      CAPPED_UPLOAD_SCRIPT,
      backend.projectId,
      staff.uid,
    ],
    { cwd: path.join(__dirname, '../../..'), input: await createFile(), encoding: 'utf8' },
  );
  expect(output).toBe(expectedCode);
});
