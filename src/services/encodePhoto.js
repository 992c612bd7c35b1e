import { ImageManipulator } from 'expo-image-manipulator';

/** Resolves to `{ base64, mimeType }` of the upright photo, at most `maxEdge` pixels on a side. */
export async function encodePhoto({ uri }, { format, maxEdge, quality }) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(image.width > image.height ? { width: maxEdge } : { height: maxEdge });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { base64 } = await image.saveAsync({ format, compress: quality, base64: true });
    return { base64, mimeType: `image/${format}` };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
