import { DomainError } from '@marmar/domain/errors';

import { encodePhoto } from '../encodePhoto';
import { readImageResponse } from './readImageResponse';

/** Resolves to `{ base64, mimeType }` of a stored image, encoded with the options of `encodePhoto`. */
export async function fetchImage(mediaStore, imageKey, { rendition, ...encodingOptions }) {
  const response = await fetch(mediaStore.urlFor(imageKey, rendition)).catch((error) => {
    throw new DomainError('unreachable', `image ${imageKey} failed to load: ${error.message}`);
  });
  if (!response.ok) throw new Error(`image ${imageKey} has HTTP status ${response.status}`);
  return encodePhoto(await readImageResponse(response), encodingOptions);
}
