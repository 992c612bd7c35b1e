/** How far an offer is below list prices, through its discount and its unit prices together. */
import { roundToHundredths } from '../decimal.js';
import { estimateListValue } from './offerPrefill.js';
import {
  answerChoice,
  completeSelection,
  listChoiceAnswers,
  listOfferChoices,
} from './offerSelection.js';
import {
  calculateLineAmount,
  calculateOfferTotals,
  findListPrice,
  listCountedLines,
} from './offerTotals.js';

const calculateTotal = (subtotal, adjustments) =>
  calculateOfferTotals({ ...adjustments, lines: [{ quantity: 1, unitPrice: subtotal }] }).total;

function compareAmounts(listAmount, offeredAmount) {
  const amount = roundToHundredths(listAmount - offeredAmount);
  return { amount, ratio: listAmount > 0 ? amount / listAmount : 0 };
}

/** Compares a selection before VAT. A line without a list price counts at its own price. */
function createSelectionComparer(offer, pricing) {
  const { discountAmount, discountPercent } = offer;
  const lines = offer.lines
    .filter((line) => line.kind !== 'unavailable')
    .map((line) => ({
      ...line,
      amount: calculateLineAmount(line),
      listAmount: calculateLineAmount({
        quantity: line.quantity,
        unitPrice: findListPrice(line, pricing) ?? line.unitPrice,
      }),
    }));
  return function compareSelection(lineIds) {
    const countedLines = listCountedLines(lines, completeSelection(offer, lineIds));
    const sumField = (name) =>
      roundToHundredths(countedLines.reduce((sum, line) => sum + line[name], 0));
    const offeredAmount = calculateTotal(sumField('amount'), { discountAmount, discountPercent });
    return { lineIds, ...compareAmounts(sumField('listAmount'), offeredAmount) };
  };
}

/** Over independent choices, a ratio of sums is at its maximum once no single answer raises it. */
function maximizeRatio(initialComparison, choices, compareSelection) {
  let best = initialComparison;
  for (const choice of choices) {
    for (const answer of listChoiceAnswers(choice)) {
      const comparison = compareSelection(answerChoice(best.lineIds, choice, answer));
      if (comparison.ratio > best.ratio) best = comparison;
    }
  }
  return best === initialComparison ? best.ratio : maximizeRatio(best, choices, compareSelection);
}

function compareItemizedOffer(offer, pricing) {
  const compareSelection = createSelectionComparer(offer, pricing);
  const choices = listOfferChoices(offer);
  // Installation changes what an optional stone adds, so each of its answers is searched apart.
  const installation = choices.find(({ type }) => type === 'installation');
  const otherChoices = choices.filter((choice) => choice !== installation);
  const ratios = (installation ? listChoiceAnswers(installation) : [[]]).map((lineIds) =>
    maximizeRatio(compareSelection(lineIds), otherChoices, compareSelection),
  );
  const unpricedLines = offer.lines.filter(
    (line) => line.kind !== 'unavailable' && findListPrice(line, pricing) === null,
  );
  return {
    ...compareSelection([]),
    maxRatio: Math.max(...ratios),
    unpricedLineCount: unpricedLines.length,
  };
}

/** A total alone is all that the customer pays, so the list value gets the company's VAT. */
function comparePlainOffer({ total }, request, pricing) {
  const { amount, unpricedLineCount } = estimateListValue(request, pricing);
  const listTotal = calculateTotal(amount, { vatPercent: pricing.vatPercent });
  const comparison = compareAmounts(listTotal, total);
  return { ...comparison, maxRatio: comparison.ratio, unpricedLineCount };
}

/**
 * `amount` and `percent` describe the empty selection, and `maxPercent` the one that is furthest
 * below list. `pricing` also holds `discountThresholdPercent` and the company's `vatPercent`.
 */
export function measureListDiscount(offer, request, pricing) {
  const { amount, ratio, maxRatio, unpricedLineCount } = offer.lines
    ? compareItemizedOffer(offer, pricing)
    : comparePlainOffer(offer, request, pricing);
  const convertToPercent = (value) => roundToHundredths(Math.max(0, value) * 100);
  return {
    amount: Math.max(0, amount),
    percent: convertToPercent(ratio),
    maxPercent: convertToPercent(maxRatio),
    isOverThreshold: convertToPercent(maxRatio) > pricing.discountThresholdPercent,
    unpricedLineCount,
  };
}
