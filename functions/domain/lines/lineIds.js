/** A line's id is unique within its list, and stays the same in the request, a draft and an offer. */
export const createLineId = () => Math.random().toString(36).slice(2);

/** The id of a line that was stored or sent without one. The device and the server derive the same. */
export const deriveLineId = (lineIndex) => `line-${lineIndex}`;

export const assignLineIds = (lines) =>
  lines.map((line, index) => ({ ...line, id: line.id ?? deriveLineId(index) }));

export const findLine = (lines, lineId) => lines.find((line) => line.id === lineId);
