import * as fc from 'fast-check';

import { parseQuantityTable } from '../../../src/utils/quantityTable/index.js';
import { products, summarizeItem } from '../../support/bills.js';

const OPTIONS = { seed: 20270108, numRuns: 500 };
const UNIT_SPELLINGS = {
  m2: ['م2', 'م²', 'متر مربع', 'متر مسطح', 'm2', 'sqm'],
  linear_m: ['م.ط', 'متر طولي', 'م ط', 'LM'],
  piece: ['قطعة', 'حتة', 'pcs'],
  slab: ['لوح', 'ألواح', 'slabs'],
};
const SIZE_STYLES = [
  (length, width) => `${length}×${width}`,
  (length, width) => `مقاس ${length} * ${width} سم`,
  (length, width) => `${length} في ${width}`,
  (length, width) => `${length}/${width}`,
  (length, width) => `${length * 10}x${width * 10}mm`,
  (length, width) => `${(length / 100).toFixed(2)} × ${(width / 100).toFixed(2)} م`,
];
const THICKNESS_STYLES = [
  (thicknessMm) => `سمك ${thicknessMm / 10} سم`,
  (thicknessMm) => `تخانة ${thicknessMm / 10}`,
  (thicknessMm) => `${thicknessMm / 10}سم`,
  (thicknessMm) => `${thicknessMm} mm thick`,
];
const LABELS = {
  name: 'الخامة',
  amount: 'الكمية',
  size: 'المقاس',
  thickness: 'السمك',
  stray: 'ملاحظات',
};

const joinTexts = (parts, separator) => parts.map(([, text]) => text).join(separator);
const writeTable = (parts, delimiter) =>
  `${parts.map(([key]) => LABELS[key]).join(delimiter)}\n${joinTexts(parts, delimiter)}`;
const LAYOUTS = [
  (parts) => joinTexts(parts, ' '),
  (parts) => joinTexts(parts, '، '),
  (parts) => joinTexts(parts, '\t'),
  (parts) => `1- ${joinTexts(parts, ' - ')}`,
  (parts) => `[8/1, 10:33 ص] الموقع: ${joinTexts(parts, ' ')}`,
  (parts) => parts.map(([key, text]) => `${LABELS[key]}: ${text}`).join('\n'),
  (parts) => writeTable(parts, '\t'),
  (parts) => writeTable(parts, ';'),
];

// Below these minimums a size can be the room's, which rightly needs review.
const caseArbitrary = fc.record({
  product: fc.constantFrom(...products),
  unit: fc.constantFrom(...Object.keys(UNIT_SPELLINGS)),
  quarterCount: fc.integer({ min: 12, max: 8000 }),
  lengthCm: fc.integer({ min: 20, max: 200 }),
  widthCm: fc.integer({ min: 20, max: 70 }),
  variantIndex: fc.nat(59),
  writeSize: fc.constantFrom(undefined, ...SIZE_STYLES),
  writeThickness: fc.constantFrom(undefined, ...THICKNESS_STYLES),
  writeLayout: fc.constantFrom(...LAYOUTS),
  keys: fc.shuffledSubarray(['name', 'amount', 'size', 'thickness'], { minLength: 4 }),
  decimalSeparator: fc.constantFrom('.', ',', '٫', '،'),
  hasArabicDigits: fc.boolean(),
});

/** Returns a known line's summary and its text, after `changeParts` has edited its `[key, text]` parts. */
function writeCase(testCase, changeParts = (parts) => parts) {
  const { product, unit, quarterCount, lengthCm, widthCm, writeSize, writeThickness } = testCase;
  const pickVariant = (values) => values[testCase.variantIndex % values.length];
  const quantity = ['piece', 'slab'].includes(unit) ? quarterCount : quarterCount / 4;
  const thicknessMm = pickVariant(product.thicknessesMm);
  const texts = {
    name: pickVariant([product.nameAr, ...product.aliases]),
    amount: `${quantity} ${pickVariant(UNIT_SPELLINGS[unit])}`,
    size: writeSize?.(lengthCm, widthCm),
    thickness: writeThickness?.(thicknessMm),
  };
  const parts = testCase.keys.filter((key) => texts[key]).map((key) => [key, texts[key]]);
  const text = testCase
    .writeLayout(changeParts(parts))
    .replace(/(?<=\d)\.(?=\d)/g, testCase.decimalSeparator)
    .replace(/\d/g, (digit) => (testCase.hasArabicDigits ? '٠١٢٣٤٥٦٧٨٩'[digit] : digit));
  const line = {
    productId: product.id,
    quantity,
    unit,
    ...(writeSize && { lengthCm, widthCm }),
    ...(writeThickness && { thicknessMm }),
  };
  return { text, expectedItem: summarizeItem(line) };
}

const readItems = (text) => parseQuantityTable(text, products).items.map(summarizeItem);

test('a known line is ready and exact in every style', () => {
  fc.assert(
    fc.property(caseArbitrary, (testCase) => {
      const { text, expectedItem } = writeCase(testCase);
      expect({ text, items: readItems(text) }).toEqual({ text, items: [expectedItem] });
    }),
    OPTIONS,
  );
});

test('a line with a stray number is never ready', () => {
  const strayArbitrary = fc.record({
    value: fc.integer({ min: 2, max: 999 }),
    index: fc.nat(3),
    isOwnPart: fc.boolean(),
  });
  fc.assert(
    fc.property(caseArbitrary, strayArbitrary, (testCase, { value, index, isOwnPart }) => {
      const { text } = writeCase(testCase, (parts) =>
        parts.flatMap(([key, partText], partIndex) => {
          if (partIndex !== index % parts.length) return [[key, partText]];
          return isOwnPart
            ? [
                [key, partText],
                ['stray', value],
              ]
            : [[key, `${partText} ${value}`]];
        }),
      );
      expect({ text, items: readItems(text) }).toEqual({ text, items: [] });
    }),
    OPTIONS,
  );
});
