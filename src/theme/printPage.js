/** The A4 page of a printed document, in points. */
export const PRINT_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 38, right: 38, bottom: 48, left: 38 },
};
