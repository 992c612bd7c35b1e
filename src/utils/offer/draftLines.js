/** Edits of a draft's lines. `syncDraft` then prices and orders them. */
import {
  createDraftLine,
  createLineId,
  expandAlternatives,
  omitUndefined,
  selectRequestFields,
} from '@marmar/domain';

/** An undefined value in `changes` removes its field. */
export const changeLine = (lines, lineId, changes) =>
  lines.map((line) => (line.id === lineId ? omitUndefined({ ...line, ...changes }) : line));

/** Returns the unpriced draft lines of a line from a form or a bill, and of its alternatives. */
export const createStoneLines = (formLine, id = createLineId()) =>
  expandAlternatives({ ...selectRequestFields(formLine), id }, createLineId).map((line) =>
    createDraftLine(line),
  );

/** Puts `alternative` in the choice that `line` belongs to. Beside an optional line it is optional. */
export const linkAlternative = ({ baseLineId, ...alternative }, line) => ({
  ...alternative,
  ...(line.isOptional ? { isOptional: true } : { baseLineId: line.baseLineId ?? line.id }),
});

/** The first alternative of a removed line takes its place. */
export function removeDraftLine(lines, lineId) {
  const successor = lines.find(({ baseLineId }) => baseLineId === lineId);
  return lines
    .filter(({ id }) => id !== lineId)
    .map((line) =>
      line.baseLineId === lineId
        ? omitUndefined({ ...line, baseLineId: line === successor ? undefined : successor.id })
        : line,
    );
}
