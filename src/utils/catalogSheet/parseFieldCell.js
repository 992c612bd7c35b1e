/** Converts one cell to a product field's value. An invalid cell throws a DomainError. */
import {
  DomainError,
  listPriceSchema,
  normalizeNumberText,
  productFieldSchemas,
  splitListText,
} from '@marmar/domain';

import { strings } from '../../i18n';
import { getNameKey } from '../search/tokenize';
import { parseDimensionCm, parseThicknesses } from './lengths';
import { SHEET_FIELDS } from './sheetFields';
import { VALUE_ALIASES } from './vocabulary';

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const THREE_DECIMALS_PATTERN = /^\D*\d{1,3}[.,]\d{3}(?![\d.,]|E[+-]?\d)/i;

/** A dash is how price lists mark a missing value. */
export const isBlankCell = (cell) => /^[-–—]*$/.test(cell);

function createCodeParser(labels, aliases = {}, errorCode = 'sheet-value-unknown') {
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

const parseBooleanCode = createCodeParser(
  { true: strings.catalogSheet.yes, false: strings.catalogSheet.no },
  VALUE_ALIASES.boolean,
);

function parseCategoryId(cell, { catalog }) {
  if (catalog.categoriesById.has(cell)) return cell;
  const categories = catalog.findCategories(cell);
  if (categories.length === 1) return categories[0].id;
  throw new DomainError(
    categories.length === 0 ? 'sheet-category-unknown' : 'sheet-category-ambiguous',
    `category name "${cell}" matches ${categories.length} categories`,
  );
}

/** Creates `parse(cell, context)`, for each kind of field. */
const PARSER_FACTORIES = {
  boolean: () => (cell) => parseBooleanCode(cell) === 'true',
  category: () => parseCategoryId,
  choice: ({ name, valueLabels }) => createCodeParser(valueLabels, VALUE_ALIASES[name]),
  country: ({ valueLabels }) =>
    createCodeParser(valueLabels, VALUE_ALIASES.origin, 'sheet-origin-unknown'),
  dimension: () => (cell, context) => parseDimensionCm(cell, context.unitMm),
  label: () => String,
  note: () => String,
  number: () => (cell, context) => selectNumber(cell, context.number),
  thickness: () => (cell, context) => parseThicknesses(cell, context.unitMm),
};

function createFieldParser(field) {
  const parse = PARSER_FACTORIES[field.kind](field);
  // Thicknesses share a unit and may have decimal commas, so their parser takes the whole list.
  if (!field.list || field.kind === 'thickness') return parse;
  return (cell, context) => splitListText(String(cell)).map((text) => parse(text, context));
}

const FIELD_PARSERS = new Map(SHEET_FIELDS.map((field) => [field.name, createFieldParser(field)]));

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
export function parseFieldCell({ name }, cell, context) {
  assertNoFormulaError(cell);
  const value = isBlankCell(cell) ? undefined : FIELD_PARSERS.get(name)(cell, context);
  return validateValue(productFieldSchemas[name], value);
}

export function parsePriceCell(cell, number) {
  assertNoFormulaError(cell);
  return validateValue(listPriceSchema, selectNumber(cell, number));
}
