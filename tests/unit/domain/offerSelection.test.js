import {
  calculateOfferTotals,
  carrySelection,
  completeSelection,
  listChoiceAnswers,
  listExtremeSelections,
  listOfferChoices,
  measureListDiscount,
  priceSelection,
  resolveSelection,
} from '@marmar/domain';
import * as fc from 'fast-check';

const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
const convertHundredths = (value) => Number(value) / 100;
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0n);

// Quantities, prices and percentages are in hundredths.
const figuresArbitrary = fc.record({
  quantity: fc.bigInt(100n, 100_000n),
  unitPrice: fc.bigInt(10_000n, 900_000n),
  listPrice: fc.bigInt(10_000n, 900_000n),
});

const createModelArbitrary = (maxLength) =>
  fc.record({
    groups: fc.array(
      fc.record({
        stones: fc.array(figuresArbitrary, { minLength: 1, maxLength: 3 }),
        chosenIndex: fc.nat(),
      }),
      { minLength: 1, maxLength, size: 'max' },
    ),
    options: fc.array(fc.record({ figures: figuresArbitrary, isChosen: fc.boolean() }), {
      maxLength,
      size: 'max',
    }),
    discount: fc.bigInt(0n, 9999n),
    isPercentDiscount: fc.boolean(),
    vatPercent: fc.bigInt(0n, 3000n),
  });

const buildLine = (id, { quantity, unitPrice, listPrice }, fields) => ({
  id,
  kind: 'item',
  productId: id,
  unit: 'm2',
  thicknessMm: 20,
  quantity: convertHundredths(quantity),
  unitPrice: convertHundredths(unitPrice),
  listPrice: convertHundredths(listPrice),
  ...fields,
});

const buildOffer = ({ groups, options, discount, isPercentDiscount, vatPercent }) => ({
  lines: [
    ...groups.flatMap(({ stones }, groupIndex) =>
      stones.map((figures, index) =>
        buildLine(
          `stone-${groupIndex}-${index}`,
          figures,
          index > 0 && { baseLineId: `stone-${groupIndex}-0` },
        ),
      ),
    ),
    ...options.map(({ figures }, index) =>
      buildLine(`option-${index}`, figures, { isOptional: true }),
    ),
  ],
  [isPercentDiscount ? 'discountPercent' : 'discountAmount']: convertHundredths(discount),
  vatPercent: convertHundredths(vatPercent),
});

const listAllSelections = (offer) =>
  listOfferChoices(offer).reduce(
    (selections, choice) =>
      selections.flatMap((lineIds) =>
        listChoiceAnswers(choice).map((answer) => [...lineIds, ...answer]),
      ),
    [[]],
  );

test('the totals of a random selection equal integer arithmetic', () => {
  fc.assert(
    fc.property(createModelArbitrary(30), (model) => {
      const chosenEntries = [
        ...model.options.flatMap(({ figures, isChosen }, index) =>
          isChosen ? [[`option-${index}`, figures]] : [],
        ),
        ...model.groups.map(({ stones, chosenIndex }, groupIndex) => {
          const index = chosenIndex % stones.length;
          return [index > 0 && `stone-${groupIndex}-${index}`, stones[index]];
        }),
      ];
      const subtotal = sumValues(
        chosenEntries.map(([, { quantity, unitPrice }]) =>
          divideHalfUp(quantity * unitPrice, 100n),
        ),
      );
      const discount = model.isPercentDiscount
        ? divideHalfUp(subtotal * model.discount, 10_000n)
        : model.discount;
      const vatAmount = divideHalfUp((subtotal - discount) * model.vatPercent, 10_000n);
      const expected = {
        subtotal: convertHundredths(subtotal),
        vatAmount: convertHundredths(vatAmount),
        total: convertHundredths(subtotal - discount + vatAmount),
      };

      const offer = buildOffer(model);
      const selectedLineIds = chosenEntries.map(([id]) => id).filter(Boolean);
      expect(calculateOfferTotals({ ...offer, selectedLineIds })).toEqual(expected);
      const storedOffer = { ...offer, discountAmount: priceSelection(offer).discountAmount };
      expect(priceSelection(storedOffer, selectedLineIds)).toMatchObject({
        ...expected,
        discountAmount: convertHundredths(discount),
      });
    }),
    { seed: 1701, numRuns: 500 },
  );
});

test('the extreme totals and the largest list discount equal those of an exhaustive search', () => {
  fc.assert(
    fc.property(createModelArbitrary(3), (model) => {
      const offer = buildOffer(model);
      const selections = listAllSelections(offer).map((lineIds) => priceSelection(offer, lineIds));
      const totals = selections.map(({ total }) => total);
      expect(
        listExtremeSelections(offer).map((lineIds) => priceSelection(offer, lineIds).total),
      ).toEqual([Math.min(...totals), Math.max(...totals)]);

      const listOffer = {
        lines: offer.lines.map((line) => ({ ...line, unitPrice: line.listPrice })),
      };
      const percents = selections.map(
        ({ selectedLineIds, subtotal, discountAmount }) =>
          100 -
          (100 * (subtotal - discountAmount)) / priceSelection(listOffer, selectedLineIds).total,
      );
      const pricing = {
        productsById: new Map(),
        pricesById: new Map(offer.lines.map(({ id, listPrice }) => [id, { 20: listPrice }])),
      };
      expect(measureListDiscount(offer, null, pricing).maxPercent).toBeCloseTo(
        Math.max(0, ...percents),
        2,
      );
    }),
    { seed: 1702, numRuns: 200 },
  );
});

describe('a selection', () => {
  const figures = { quantity: 100n, unitPrice: 100n };
  const service = { kind: 'service', isOptional: true };
  const offer = {
    installation: 'both',
    lines: Object.entries({
      facade: {},
      first: { baseLineId: 'facade' },
      second: { baseLineId: 'facade' },
      soldOut: { baseLineId: 'facade', kind: 'unavailable' },
      sill: { isOptional: true },
      sillEdge: { ...service, serviceId: 'edge_bevel', parentLineId: 'sill' },
      sillInstallation: { ...service, serviceId: 'installation_sill', parentLineId: 'sill' },
      facadeInstallation: { ...service, serviceId: 'installation_facade' },
      floorInstallation: { ...service, serviceId: 'installation_floor' },
    }).map(([id, fields]) => buildLine(id, figures, fields)),
  };
  const refusal = expect.objectContaining({ code: 'selection-invalid' });

  test.each([[['first', 'second']], [['unknown']], [['soldOut']]])(
    '%j has no totals',
    (selectedLineIds) => {
      expect(() => calculateOfferTotals({ ...offer, selectedLineIds })).toThrow(refusal);
    },
  );

  test.each([
    [['floorInstallation'], ['facadeInstallation', 'floorInstallation']],
    [['sill'], ['sill', 'sillEdge']],
    [['sillEdge'], []],
    [
      ['floorInstallation', 'sill'],
      ['sill', 'sillEdge', 'sillInstallation', 'facadeInstallation', 'floorInstallation'],
    ],
  ])('%j is refused until it is completed to %j', (lineIds, expected) => {
    expect(() => resolveSelection(offer, lineIds)).toThrow(refusal);
    expect(completeSelection(offer, lineIds)).toEqual(expected);
    expect(resolveSelection(offer, [...expected].reverse())).toEqual(expected);
  });
});

test.each([
  ['is repriced', { unitPrice: 90 }, ['other']],
  ['is removed', { id: 'added' }, []],
  ['has another stone', { productId: 'sunny' }, []],
  ['has another thickness', { thicknessMm: 30 }, []],
  ['has another label', { label: 'نقل' }, []],
  ['is unavailable', { kind: 'unavailable' }, []],
  ['replaces another line', { baseLineId: 'second' }, []],
  ['is optional', { baseLineId: undefined, isOptional: true }, []],
])('carrySelection when the chosen alternative %s', (change, fields, expectedLineIds) => {
  const line = { id: 'other', kind: 'item', productId: 'galala', baseLineId: 'first' };
  expect(carrySelection({ lines: [line] }, { lines: [{ ...line, ...fields }] }, ['other'])).toEqual(
    expectedLineIds,
  );
});
