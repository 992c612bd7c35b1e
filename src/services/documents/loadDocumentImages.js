/**
 * A document's images are inlined. The print view waits without a limit for a remote image, and on
 * iOS it cannot load a local file.
 */
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import { fetchImage } from './fetchImage';

const IMAGE_TIMEOUT_MS = 5000;

// Both print at over 300 dpi. A PDF keeps a JPEG as it is, and stores other formats without loss.
const LOGO_OPTIONS = { rendition: 'zoom', format: 'png', maxEdge: 720 };
const STONE_OPTIONS = { rendition: 'thumbnail', format: 'jpeg', maxEdge: 240, quality: 0.8 };

async function fetchDataUrl(mediaStore, imageKey, options) {
  const { base64, mimeType } = await fetchImage(mediaStore, imageKey, options);
  return `data:${mimeType};base64,${base64}`;
}

/**
 * Resolves to the data URLs `{ logoUrl, stoneUrls }` of an offer, the latter by product id. An
 * image that fails or times out is null, and the document prints without it.
 */
export async function loadDocumentImages({ company, stones = {} }, mediaStore) {
  const loadImage = async (imageKey, options) =>
    imageKey
      ? runWithTimeout(fetchDataUrl(mediaStore, imageKey, options), IMAGE_TIMEOUT_MS).catch(
          () => null,
        )
      : null;
  const [logoUrl, ...stoneEntries] = await Promise.all([
    loadImage(company.logoImageKey, LOGO_OPTIONS),
    ...Object.entries(stones).map(async ([productId, { imageKey }]) => [
      productId,
      await loadImage(imageKey, STONE_OPTIONS),
    ]),
  ]);
  return { logoUrl, stoneUrls: Object.fromEntries(stoneEntries) };
}
