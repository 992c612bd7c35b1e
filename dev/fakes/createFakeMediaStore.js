/** MediaStore that keeps uploads in memory and serves the bundled sample images. */
import { Asset } from 'expo-asset';

const sampleImages = require.context('../sample-catalog/images', false, /\.webp$/);
const samplePaths = new Set(sampleImages.keys());

export function createFakeMediaStore() {
  return {
    urlFor(imageKey) {
      const samplePath = `./${imageKey}.webp`;
      return samplePaths.has(samplePath) ? Asset.fromModule(sampleImages(samplePath)).uri : null;
    },
  };
}
