/** The complement of the anonymizer's rules, so that a test fails on a field that neither lists. */
const PERSONAL_FIELDS = [
  'userId',
  'guest',
  'customerSnapshot',
  'contactOverrides',
  'phoneKey',
  'projectName',
  'projectCity',
  'siteAddress',
  'claimTokenHash',
  'attachmentIds',
  'attachments',
  'note',
  'comment',
  'internalNote',
];

/** Applies `transform` to every map in `value`, at any depth. */
export function mapObjects(value, transform) {
  if (Array.isArray(value)) return value.map((element) => mapObjects(element, transform));
  if (value === null || typeof value !== 'object' || value.toMillis) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, mapObjects(child, transform)]);
  return transform(Object.fromEntries(entries));
}

/** A request's own `notes` are the customer's, and an offer's are staff's. */
export const omitPersonalFields = ({ notes, ...document }) =>
  mapObjects(document, (object) =>
    Object.fromEntries(Object.entries(object).filter(([key]) => !PERSONAL_FIELDS.includes(key))),
  );
