/** Replaces `settings/company`. */
import { saveCompanySettingsSchema } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';
import { matchesStoredFields } from './matchesStoredFields.js';

export const saveCompanySettings = defineCallable({
  roles: ['admin'],
  schema: saveCompanySettingsSchema,
  execute: ({ data: { expectedRevision, settings } }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc('settings/company'));
      const storedRevision = snapshot.get('revision') ?? 0;
      if (matchesStoredFields(snapshot, settings)) return { revision: storedRevision };
      assertRevision(expectedRevision, storedRevision);
      const revision = storedRevision + 1;
      transaction.set(snapshot.ref, { ...settings, revision });
      return { revision };
    }),
});
