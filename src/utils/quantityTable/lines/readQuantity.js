/** Reads a line's quantity and unit from a record's mentions, and checks its other amounts. */
import { roundToHundredths } from '@marmar/domain/decimal';

import { isCloseTo } from '../mentions/numbers';
import { UNIT_BY_COLUMN } from '../records/columnAliases';

const UNIT_BY_ROLE = { ...UNIT_BY_COLUMN, multiplier: 'piece' };
const METRE_UNITS = ['m2', 'linear_m'];

/** Returns `{ quantity, unit, factor, isCount, usedMentions }`. A value that is not stated is ''. */
export function readQuantity(mentions, inheritedUnit) {
  const amounts = mentions.filter(({ type }) => type === 'quantity');
  const amount =
    amounts.find(({ isColumn }) => isColumn) ?? amounts.find(({ unit }) => unit) ?? amounts[0];
  const unitMentions = mentions.filter(({ type }) => type === 'unit');
  const statements = [
    amount,
    ...unitMentions.filter(({ isColumn }) => isColumn),
    amount?.headerUnit,
    ...unitMentions,
    inheritedUnit,
  ].filter(Boolean);
  const statementIndex = statements.findIndex(({ unit }) => unit);
  const isUnitUnreadable = mentions.some(({ type, isColumn }) => type === 'unknown' && isColumn);
  const contradictsMetres =
    statements.slice(0, statementIndex).some(({ isMetres }) => isMetres) &&
    !METRE_UNITS.includes(statements[statementIndex]?.unit);
  const {
    unit = '',
    factor,
    isCount,
  } = (!isUnitUnreadable && !contradictsMetres && statements[statementIndex]) || {};
  const hasValue = typeof amount?.value === 'number';
  const writtenText = amount?.isColumn ? amount.cell.source : '';
  const value = factor ? roundToHundredths(amount?.value * factor) : amount?.value;
  return {
    quantity: hasValue ? value : writtenText,
    unit,
    factor,
    isCount,
    usedMentions: [
      ...(hasValue ? [amount] : []),
      ...unitMentions.filter(
        (mention) => mention.isMetres || (mention.unit === unit && mention.factor === factor),
      ),
    ],
  };
}

/** True when the amount of `mention` is the line's quantity again, in pieces, area or length. */
export function restatesQuantity(mention, { quantity, unit, lengthCm, widthCm }, quantityMention) {
  const { type, role, factor = 1 } = mention;
  if (!['quantity', 'operand'].includes(type) || role === 'waste') return false;
  const value = mention.value * factor;
  if (value === 1 && (role === 'count' || role === 'multiplier')) return true;
  const statedUnit = mention.unit ?? UNIT_BY_ROLE[role];
  // «صالة 20 م2 وطرقة 20 م2» has two quantities, and a description can repeat its quantity cell.
  const canRepeat =
    quantityMention?.isColumn &&
    mention.cell !== quantityMention.cell &&
    !['multiplier', 'otherQuantity'].includes(role);
  if (canRepeat && (statedUnit ?? unit) === unit && isCloseTo(value, quantity)) return true;

  const amountsPerPiece = {
    m2: (lengthCm * widthCm) / 10_000,
    linear_m: Math.max(lengthCm, widthCm ?? 0) / 100,
  };
  if (unit in amountsPerPiece) {
    const pieceCount = quantity / amountsPerPiece[unit];
    const isRoundedCount =
      isCloseTo(quantity, value * amountsPerPiece[unit]) ||
      (value > 5 && Math.abs(value - pieceCount) < 1);
    return !(statedUnit in amountsPerPiece) && Number.isInteger(value) && isRoundedCount;
  }
  return (statedUnit ? [statedUnit] : METRE_UNITS).some((otherUnit) =>
    isCloseTo(value, quantity * amountsPerPiece[otherUnit]),
  );
}
