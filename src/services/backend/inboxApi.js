/** Staff-only reads of requests. */
import { getDocsFromServer, limit, startAfter } from 'firebase/firestore';

import { convertDocument, watchDocument } from './documents';
import { createRequestQuery, getInternalReference } from './requestApi';

const EXPORT_PAGE_SIZE = 500;

export function createInboxApi({ firestore, migrations }) {
  const { migrateInternal, migrateRequest } = migrations;
  return {
    /** Resolves to every request that matches `filter`, newest first. */
    async fetchRequests(filter) {
      const requests = [];
      let page;
      do {
        const cursor = page ? [startAfter(page.docs.at(-1))] : [];
        page = await getDocsFromServer(
          createRequestQuery(firestore, filter, ...cursor, limit(EXPORT_PAGE_SIZE)),
        );
        requests.push(...page.docs.map(convertDocument).map(migrateRequest));
      } while (page.size === EXPORT_PAGE_SIZE);
      return requests;
    },
    /** A missing document is reported as revision 0. */
    watchInternalDocument: (requestId, onData, onError) =>
      watchDocument(
        getInternalReference(firestore, requestId),
        (internal) => onData(migrateInternal(internal ?? { revision: 0 })),
        onError,
      ),
  };
}
