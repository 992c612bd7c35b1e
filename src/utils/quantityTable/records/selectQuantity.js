/** Chooses the column that holds a row's quantity, and checks the row's other figures against it. */
import { sumValues } from '@marmar/domain/decimal';
import { parseNumber } from '../../table';
import { isCloseTo } from '../mentions/numbers';
import { createWordPattern } from '../mentions/patterns';
import { TOTAL_PATTERN } from '../vocabulary';
import { QUANTITY_COLUMNS, UNIT_BY_COLUMN } from './columnAliases';

const OPERAND_ROLES = [...QUANTITY_COLUMNS, 'otherQuantity', 'multiplier', 'waste', 'other'];
const FINAL_QUANTITY_PATTERN = createWordPattern('مطلوبه?|نهاييه|معدله|order|required|revised');
const SUPERSEDED_PATTERN = createWordPattern(
  'سابقه?|اصليه|قديمه|تعاقديه|عقد|منفذه?|مورده?|صافيه?|previous|original|old|contract|delivered|net',
);

const getValues = (fields) => fields.map(({ value }) => value);

/** Returns the `operands` that give `total` as a sum, times a count, plus waste; else none. */
function findOperandsOf(total, operands) {
  const selectRoles = (...roles) => operands.filter(({ role }) => roles.includes(role));
  const [waste] = selectRoles('waste');
  const factors = selectRoles('count', 'multiplier');
  const terms = operands.filter((field) => field !== waste && !factors.includes(field));
  for (const termSet of [terms, ...[...terms, ...selectRoles('count')].map((term) => [term])]) {
    for (const factor of [undefined, ...factors.filter((field) => !termSet.includes(field))]) {
      const netValue = sumValues(getValues(termSet)) * (factor?.value ?? 1);
      const usedFields = factor ? [...termSet, factor] : termSet;
      const grossValues = waste
        ? [netValue * (1 + waste.value / 100), netValue * (1 + waste.value), netValue + waste.value]
        : [];
      if (grossValues.some((value) => isCloseTo(total, value) || total === Math.ceil(value)))
        return [...usedFields, waste];
      if (isCloseTo(total, netValue) && (factor || !factors.includes(termSet[0])))
        return usedFields;
    }
  }
  return [];
}

function selectField(fields, operands, unit) {
  const findFilled = (role) => fields.find((field) => field.role === role && !field.isBlank);
  const findNumeric = (role) => fields.find((field) => field.role === role && field.hasAmount);
  const hasRole = (role) => fields.some((field) => field.role === role);
  if (findFilled('totalQuantity')) return findFilled('totalQuantity');
  const total = findNumeric('total');
  const otherOperands = operands.filter((field) => field !== total);
  if (total && findOperandsOf(total.value, otherOperands).length > 1) return total;
  if (findNumeric('area') && !unit) return findNumeric('area');
  if (findFilled('quantity')) return findFilled('quantity');
  const unitRole = Object.keys(UNIT_BY_COLUMN).find(
    (role) => findNumeric(role) && (!unit || unit === UNIT_BY_COLUMN[role]),
  );
  if (unitRole) return findNumeric(unitRole);
  const isOnlyAmount = QUANTITY_COLUMNS.every((role) => role === 'count' || !hasRole(role));
  // Beside a length, a count in a row of metres could also be the number of pieces.
  if (unit === 'slab' || (isOnlyAmount && !findFilled('length') && !findFilled('size')))
    return findFilled('count');
  return hasRole('price') || (hasRole('quantity') && !hasRole('otherQuantity')) ? undefined : total;
}

/**
 * `fields` are a row's `{ role, text, value, isBlank, hasAmount }`. Returns `{ quantityField,
 * operands, unexplainedFields }`: the other numeric fields, and those of them that do not add up.
 */
export function selectQuantity(fields, unit) {
  const numericFields = fields.filter(
    ({ role, value }) => OPERAND_ROLES.includes(role) && value !== null,
  );
  const quantityField = selectField(fields, numericFields, unit);
  const operands = numericFields.filter((field) => field !== quantityField);
  const hasPrices = fields.some(({ role }) => role === 'price');
  const isFinal = FINAL_QUANTITY_PATTERN.test(quantityField?.text ?? '');
  const figures = operands.filter(
    ({ role, value }) => value !== 0 && !(role === 'total' && hasPrices),
  );
  // Of several quantity columns, one that is not a total can equal the others by chance.
  const isTotal =
    isFinal || quantityField?.role.startsWith('total') || TOTAL_PATTERN.test(quantityField?.text);
  const terms = figures.filter(({ role }) => isTotal || role !== 'otherQuantity');
  const usedFields = quantityField?.value ? findOperandsOf(quantityField.value, terms) : [];
  const unexplainedFields = figures.filter(
    (field) =>
      !usedFields.includes(field) &&
      !(isFinal && (field.role === 'waste' || SUPERSEDED_PATTERN.test(field.text))),
  );
  return { quantityField, operands, unexplainedFields };
}

/** Returns the reading of `numberText` that a rate among `prices` turns into an amount among them. */
export function findPricedValue(numberText, prices) {
  const values = new Set(['.', ','].map((separator) => parseNumber(numberText, separator)));
  const pricedValues = [...values].filter((value) =>
    prices.some(
      (rate, index) =>
        rate > 0 && prices.slice(index + 1).some((amount) => isCloseTo(amount, value * rate)),
    ),
  );
  return pricedValues.length === 1 ? pricedValues[0] : null;
}
