import { createCustomerMessage } from '../../../src/utils/offer/createCustomerMessage.js';
import { createOfferDocument } from '../../../src/utils/offer/createOfferDocument.js';
import { getOfferState } from '../../../src/utils/offer/describeOffer.js';
import { buildOffer } from '../../support/offers.js';

const BEFORE_EXPIRY_MS = Date.parse('2027-01-10');
const AFTER_EXPIRY_MS = Date.parse('2027-02-10');
const ACCEPTANCE = { offerVersion: 1, decision: 'accepted' };
const ACCEPTED = { offerResponses: [ACCEPTANCE] };
const EXPECTED_MESSAGE_LINES = {
  valid: ['إجمالي العرض: 45,000 ج.م', 'سارٍ حتى 21 يناير 2027'],
  accepted: ['إجمالي العرض: 45,000 ج.م', 'تم قبول العرض'],
};

test.each([
  ['valid', {}, BEFORE_EXPIRY_MS],
  ['valid', {}, null],
  ['valid', { offerResponses: [{ ...ACCEPTANCE, requestNumber: 'Q-000001' }] }, BEFORE_EXPIRY_MS],
  ['expired', {}, AFTER_EXPIRY_MS],
  ['accepted', ACCEPTED, AFTER_EXPIRY_MS],
  ['accepted', { ...ACCEPTED, status: 'closed' }, AFTER_EXPIRY_MS],
  ['accepted', { status: 'closed', isSold: true }, AFTER_EXPIRY_MS],
  ['closed', { status: 'closed' }, BEFORE_EXPIRY_MS],
  ['closed', { ...ACCEPTED, status: 'closed', isSold: false }, BEFORE_EXPIRY_MS],
  ['cancelled', { ...ACCEPTED, status: 'cancelled' }, BEFORE_EXPIRY_MS],
  ['replaced', { status: 'cancelled', replacedByRequestId: 'copy' }, BEFORE_EXPIRY_MS],
])('the offer and its message read as %s for %j at %s', (expectedState, fields, nowMs) => {
  const request = {
    number: 'Q-000123',
    status: 'offer_sent',
    guest: { name: 'عميل تجريبي' },
    offer: buildOffer({ validUntil: '2027-01-21' }),
    ...fields,
  };
  expect(getOfferState(request, request.offer, nowMs)).toBe(expectedState);
  const messageLines = createCustomerMessage(request, nowMs).replaceAll('\u00a0', ' ').split('\n');
  expect(messageLines.slice(2)).toEqual(EXPECTED_MESSAGE_LINES[expectedState] ?? []);
});

test.each([
  [{ replacesNumber: 'Q-000122' }, 'يحلّ محل الطلب Q-000122'],
  [{ replacedByNumber: 'Q-000124' }, 'حلّ الطلب Q-000124 محل هذا الطلب'],
])("a guest's message and document name the linked request of %j", (fields, expectedText) => {
  const offer = buildOffer({ company: {} });
  const request = { number: 'Q-000123', guest: { name: 'عميل' }, items: [], offer, ...fields };
  const { html } = createOfferDocument({ request, offer, nowMs: BEFORE_EXPIRY_MS });
  expect(html.replace(/<\/?bdi>/g, '')).toContain(expectedText);
  expect(createCustomerMessage(request, BEFORE_EXPIRY_MS)).toContain(expectedText);
});
