/** Reads a picked document, and hands a generated file to the system share sheet. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readDocumentBytes(asset) {
  return new File(asset.uri).bytes();
}

export async function saveFile({ fileName, bytes, mimeType, uniformTypeIdentifier }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier, dialogTitle: fileName });
}
