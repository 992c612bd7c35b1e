import { lineSchema, selectRequestFields } from '@marmar/domain';

import { createLineSheetSchema } from '../../../src/utils/lineForm/createLineSheetSchema.js';
import {
  createLineSheetValues,
  getPurposeChanges,
} from '../../../src/utils/lineForm/lineSheetValues.js';
import { PURPOSE_CHOICES } from '../../../src/utils/lineForm/purposePresets.js';

const buildProduct = (id, thicknessesMm) => ({
  id,
  nameAr: `خامة ${id}`,
  active: true,
  finish: 'polished',
  imageKeys: [],
  thicknessesMm,
});

const PRODUCT = buildProduct('a', [18, 20, 30]);
const THICK_PRODUCT = buildProduct('b', [30, 40]);
const schema = createLineSheetSchema(
  PRODUCT,
  new Map([PRODUCT, THICK_PRODUCT].map((product) => [product.id, product])),
);

const selectPurpose = (values, purpose, isNew = true) => ({
  ...values,
  ...getPurposeChanges(values, purpose, { products: [PRODUCT], isNew }),
});

/** The values after choosing `purpose` in a new form and typing the one empty number. */
function buildValues(purpose, { stairs, worktop, ...fields } = {}) {
  const values = selectPurpose(createLineSheetValues({}, [PRODUCT], true), purpose);
  return {
    ...values,
    quantity: '9',
    stairs: { ...values.stairs, stepCount: '٢٢', ...stairs },
    worktop: { ...values.worktop, runLengthsCm: ['320', '210', ''], ...worktop },
    ...fields,
  };
}

const listErrors = (values) =>
  schema.safeParse(values).error?.issues.map(({ path, message }) => [path.join('.'), message]);

test.each(['', ...PURPOSE_CHOICES])(
  'purpose "%s" gives valid lines that an edit leaves unchanged',
  (purpose) => {
    for (const line of schema.parse(buildValues(purpose)).lines) {
      expect(lineSchema.parse(line)).toEqual(selectRequestFields(line));
      expect(schema.parse(createLineSheetValues(line, [PRODUCT], false)).lines).toEqual([line]);
    }
  },
);

test('stairs give a tread line with the edge and a riser line without it', () => {
  const { lines } = schema.parse(buildValues('stairs', { edgeProfile: 'bevel', finish: 'honed' }));
  const steps = {
    productId: 'a',
    productName: 'خامة a',
    unit: 'piece',
    quantity: 22,
    lengthCm: 120,
    finish: 'honed',
  };
  expect(lines.map(selectRequestFields)).toEqual([
    { ...steps, purpose: 'tread', widthCm: 33, thicknessMm: 30, edgeProfile: 'bevel' },
    { ...steps, purpose: 'riser', widthCm: 15, thicknessMm: 20 },
  ]);
});

test('a purpose replaces the previous preset, and nothing that the user set', () => {
  expect(selectPurpose(buildValues('sill'), 'skirting')).toMatchObject({
    unit: 'linear_m',
    lengthCm: '',
    widthCm: '10',
    thicknessMm: '20',
  });
  const typedFields = { unit: 'slab', lengthCm: '75', thicknessMm: '' };
  expect(selectPurpose(buildValues('', typedFields), 'sill')).toMatchObject({
    ...typedFields,
    widthCm: '',
  });
});

test.each(['skirting', 'worktop'])('purpose %s changes no figure of a saved line', (purpose) => {
  const values = createLineSheetValues(
    { unit: 'm2', quantity: 20, thicknessMm: 18 },
    [PRODUCT],
    false,
  );
  expect(selectPurpose(values, purpose, false)).toEqual({ ...values, purpose });
});

test('an edit keeps the quantity of several samples', () => {
  const line = { purpose: 'sample', unit: 'piece', quantity: 3 };
  expect(schema.parse(createLineSheetValues(line, [PRODUCT], false)).lines).toMatchObject([line]);
});

test('a new line starts from a thickness that all its stones come in', () => {
  expect(createLineSheetValues({}, [PRODUCT, THICK_PRODUCT], true).thicknessMm).toBe('30');
  expect(createLineSheetValues({}, [PRODUCT, buildProduct('c', [40])], true).thicknessMm).toBe('');
});

test('a shape with fewer runs keeps the cut-outs of the removed run', () => {
  const { lines } = schema.parse(
    buildValues('vanity', { worktop: { cutouts: [{ type: 'sink', runIndex: 1 }] } }),
  );
  expect(lines[0]).toMatchObject({
    quantity: 2.24,
    worktop: { runLengthsCm: [320], cutouts: [{ type: 'sink', runIndex: 0 }] },
  });
});

test.each([
  ['stairs', 'stepCount', '2.5', 'step-count-range'],
  ['stairs', 'stepCount', '1001', 'step-count-range'],
  ['stairs', 'widthCm', '39', 'stair-width-range'],
  ['stairs', 'treadDepthCm', '330', 'tread-depth-range'],
  ['stairs', 'riserHeightCm', '16.5', 'dimension-not-integer'],
  ['stairs', 'riserThicknessMm', '40', 'thickness-unavailable'],
  ['worktop', 'depthCm', '600', 'worktop-depth-range'],
  ['worktop', 'splashHeightCm', '101', 'splash-height-range'],
])('%s.%s of %s has the error %s', (purpose, name, text, code) => {
  expect(listErrors(buildValues(purpose, { [purpose]: { [name]: text } }))).toEqual([
    [`${purpose}.${name}`, code],
  ]);
});

test('an alternative must come in the thickness of the risers too', () => {
  const fields = { alternativeProductIds: ['b'] };
  expect(schema.parse(buildValues('tread', fields)).lines[0].alternativeProductNames).toEqual([
    'خامة b',
  ]);
  expect(listErrors(buildValues('stairs', fields))).toEqual([
    ['alternativeProductIds', 'alternative-unavailable'],
  ]);
});
