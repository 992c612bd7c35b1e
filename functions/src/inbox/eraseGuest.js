/** Erases a guest's personal details from every guest request with that phone. Idempotent. */
import { DomainError, eraseGuestSchema } from '@marmar/domain';

import { anonymizeRequest } from '../accounts/anonymizeRequest.js';
import { awaitAll } from '../awaitAll.js';
import { defineCallable } from '../callable.js';
import { readRequest } from '../requests/requestDocuments.js';

/** Returns a Map of request id to `guest`. An account's requests end with the account instead. */
async function findGuestRequests({ phoneKey, guest }, { firestore }) {
  const requests = firestore.collection('requests').select('number', 'guest');
  // A request that is not migrated yet may have another `phoneKey` for the same phone.
  const results = await awaitAll([
    requests.where('phoneKey', '==', phoneKey).get(),
    requests.where('guest.phone', '==', guest.phone).get(),
  ]);
  return new Map(
    results
      .flatMap(({ docs }) => docs)
      .filter((snapshot) => snapshot.get('number') && snapshot.get('guest'))
      .map((snapshot) => [snapshot.id, snapshot.get('guest')]),
  );
}

export const eraseGuest = defineCallable({
  roles: ['admin'],
  schema: eraseGuestSchema,
  async execute({ data: { requestId } }, dependencies) {
    const { request } = await dependencies.firestore.runTransaction((transaction) =>
      readRequest(transaction, requestId, dependencies),
    );
    if (request.userId)
      throw new DomainError('sender-has-account', `request ${requestId} belongs to an account`);
    if (!request.guest) return { erasedCount: 0 };

    const guestsById = await findGuestRequests(request, dependencies);
    const otherIds = [...guestsById.keys()].filter((id) => id !== requestId);
    // `requestId` is last, because a retry finds the others through its phone.
    for (const id of [...otherIds, requestId])
      await anonymizeRequest(id, [...guestsById.values()], dependencies);
    return { erasedCount: guestsById.size };
  },
});
