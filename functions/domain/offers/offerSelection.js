/**
 * A selection lists the ids of the chosen alternative and optional lines. Optional installation
 * lines are chosen together, and a service with a `parentLineId` is chosen with that stone line.
 */
import { DomainError } from '../errors.js';
import { findLine } from '../lines/lineIds.js';
import { getLatestOffer, listOfferResponses } from '../requests/requestStatus.js';
import { calculateLineAmount, calculateOfferBreakdown, listCountedLines } from './offerTotals.js';
import { isInstallationLine } from './services.js';

const CHOICE_FIELDS = ['kind', 'productId', 'thicknessMm', 'label', 'baseLineId', 'isOptional'];

const isUnderInstallationSwitch = (line, { installation }) =>
  line.isOptional && isInstallationLine(line) && (!line.parentLineId || installation === 'both');

/**
 * Lists what the customer decides, as `{ id, type, lines }`:
 * - `alternative`: at most one of `lines`, in place of `baseLine`;
 * - `option` and `installation`: all of `lines`, or none.
 */
export function listOfferChoices(offer) {
  const { lines = [] } = offer;
  const availableLines = lines.filter((line) => line.kind !== 'unavailable');
  const installationLines = lines.filter((line) => isUnderInstallationSwitch(line, offer));
  const createLineChoice = (line) =>
    line.isOptional && !line.parentLineId && !installationLines.includes(line)
      ? { id: line.id, type: 'option', lines: [line] }
      : {
          id: line.id,
          type: 'alternative',
          baseLine: line,
          lines: availableLines.filter(({ baseLineId }) => baseLineId && baseLineId === line.id),
        };
  return [
    ...lines.map(createLineChoice),
    { id: installationLines[0]?.id, type: 'installation', lines: installationLines },
  ].filter((choice) => choice.lines.length > 0);
}

/** Lists the ways to answer `choice`, each as line ids. The first is the empty default. */
export function listChoiceAnswers({ type, lines }) {
  const lineIds = lines.map(({ id }) => id);
  return [[], ...(type === 'alternative' ? lineIds.map((id) => [id]) : [lineIds])];
}

export const answerChoice = (selectedLineIds, choice, answer) => [
  ...selectedLineIds.filter((lineId) => !choice.lines.some(({ id }) => id === lineId)),
  ...answer,
];

/** Returns the selection that the answers in `lineIds` imply, in the order of the offer's lines. */
export function completeSelection(offer, lineIds) {
  const { lines = [] } = offer;
  const ids = new Set(lineIds);
  const hasInstallation = lines.some(
    (line) => ids.has(line.id) && isUnderInstallationSwitch(line, offer),
  );
  function isSelected(line) {
    if (!line.baseLineId && !line.isOptional) return false;
    if (!isUnderInstallationSwitch(line, offer)) return ids.has(line.parentLineId ?? line.id);
    return hasInstallation && (!line.parentLineId || ids.has(line.parentLineId));
  }
  return lines.filter(isSelected).map(({ id }) => id);
}

/** Returns those of `lineIds`, chosen in `previousOffer`, that mean the same choice in `offer`. */
export function carrySelection(previousOffer, offer, lineIds) {
  return lineIds.filter((lineId) => {
    const [previousLine, line] = [previousOffer, offer].map(({ lines = [] }) =>
      findLine(lines, lineId),
    );
    return line && CHOICE_FIELDS.every((field) => previousLine?.[field] === line[field]);
  });
}

/** Returns a caller's selection as it is stored, or throws `selection-invalid`. */
export function resolveSelection(offer, selectedLineIds = []) {
  const countedIds = listCountedLines(offer.lines ?? [], selectedLineIds)
    .filter((line) => line.baseLineId || line.isOptional)
    .map(({ id }) => id);
  const completeIds = completeSelection(offer, selectedLineIds);
  if (countedIds.join() !== completeIds.join()) {
    throw new DomainError(
      'selection-invalid',
      `selectedLineIds [${selectedLineIds}] splits a group; expected [${completeIds}]`,
    );
  }
  return completeIds;
}

/** Returns `[cheapest, dearest]`. */
export function listExtremeSelections(offer) {
  const getAmount = (line) => (line.kind === 'unavailable' ? 0 : calculateLineAmount(line));
  const [cheapestLines, dearestLines] = [[], []];
  for (const { baseLine, lines } of listOfferChoices(offer)) {
    if (baseLine) {
      const sortedLines = [baseLine, ...lines].sort((a, b) => getAmount(a) - getAmount(b));
      cheapestLines.push(sortedLines[0]);
      dearestLines.push(sortedLines.at(-1));
    } else dearestLines.push(...lines);
  }
  const listIds = (lines) => lines.map(({ id }) => id);
  return [cheapestLines, dearestLines].map((lines) => completeSelection(offer, listIds(lines)));
}

/**
 * Returns `{ selectedLineIds, countedLines, total }`, and for an itemized offer the rest of
 * `calculateOfferBreakdown`.
 */
export function priceSelection(offer, lineIds = []) {
  if (!offer.lines) return { selectedLineIds: [], countedLines: [], total: offer.total };
  const selectedLineIds = completeSelection(offer, lineIds);
  return { selectedLineIds, ...calculateOfferBreakdown({ ...offer, selectedLineIds }) };
}

/**
 * The `priceSelection` that stands for `offer`: the one recorded with the sale, else the accepted
 * one, else the empty one, for which `isChosen` is false. Returns null without an offer.
 */
export function getEffectiveSelection(request, offer = getLatestOffer(request)) {
  if (!offer) return null;
  const acceptance = listOfferResponses(request, offer.version).find(
    ({ decision }) => decision === 'accepted',
  );
  const isSold = Boolean(request.isSold) && request.offer?.version === offer.version;
  const lineIds = (isSold && request.saleSelectedLineIds) || acceptance?.selectedLineIds;
  return { ...priceSelection(offer, lineIds), isChosen: isSold || Boolean(acceptance) };
}
