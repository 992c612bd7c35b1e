import { saveFile } from './files';

/** Opens the browser's share sheet, or downloads the file in a browser that cannot share one. */
export async function shareFile({ text, ...file }) {
  const files = [new File([file.bytes], file.fileName, { type: file.mimeType })];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  return navigator.share({ files, text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
