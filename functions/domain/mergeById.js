export const indexById = (documents) =>
  new Map(documents.map((document) => [document.id, document]));

/** Returns `documents` with each of `changedDocuments` added, or in place of the one with its id. */
export const mergeById = (documents, changedDocuments) => [
  ...indexById([...documents, ...changedDocuments]).values(),
];
