/**
 * A source is `{ selector }` for `inboxEntryApi`, `{ filter, range? }` for `requestApi`, or both.
 * Until the migration is complete, only `requestApi` finds every request.
 */
import {
  getPhoneKey,
  listQuerySearchKeys,
  parseRequestNumber,
  REQUEST_STATUSES,
} from '@marmar/domain';

const createNumberSource = (sequenceNumber) => ({
  selector: { sequenceNumber },
  filter: {},
  range: { afterCursor: sequenceNumber + 1, endCursor: sequenceNumber },
});

/** Digits may be both a request's number, which is the `pinnedSource`, and the end of a phone. */
export function createSearchSources(searchText) {
  const sequenceNumber = parseRequestNumber(searchText);
  const searchKeys = listQuerySearchKeys(searchText);
  // Text without letters or digits matches number 0: none.
  if (searchKeys.length === 0 || (sequenceNumber && /[#q]/i.test(searchText)))
    return { source: createNumberSource(sequenceNumber ?? 0) };
  const phoneKey = getPhoneKey(searchText);
  return {
    pinnedSource: sequenceNumber ? createNumberSource(sequenceNumber) : undefined,
    source: {
      // A customer whose request was marked by mistake is still found by their phone.
      selector: { searchKeys, includesSpam: /^\d+$/.test(searchKeys.join(' ')) },
      ...(phoneKey && { filter: { phoneKey } }),
    },
  };
}

export function createViewSource(selector) {
  const { view, assigneeId } = selector;
  const status = REQUEST_STATUSES.find((name) => name === view);
  return view === 'all' || status ? { selector, filter: { status, assigneeId } } : { selector };
}
