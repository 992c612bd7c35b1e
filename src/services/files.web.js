/** Reads a picked document, and saves a generated file as a browser download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** A browser keeps no copy of a picked or generated file. */
export async function deleteCachedFiles() {}

export async function readDocumentBytes(asset) {
  URL.revokeObjectURL(asset.uri);
  return new Uint8Array(await asset.file.arrayBuffer());
}

export async function saveFile({ fileName, bytes, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
