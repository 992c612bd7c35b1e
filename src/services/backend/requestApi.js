/** Live reads of numbered requests, for their owner and for staff. */
import { DOCUMENT_ID_PATTERN } from '@marmar/domain/documentId';
import { collection, doc, getDocFromServer, orderBy, query, where } from 'firebase/firestore';

import { createPageConstraints, watchDocument, watchQuery } from './documents';

/** The requests whose fields equal the defined values of `filter`, newest first. */
export function createRequestQuery(firestore, filter, ...constraints) {
  return query(
    collection(firestore, 'requests'),
    ...Object.entries(filter)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => where(field, '==', value)),
    orderBy('sequenceNumber', 'desc'),
    ...constraints,
  );
}

export const getInternalReference = (firestore, requestId) =>
  doc(firestore, 'requests', requestId, 'internal', 'staff');

export function createRequestApi({ auth, firestore, migrations }) {
  const { migrateRequest } = migrations;
  return {
    /** Reports null for a malformed `id`, and for a request that is missing or not yet numbered. */
    watchRequest(id, onData, onError) {
      if (!DOCUMENT_ID_PATTERN.test(id ?? '')) {
        onData(null);
        return () => {};
      }
      return watchDocument(
        doc(firestore, 'requests', id),
        (request) => onData(request?.number ? migrateRequest(request) : null),
        onError,
        (snapshot) => auth.currentUser !== null && snapshot.get('userId') === auth.currentUser.uid,
      );
    },
    /** The `company` of an offer that version 1.1.0 sent, until the migration has stored it. */
    async fetchCompanyAtUpgrade() {
      // In this order, because the save that changes the first document creates the second.
      const settings = await getDocFromServer(doc(firestore, 'settings/company'));
      const upgradeCopy = await getDocFromServer(doc(firestore, 'settings/companyAtUpgrade'));
      return upgradeCopy.data() ?? settings.data() ?? {};
    },
    watchRequestPage(filter, range, onData, onError) {
      const constraints = createPageConstraints(range);
      return watchQuery(
        createRequestQuery(firestore, filter, ...constraints),
        (requests) => onData(requests.map(migrateRequest)),
        onError,
      );
    },
  };
}
