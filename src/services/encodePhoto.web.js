/**
 * In a browser, expo-image-manipulator resamples in JavaScript and never frees a PNG copy of each
 * result, which a bulk upload cannot afford. The canvas does the same work natively.
 */
export async function encodePhoto({ file }, { format, maxEdge, quality }) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const dataUrl = canvas.toDataURL(`image/${format}`, quality);
  const [, mimeType, base64] = dataUrl.split(/^data:|;base64,/);
  return { base64, mimeType };
}
