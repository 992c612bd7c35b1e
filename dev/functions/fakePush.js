/** Fake push delivery. Records go to Firestore because each emulated function has its own process. */
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/v2/https';

const getMessageCollection = () => getFirestore().collection('devPushMessages');

export async function sendPush(tokens, text, data = {}) {
  await getMessageCollection().add({ tokens, text, data, sentAt: new Date().toISOString() });
  const acceptedCount = tokens.filter((token) => token.startsWith('fake:')).length;
  return { acceptedCount, rejectedTokens: [], failures: [] };
}

/** `GET ?token=…` returns `[{ id, tokens, text, data, sentAt }]` for that token, oldest first. */
export const listPushMessages = onRequest({ cors: true }, async (request, response) => {
  const { token } = request.query;
  if (typeof token !== 'string') {
    response.status(400).json({ error: 'query parameter "token" is required' });
    return;
  }
  const { docs } = await getMessageCollection()
    .where('tokens', 'array-contains', token)
    .orderBy('sentAt')
    .get();
  response.json(docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() })));
});
