/** Creates or replaces `settings/pricing`. */
import { isDeepStrictEqual } from 'node:util';

import { savePricingSettingsSchema } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';

export const savePricingSettings = defineCallable({
  roles: ['admin'],
  schema: savePricingSettingsSchema,
  execute: ({ data: { expectedRevision, settings } }, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc('settings/pricing'));
      const { revision = 0, ...storedSettings } = snapshot.data() ?? {};
      if (isDeepStrictEqual(settings, storedSettings)) return { revision };
      assertRevision(expectedRevision, revision);
      transaction.set(snapshot.ref, { ...settings, revision: revision + 1 });
      return { revision: revision + 1 };
    }),
});
