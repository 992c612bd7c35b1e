/** Carries an edit of a draft over to the alternatives, prices and services that depend on it. */
import {
  applyListPrice,
  findLine,
  findListPrice,
  isInstallationLine,
  LINE_FIELDS,
  listRequiredServices,
  listServiceMismatches,
  omitUndefined,
  parseDecimal,
} from '@marmar/domain';
import isEqual from 'fast-deep-equal';

const SHARED_FIELD_NAMES = Object.keys(LINE_FIELDS).filter(
  (name) => LINE_FIELDS[name].aspect && name !== 'productId',
);

/** An alternative follows its base line in each field in which the two were equal. */
function followBaseLine(line, previousBaseLine, baseLine, { productsById }) {
  if (!previousBaseLine || !baseLine || previousBaseLine === baseLine) return line;
  const hasThickness = productsById
    .get(line.productId)
    ?.thicknessesMm.includes(baseLine.thicknessMm);
  const entries = SHARED_FIELD_NAMES.filter(
    (name) =>
      isEqual(line[name], previousBaseLine[name]) && (name !== 'thicknessMm' || hasThickness),
  ).map((name) => [name, baseLine[name]]);
  return omitUndefined({ ...line, ...Object.fromEntries(entries) });
}

/** A typed price, which is one that differs from the list, lasts until the stone or unit changes. */
function repriceStone(line, previousLine, pricing) {
  if (line.kind !== 'item' || line === previousLine) return line;
  if (
    !line.unitPrice ||
    line.productId !== previousLine.productId ||
    line.unit !== previousLine.unit
  )
    return applyListPrice(line, pricing);
  const listPrice = findListPrice(previousLine, pricing);
  const isListPrice = listPrice !== null && parseDecimal(line.unitPrice) === listPrice;
  return isListPrice ? applyListPrice(line, pricing) : line;
}

/** A typed quantity stays, and so does a removal. `listServiceMismatches` reports both. */
function syncServices(previousDraft, draft, pricing) {
  const [previousServices, services] = [previousDraft, draft].map((version) =>
    listRequiredServices(version, pricing.productsById),
  );
  const keptLines = draft.lines.flatMap((line) => {
    const previousService = findLine(previousServices, line.id);
    const service = findLine(services, line.id);
    if (!previousService) return line;
    if (!service) return [];
    const isDerived = parseDecimal(line.quantity) === parseDecimal(previousService.quantity);
    return isDerived ? { ...line, quantity: service.quantity } : line;
  });
  const addedLines = services
    .filter(({ id }) => !findLine(previousServices, id) && !findLine(keptLines, id))
    .map((service) => applyListPrice(service, pricing));
  return [...keptLines, ...addedLines];
}

function applyInstallation(line, { installation }) {
  if (!isInstallationLine(line) || line.parentLineId) return line;
  return omitUndefined({ ...line, isOptional: installation === 'both' || undefined });
}

/** Each stone is followed by its alternatives, and the services come last. */
function sortLines(lines) {
  const baseLines = lines.filter(({ baseLineId }) => {
    const baseLine = baseLineId && findLine(lines, baseLineId);
    return !baseLine || baseLine.baseLineId;
  });
  const isService = ({ kind }) => kind === 'service';
  return [...baseLines.filter((line) => !isService(line)), ...baseLines.filter(isService)].flatMap(
    (line) => [
      line,
      ...lines.filter(({ baseLineId }) => baseLineId === line.id && !line.baseLineId),
    ],
  );
}

/** `draft` is `previousDraft` after an edit that keeps the identity of untouched lines. */
export function syncDraft(previousDraft, draft, pricing) {
  const findPrevious = (lineId) => lineId && findLine(previousDraft.lines, lineId);
  const lines = draft.lines
    .map((line) =>
      followBaseLine(
        line,
        findPrevious(line.baseLineId),
        findLine(draft.lines, line.baseLineId),
        pricing,
      ),
    )
    .map((line) => applyInstallation(repriceStone(line, findPrevious(line.id), pricing), draft));
  return { ...draft, lines: sortLines(syncServices(previousDraft, { ...draft, lines }, pricing)) };
}

/** Returns the lines of `draft` with the services that its stones need, at their quantities. */
export function resolveServiceMismatches(draft, pricing) {
  return listServiceMismatches(draft, pricing.productsById).reduce((lines, { type, line }) => {
    if (type === 'missing') return [...lines, applyListPrice(line, pricing)];
    if (type === 'unneeded') return lines.filter(({ id }) => id !== line.id);
    return lines.map((other) =>
      type === 'quantity' && other.id === line.id ? { ...other, quantity: line.quantity } : other,
    );
  }, draft.lines);
}
