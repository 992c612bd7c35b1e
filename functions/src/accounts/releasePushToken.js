import { pushRegistrationSchema } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { parseArguments } from '../callable.js';

/**
 * Removes a device's push token from a profile. The token is the credential: a device that signed
 * out offline has no session when it reconnects. The response never tells whether it matched.
 */
export async function releasePushToken(request, { firestore }) {
  const { userId, token } = parseArguments(pushRegistrationSchema, request.data);
  const snapshot = await firestore.doc(`users/${userId}`).get();
  if (snapshot.get('pushTokens')?.includes(token))
    await snapshot.ref.update({ pushTokens: FieldValue.arrayRemove(token) });
  return null;
}
