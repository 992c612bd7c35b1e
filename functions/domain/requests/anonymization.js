/**
 * What outlives a sender's erasure. A field that is not listed here is erased, at any depth, so
 * never list text that a customer types. A field's rule is one of:
 * - `keepValue`, for a figure, id, code or date, or a whole copy of company or catalog data;
 * - `maskText`, for text that staff type, which loses only the sender's contact details;
 * - an object of further rules, for a map or a list of maps.
 */
const keepValue = (value) => value;
const maskText = (text, redactText) => redactText(text);
const keepFields = (...names) => Object.fromEntries(names.map((name) => [name, keepValue]));

/** A line of a request, a draft or an offer. */
const LINE_RULES = {
  ...keepFields('id', 'kind', 'productId', 'productName', 'unitPrice', 'amount'),
  ...keepFields('unit', 'quantity', 'lengthCm', 'widthCm', 'thicknessMm'),
  ...keepFields('purpose', 'finish', 'edgeProfile'),
  ...keepFields('baseLineId', 'isOptional', 'serviceId', 'parentLineId'),
  ...keepFields('alternativeProductIds', 'alternativeProductNames'),
  worktop: {
    ...keepFields('runLengthsCm', 'depthCm', 'splashHeightCm'),
    ...keepFields('exposedEndCount', 'isFirstEndExposed'),
    cutouts: keepFields('type', 'runIndex'),
  },
  label: maskText,
};

/** A sent offer or a draft. */
const OFFER_RULES = {
  ...keepFields('version', 'mode', 'sentAt', 'validUntil', 'currency', 'company', 'stones'),
  ...keepFields('subtotal', 'discountAmount', 'vatPercent', 'vatAmount', 'total'),
  ...keepFields('discountPercent', 'installation', 'salesperson'),
  extensions: keepFields('previousValidUntil', 'validUntil', 'at', 'byStaffId'),
  lines: LINE_RULES,
  notes: maskText,
};

const REQUEST_RULES = {
  ...keepFields('id', 'number', 'sequenceNumber', 'revision', 'formatVersion'),
  ...keepFields('status', 'contactMethod', 'assigneeId', 'createdAt', 'updatedAt'),
  ...keepFields('neededByDate', 'installation', 'isSold', 'saleSelectedLineIds'),
  ...keepFields('replacedByRequestId', 'replacedByNumber', 'replacesRequestId', 'replacesNumber'),
  statusHistory: keepFields('status', 'at', 'byStaffId'),
  items: LINE_RULES,
  offer: OFFER_RULES,
  offerHistory: OFFER_RULES,
  offerResponses: {
    ...keepFields('id', 'offerVersion', 'decision', 'at', 'requestNumber'),
    ...keepFields('selectedLineIds', 'total'),
  },
};

/** The staff-only document of a request. */
const INTERNAL_RULES = {
  ...keepFields('requestId', 'revision', 'formatVersion', 'isSuperseded'),
  isSpam: keepValue,
  followUp: keepFields('date', 'setAt'),
  offerDraft: OFFER_RULES,
  listDiscountsByVersion: keepValue,
  saleOutcome: keepFields('result', 'reason', 'amount'),
};

function applyRule(rule, value, redactText) {
  if (value === null) return null;
  if (typeof rule === 'function') return rule(value, redactText);
  if (Array.isArray(value)) return value.map((element) => applyRule(rule, element, redactText));
  return Object.fromEntries(
    Object.entries(rule)
      .filter(([name]) => value[name] !== undefined)
      .map(([name, fieldRule]) => [name, applyRule(fieldRule, value[name], redactText)]),
  );
}

/** `redactText(text)` masks the sender's contact details. Without it, staff's text is unchanged. */
export const createAnonymousRequest = (request, redactText = keepValue) => ({
  ...applyRule(REQUEST_RULES, request, redactText),
  userId: null,
  guest: null,
  customerSnapshot: null,
});

export const createAnonymousInternal = (internal, redactText) =>
  applyRule(INTERNAL_RULES, internal, redactText);
