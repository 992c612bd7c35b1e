import {
  addCalendarDays,
  DomainError,
  getCairoDate,
  MAX_FOLLOW_UP_DAYS,
  setFollowUpDateSchema,
  STAFF_ROLES,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { assertNotFinal, readRequest, updateInternal } from '../requests/requestDocuments.js';
import { deriveEntryFields, writeEntryFields } from './inboxEntries.js';

function createFollowUp(date, now) {
  const minDate = getCairoDate(now);
  const maxDate = addCalendarDays(minDate, MAX_FOLLOW_UP_DAYS);
  if (date < minDate || date > maxDate) {
    throw new DomainError(
      'follow-up-range',
      `followUpDate must be from ${minDate} to ${maxDate}, got ${date}`,
    );
  }
  return { date, setAt: Timestamp.fromDate(now) };
}

/** A null `followUpDate` removes the date. The document that the customer reads is not written. */
export const setFollowUpDate = defineCallable({
  roles: STAFF_ROLES,
  schema: setFollowUpDateSchema,
  execute: ({ data: { requestId, followUpDate } }, dependencies) =>
    dependencies.firestore.runTransaction(async (transaction) => {
      const { request, internal } = await readRequest(transaction, requestId, dependencies);
      assertNotFinal(request);
      const followUp = followUpDate && createFollowUp(followUpDate, dependencies.getNow());
      const fields = deriveEntryFields({ ...request, staffMarks: { followUp } });
      writeEntryFields(transaction, request, fields, dependencies);
      return {
        internalRevision: updateInternal(transaction, internal, { followUp }, dependencies),
      };
    }),
});
