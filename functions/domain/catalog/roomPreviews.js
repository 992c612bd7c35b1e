/** A room preview is an image whose key derives from everything that determines its pixels. */

/** Each is also a value of `suitableUses`. */
export const ROOM_SCENES = ['floor', 'kitchen', 'stairs', 'bathroom'];

// Images are cached as immutable, so a change of the layers or the formula needs a new version.
const PREVIEW_VERSION = 1;

export const getPreviewKey = ({ textureImageKey, type }, scene) =>
  `${textureImageKey}_${type}_${scene}_v${PREVIEW_VERSION}`;

/** A product without `suitableUses` excludes no scene. */
export const isSceneSuitable = ({ suitableUses }, scene) =>
  !suitableUses?.length || suitableUses.includes(scene);

export const listProductScenes = (product) =>
  product.textureImageKey ? ROOM_SCENES.filter((scene) => isSceneSuitable(product, scene)) : [];
