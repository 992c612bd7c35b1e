import { toBase64 } from '@exodus/bytes/base64.js';

/** Returns a fetched image in the form that `encodePhoto` takes. */
export async function readImageResponse(response) {
  const base64 = toBase64(new Uint8Array(await response.arrayBuffer()));
  return { uri: `data:${response.headers.get('Content-Type')};base64,${base64}` };
}
