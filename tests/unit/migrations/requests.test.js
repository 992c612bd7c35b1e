import { migrateRequest } from '@marmar/domain';

import { formatMoney, formatQuantity } from '../../../src/i18n/format.js';
import { formatLineSize, formatLineTitle } from '../../../src/i18n/lineText.js';
import { formatFixedAmount } from '../../../src/i18n/numbers.js';
import { createOfferDocument } from '../../../src/utils/offer/createOfferDocument.js';
import { describeOfferLines, describeOfferTotals } from '../../../src/utils/offer/describeOffer.js';
import displayedFigures from '../../fixtures/stored/1.1.0/displayedFigures.json';
import { extractText } from '../../support/offers.js';
import { omitPersonalFields } from '../../support/personalFields.js';
import { readFirestoreFixture } from '../../support/storedFixtures.js';

const documents = readFirestoreFixture();

// Version 1.1.0 wrote a measure with ordinary spaces.
const normalizeSpaces = (text) => text.replaceAll('\u00A0', ' ');

const describeLine = (line) => ({
  ...line,
  name: formatLineTitle(line),
  quantityText: line.unit && normalizeSpaces(formatQuantity(line)),
  requestedText: line.requestedText && normalizeSpaces(line.requestedText),
  sizeText: normalizeSpaces(formatLineSize(line)),
});

const expectedFigures = {
  ...displayedFigures.requests,
  anonymized: omitPersonalFields(displayedFigures.requests.anonymized),
};

test.each(Object.entries(expectedFigures))(
  'request %s of version 1.1.0 displays the same figures',
  (requestId, { items, offers }) => {
    const request = migrateRequest(documents[`requests/${requestId}`]);
    expect(request.items.map(describeLine)).toMatchObject(items);
    expect(
      [...(request.offerHistory ?? []), request.offer].filter(Boolean).map((offer) => ({
        version: offer.version,
        lines: offer.lines && describeOfferLines(request, offer).map(describeLine),
        totalRows: describeOfferTotals(offer),
        total: offer.total,
        totalText: formatMoney(offer.total),
      })),
    ).toMatchObject(offers.map(({ state, ...figures }) => figures));
    expect(migrateRequest(request)).toEqual(request);
  },
);

test.each(
  Object.entries(expectedFigures).flatMap(([requestId, { offers }]) =>
    offers.map((figures) => ({ requestId, ...figures })),
  ),
)(
  'offer $version of request $requestId of version 1.1.0 prints the same figures',
  ({ requestId, version, lines = [], totalRows, totalText }) => {
    const request = migrateRequest(documents[`requests/${requestId}`]);
    const storedOffer = request.offerHistory?.[version - 1] ?? request.offer;
    const offer = { ...storedOffer, sentAt: storedOffer.sentAt.toMillis(), company: {} };
    const text = extractText(createOfferDocument({ request, offer, nowMs: null }).html);
    for (const expectedText of [
      ...lines
        .filter((line) => line.amount !== undefined)
        .map((line) => [line.unitPrice, line.amount].map(formatFixedAmount).join(' ')),
      ...totalRows.map(({ label, amount }) => `${label} ${formatFixedAmount(amount)}`),
      `الإجمالي ${totalText} فقط`,
    ]) {
      expect(text).toContain(extractText(expectedText));
    }
  },
);
