/** Converts one cell to a product field's value. An invalid cell throws a DomainError. */
import {
  DomainError,
  listPriceSchema,
  normalizeNumberText,
  productFieldSchemas,
} from '@marmar/domain';

import { strings } from '../../i18n';
import { getNameKey } from '../search/tokenize';
import { FIELD_LABELS } from './formatFieldCell';
import { parseDimensionCm, parseThicknesses } from './lengths';
import { VALUE_ALIASES } from './vocabulary';

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const THREE_DECIMALS_PATTERN = /^\D*\d{1,3}[.,]\d{3}(?![\d.,]|E[+-]?\d)/i;

/** A dash is how price lists mark a missing value. */
export const isBlankCell = (cell) => /^[-–—]*$/.test(cell);

function createCodeParser(labels, aliases, errorCode = 'sheet-value-unknown') {
  const codesByKey = new Map(
    Object.entries(labels).flatMap(([code, label]) =>
      [code, label, ...(aliases[code]?.split('|') ?? [])].map((text) => [getNameKey(text), code]),
    ),
  );
  return function parseCode(cell) {
    const code = codesByKey.get(getNameKey(cell));
    if (code) return code;
    throw new DomainError(errorCode, `value "${cell}" is unknown`, {
      labels: Object.values(labels),
    });
  };
}

const parseOrigin = createCodeParser(
  FIELD_LABELS.origin,
  VALUE_ALIASES.origin,
  'sheet-origin-unknown',
);
const parseBooleanCode = createCodeParser(
  { true: strings.catalogSheet.yes, false: strings.catalogSheet.no },
  VALUE_ALIASES.boolean,
);
const parseBoolean = (cell) => parseBooleanCode(cell) === 'true';
const parseDimension = (cell, { unitMm }) => parseDimensionCm(cell, unitMm);

function parseCategoryId(cell, { catalog }) {
  if (catalog.categoriesById.has(cell)) return cell;
  const categories = catalog.findCategories(cell);
  if (categories.length === 1) return categories[0].id;
  throw new DomainError(
    categories.length === 0 ? 'sheet-category-unknown' : 'sheet-category-ambiguous',
    `category name "${cell}" matches ${categories.length} categories`,
  );
}

const FIELD_PARSERS = {
  nameAr: String,
  aliases: String,
  description: String,
  categoryId: parseCategoryId,
  type: createCodeParser(FIELD_LABELS.type, VALUE_ALIASES.type),
  colorFamily: createCodeParser(FIELD_LABELS.colorFamily, VALUE_ALIASES.colorFamily),
  finish: createCodeParser(FIELD_LABELS.finish, VALUE_ALIASES.finish),
  origin: parseOrigin,
  thicknessesMm: (cell, { unitMm }) => parseThicknesses(cell, unitMm),
  slabLengthCm: parseDimension,
  slabWidthCm: parseDimension,
  densityKgM3: (cell, { number }) => selectNumber(cell, number),
  inStock: parseBoolean,
  active: parseBoolean,
};

/** No price or density has 3 decimals, so "1.250" is accepted only as a grouped 1250. */
function selectNumber(cell, number) {
  const isAmbiguous = THREE_DECIMALS_PATTERN.test(normalizeNumberText(String(cell)));
  if (number !== null && !(isAmbiguous && number < 1000)) return number;
  throw new DomainError(
    isAmbiguous ? 'number-ambiguous' : 'number-invalid',
    `cell "${cell}" is not an unambiguous number`,
  );
}

function validateValue(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new DomainError(result.error.issues[0].message, `value "${value}" is invalid`);
}

function assertNoFormulaError(cell) {
  if (!FORMULA_ERROR_PATTERN.test(cell)) return;
  throw new DomainError('sheet-formula-error', `cell holds the formula error ${cell}`);
}

/** `context` is `{ catalog, unitMm, number }`. A blank cell gives the field's empty value. */
export function parseFieldCell(field, cell, context) {
  assertNoFormulaError(cell);
  const value = isBlankCell(cell) ? undefined : FIELD_PARSERS[field](cell, context);
  return validateValue(productFieldSchemas[field], value);
}

export function parsePriceCell(cell, number) {
  assertNoFormulaError(cell);
  return validateValue(listPriceSchema, selectNumber(cell, number));
}
