/** Creates or edits `settings/company`. */
import { companyFieldSchemas, saveCompanySettingsSchema } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';
import { preserveCompanyAtUpgrade } from '../requests/offerCompany.js';
import { mergeStoredFields } from './mergeStoredFields.js';

const FIELD_NAMES = Object.keys(companyFieldSchemas);

export const saveCompanySettings = defineCallable({
  roles: ['admin'],
  schema: saveCompanySettingsSchema,
  execute: ({ data: { expectedRevision, settings } }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc('settings/company'));
      const storedRevision = snapshot.get('revision') ?? 0;
      const { document, isUnchanged } = mergeStoredFields(snapshot, settings, FIELD_NAMES);
      if (isUnchanged) return { revision: storedRevision };
      assertRevision(expectedRevision, storedRevision);
      const revision = storedRevision + 1;
      await preserveCompanyAtUpgrade(transaction, snapshot, { firestore });
      transaction.set(snapshot.ref, { ...document, revision });
      // Every app listens to this counter, and refreshes its stored contact details on a change.
      transaction.set(
        firestore.doc('counters/catalog'),
        { companyRevision: revision },
        { merge: true },
      );
      return { revision };
    }),
});
