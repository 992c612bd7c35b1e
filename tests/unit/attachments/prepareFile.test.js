import * as XLSX from '@e965/xlsx';
import { MAX_ATTACHMENT_BYTE_COUNT } from '@marmar/domain';
import sharp from 'sharp';

import { createPlanPdf } from '../../../dev/seed/createPlanPdf.js';
import { prepareFile } from '../../../functions/src/attachments/prepareFile.js';
import { createPng, createRotatedPhoto, readHalfColors } from '../../support/images.js';

const PLAN = createPlanPdf();

const padHeader = (header) => Buffer.concat([Buffer.from(header, 'latin1')], 512);

const createWorkbook = (bookType) =>
  XLSX.write(XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([[1]])), { type: 'buffer', bookType });

test.each([
  ['pdf', PLAN],
  ['dwg', padHeader('AC1032')],
  ...['xlsx', 'xls', 'ods'].map((bookType) => [bookType, createWorkbook(bookType)]),
])('keeps the bytes of a %s file, and takes its extension from them', async (extension, bytes) => {
  expect(await prepareFile('plan.html', bytes)).toMatchObject({
    fileName: `plan.${extension}`,
    bytes,
  });
});

test.each([
  ['a web page', 'attachment-type', Buffer.from('<html></html>')],
  ['an SVG image', 'attachment-type', Buffer.from('<?xml version="1.0"?><svg/>')],
  ['a program', 'attachment-type', padHeader('MZ')],
  [
    'a compound file without a workbook',
    'attachment-type',
    padHeader('\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1'),
  ],
  ['a truncated archive', 'attachment-type', createWorkbook('xlsx').subarray(0, 20)],
  ['an empty file', 'attachment-type', Buffer.alloc(0)],
  ['a corrupt JPEG', 'image-invalid', padHeader('\xFF\xD8\xFF\xE0')],
  ['an unconverted HEIC photo', 'image-heic-unsupported', padHeader('\0\0\0\x18ftypheic')],
  [
    'one byte too many',
    'attachment-too-large',
    Buffer.concat([PLAN], MAX_ATTACHMENT_BYTE_COUNT + 1),
  ],
])('refuses %s with %s', async (description, code, bytes) => {
  await expect(prepareFile('plan.pdf', bytes)).rejects.toMatchObject({ code });
});

test.each([
  ['مخطط الدور (2).PDF', 'مخطط الدور (2).pdf'],
  ['plan rev.2', 'plan rev.2.pdf'],
  ['../../a\\b:c\n.pdf', 'a b c.pdf'],
  ['plan\u202Efdp.exe', 'planfdp.pdf'],
  ['.pdf', 'file.pdf'],
  [`${'م'.repeat(79)}🏠 end.pdf`, `${'م'.repeat(79)}.pdf`],
])('stores the name %j as %j', async (fileName, expected) => {
  expect((await prepareFile(fileName, PLAN)).fileName).toBe(expected);
});

test('returns a rotated 12 MP photo upright, at full size and without metadata', async () => {
  const { fileName, bytes } = await prepareFile('IMG_1.HEIC', await createRotatedPhoto());
  const { width, height, exif, xmp, icc, orientation } = await sharp(bytes).metadata();
  expect({ fileName, width, height, exif, xmp, icc, orientation }).toEqual({
    fileName: 'IMG_1.jpg',
    width: 3000,
    height: 4000,
  });
  expect(await readHalfColors(bytes)).toEqual(['red', 'blue']);
});

test('reduces a larger scan to the photo edge limit', async () => {
  const { bytes } = await prepareFile('scan.png', await createPng({ width: 8192, height: 64 }));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 4096, height: 32 });
});
