import { Asset } from 'expo-asset';

const sampleImages = require.context('./sample-catalog/images', false, /\.webp$/);
const samplePaths = new Set(sampleImages.keys());

/** Returns null when `imageKey` names no bundled sample image. */
export function getSampleImageUrl(imageKey, rendition) {
  const samplePath = `./${imageKey}.webp`;
  if (!samplePaths.has(samplePath)) return null;
  const { uri } = Asset.fromModule(sampleImages(samplePath));
  // The preview server sends a thumbnail by default. Metro ignores the parameter.
  return rendition === 'zoom' ? `${uri}${uri.includes('?') ? '&' : '?'}rendition=zoom` : uri;
}
