import {
  calculateLineAmount,
  calculateOfferTotals,
  getListUnitPrice,
  MAX_QUANTITY,
  MAX_UNIT_PRICE,
} from '@marmar/domain';
import * as fc from 'fast-check';

const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
const formatHundredths = (value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;
const convertHundredths = (value) => Number(formatHundredths(value));
const generateHundredths = (minValue, maxValue) =>
  fc.oneof(fc.bigInt(minValue, 2000n), fc.bigInt(minValue, BigInt(maxValue) * 100n));

describe('calculateOfferTotals', () => {
  test('adds stones, delivery and 14% VAT', () => {
    const lines = [
      { quantity: 30, unitPrice: 3500 },
      { quantity: 85, unitPrice: 650 },
      { quantity: 12, unitPrice: 1500 },
      { kind: 'service', quantity: 1, unitPrice: 3250 },
      { kind: 'unavailable' },
    ];
    expect(calculateOfferTotals({ lines, vatPercent: 14 })).toEqual({
      subtotal: 181_500,
      vatAmount: 25_410,
      total: 206_910,
    });
  });

  test.each([
    [0.5, 2.01, 1.01],
    [1.15, 0.1, 0.12],
    [0.01, 0.49, 0],
    [3.3, 1.1, 3.63],
  ])('rounds %d × %d half up to %d', (quantity, unitPrice, expected) => {
    expect(calculateLineAmount({ quantity, unitPrice })).toBe(expected);
  });

  test('equals integer arithmetic in piastres for any offer within the limits', () => {
    const lineArbitrary = fc.tuple(
      generateHundredths(1n, MAX_QUANTITY),
      generateHundredths(0n, MAX_UNIT_PRICE),
    );
    fc.assert(
      fc.property(
        fc.array(lineArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
        fc.bigInt(0n, 999n),
        generateHundredths(0n, 100),
        (lines, discountPermille, vatBasisPoints) => {
          const subtotal = lines.reduce(
            (sum, [quantity, unitPrice]) => sum + divideHalfUp(quantity * unitPrice, 100n),
            0n,
          );
          const discount = (subtotal * discountPermille) / 1000n;
          const vatAmount = divideHalfUp((subtotal - discount) * vatBasisPoints, 10_000n);

          const totals = calculateOfferTotals({
            lines: lines.map(([quantity, unitPrice]) => ({
              quantity: convertHundredths(quantity),
              unitPrice: convertHundredths(unitPrice),
            })),
            discountAmount: convertHundredths(discount),
            vatPercent: convertHundredths(vatBasisPoints),
          });

          const total = subtotal - discount + vatAmount;
          expect(totals).toEqual({
            subtotal: convertHundredths(subtotal),
            vatAmount: convertHundredths(vatAmount),
            total: convertHundredths(total),
          });
          expect(totals.total.toFixed(2)).toBe(formatHundredths(total));
        },
      ),
      { seed: 5001, numRuns: 2000 },
    );
  });
});

describe('getListUnitPrice', () => {
  const product = { slabLengthCm: 270, slabWidthCm: 170 };
  const pricesPerM2 = { 20: 650, 30: 1234.55 };

  test.each([
    [{ unit: 'm2' }, 650],
    [{ unit: 'slab' }, 2983.5],
    [{ unit: 'slab', lengthCm: 200, widthCm: 100 }, 1300],
    [{ unit: 'linear_m', widthCm: 10 }, 65],
    [{ unit: 'linear_m', widthCm: 10, thicknessMm: 30 }, 123.46],
    [{ unit: 'piece', lengthCm: 120, widthCm: 33 }, 257.4],
    [{ unit: 'linear_m' }, null],
    [{ unit: 'piece', lengthCm: 120 }, null],
    [{ unit: 'm2', thicknessMm: 40 }, null],
    [{ unit: 'm2', thicknessMm: undefined }, null],
  ])('prices one unit of %j at %s', (line, expected) => {
    expect(getListUnitPrice({ thicknessMm: 20, ...line }, product, pricesPerM2)).toBe(expected);
  });

  test('returns null without a slab size or a price list', () => {
    expect(getListUnitPrice({ unit: 'slab', thicknessMm: 20 }, {}, pricesPerM2)).toBeNull();
    expect(getListUnitPrice({ unit: 'm2', thicknessMm: 20 }, product, undefined)).toBeNull();
  });
});
