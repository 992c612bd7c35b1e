/** Reads a picked document, and hands a generated file to the system share sheet. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const OUTPUT_DIRECTORY_NAME = 'Shared';
// Where Expo's modules copy a picked file or write a converted photo.
const INPUT_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Returns an empty file for another app to read. It stays until `deleteCachedFiles`. */
export function createOutputFile(fileName) {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export async function deleteCachedFiles() {
  for (const name of [OUTPUT_DIRECTORY_NAME, ...INPUT_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function readDocumentBytes(asset) {
  return new File(asset.uri).bytes();
}

export async function saveFile({ fileName, bytes, mimeType, uniformTypeIdentifier }) {
  const file = createOutputFile(fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier, dialogTitle: fileName });
}
