/**
 * Migrations of stored data. A format's `migrations[n]` converts version n + 1 to version n + 2, so
 * its current version is `migrations.length + 1`. The app and the functions migrate a request as
 * they read it, and `migrateStoredData` rewrites the stored ones.
 */
import { assignLineIds, deriveLineId, findLine } from '../lines/lineIds.js';
import { omitUndefined } from '../objects.js';
import { getPhoneKey } from '../phone.js';
import { createAnonymousRequest } from './anonymization.js';
import { getLatestOffer, getRequestContact } from './requestStatus.js';

export function applyMigrations(migrations, value, version) {
  return migrations.slice(version - 1).reduce((result, migrate) => migrate(result), value);
}

/** Version 1 refers to a requested line by `itemIndex`, and its service lines have no identity. */
const replaceItemIndex = ({ itemIndex, ...line }, index) => ({
  ...line,
  id: line.kind === 'service' ? `service-${index}` : deriveLineId(itemIndex),
});

export const migrateDraftToVersion2 = (draft) =>
  draft && { ...draft, lines: draft.lines.map(replaceItemIndex) };

function migrateOfferToVersion2(offer, requestedLines) {
  if (!offer?.lines) return offer;
  const lines = offer.lines.map(replaceItemIndex).map((line) => {
    const requestedLine = findLine(requestedLines, line.id);
    if (line.kind === 'unavailable') return { ...requestedLine, ...line };
    return omitUndefined({ ...line, note: requestedLine?.note });
  });
  return { ...offer, lines };
}

/** Version 1 kept one response, which answers the latest offer. */
function migrateResponseToVersion2(response, request) {
  const total = response.decision === 'accepted' ? getLatestOffer(request).total : undefined;
  return omitUndefined({ ...response, total });
}

function migrateRequestToVersion2({ offerResponse, ...request }) {
  const items = assignLineIds(request.items);
  return omitUndefined({
    ...request,
    items,
    phoneKey: request.phoneKey && getPhoneKey(getRequestContact(request).phone),
    offer: migrateOfferToVersion2(request.offer, items),
    offerHistory: request.offerHistory?.map((offer) => migrateOfferToVersion2(offer, items)),
    ...(offerResponse && { offerResponses: [migrateResponseToVersion2(offerResponse, request)] }),
  });
}

/** Version 1 left the line notes and the project city in an anonymized request. */
const completeErasure = (request) =>
  request.userId || request.guest ? request : createAnonymousRequest(request);

const migrateInternalToVersion2 = (internal) =>
  omitUndefined({ ...internal, offerDraft: migrateDraftToVersion2(internal.offerDraft) });

/** The `formatVersion` of a numbered request and of its staff document. An absent one is 1. */
export const REQUEST_FORMAT_VERSION = 2;

const createDocumentMigration = (migrations) => (document) => ({
  ...applyMigrations(migrations, document, document.formatVersion ?? 1),
  formatVersion: REQUEST_FORMAT_VERSION,
});

export const migrateRequest = createDocumentMigration([
  (request) => completeErasure(migrateRequestToVersion2(request)),
]);

export const migrateInternal = createDocumentMigration([migrateInternalToVersion2]);

/**
 * The step that needs both documents. Version 1 stored neither `isSold` nor a sale's `amount`, and
 * added the latest offer's total, or 0, to the reports.
 */
export function migrateSaleOutcome({ request, internal }) {
  const { saleOutcome } = internal;
  if (!saleOutcome || request.isSold !== undefined) return { request, internal };
  const isSold = saleOutcome.result === 'won';
  const amount = isSold ? (getLatestOffer(request)?.total ?? 0) : undefined;
  return {
    request: { ...request, isSold },
    internal: { ...internal, saleOutcome: omitUndefined({ amount, ...saleOutcome }) },
  };
}
