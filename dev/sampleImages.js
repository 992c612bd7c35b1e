import { Asset } from 'expo-asset';

const sampleImages = require.context('./sample-catalog/images', false, /\.webp$/);
const samplePaths = new Set(sampleImages.keys());

/** Returns null when `imageKey` names no bundled sample image. */
export function getSampleImageUrl(imageKey) {
  const samplePath = `./${imageKey}.webp`;
  return samplePaths.has(samplePath) ? Asset.fromModule(sampleImages(samplePath)).uri : null;
}
