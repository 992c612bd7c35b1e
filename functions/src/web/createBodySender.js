import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const ENCODERS = {
  // The default quality of 11 takes seconds for a large catalog.
  br: (text) =>
    promisify(brotliCompress)(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: promisify(gzip),
  identity: (text) => text,
};

/** Returns `sendBody(request, response)` for generated text. Each encoding is computed once. */
export function createBodySender(type, text) {
  const etag = `W/"${createHash('sha256').update(text).digest('base64url')}"`;
  const bodiesByEncoding = {};
  return async function sendBody(request, response) {
    const encoding = ['br', 'gzip'].find((name) => request.acceptsEncodings(name)) ?? 'identity';
    bodiesByEncoding[encoding] ??= ENCODERS[encoding](text);
    const body = await bodiesByEncoding[encoding];
    if (encoding !== 'identity') response.set('Content-Encoding', encoding);
    response.set({ 'Cache-Control': 'public, no-cache', ETag: etag, Vary: 'Accept-Encoding' });
    response.type(type).send(body);
  };
}
