import { getImageQuerySchema } from '@marmar/domain/catalog/images';

import { readRendition } from './readRendition.js';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Serves `?key=<imageKey>&rendition=<name>` to anyone. Only a found image may be cached. */
export async function getImage(request, response, { firestore }) {
  const sendError = (status, message) =>
    response.status(status).set('Cache-Control', 'no-store').type('text').send(message);

  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD');
    return sendError(405, `method must be GET or HEAD, got ${request.method}`);
  }
  const query = getImageQuerySchema.safeParse(request.query);
  if (!query.success) {
    return sendError(400, `query parameter "${query.error.issues[0].path[0]}" is invalid`);
  }
  const { key, rendition } = query.data;
  const bytes = await readRendition(firestore, key, rendition);
  if (!bytes) return sendError(404, `image ${key} does not exist`);
  return response
    .set({ 'Cache-Control': IMMUTABLE_CACHE_CONTROL, 'X-Content-Type-Options': 'nosniff' })
    .type('image/webp')
    .send(bytes);
}
