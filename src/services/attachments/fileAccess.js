/** Reads a picked file, and opens a downloaded one. Base64 is converted in native code. */
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createOutputFile } from '../files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function readBase64(asset) {
  return new File(asset.uri).base64();
}

/** The share sheet saves a file, and on iOS also lists the apps that open it. */
export async function openFile({ fileName, mimeType, base64 }) {
  const file = createOutputFile(fileName);
  file.write(base64, { encoding: 'base64' });
  const shareFile = () => shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  if (Platform.OS !== 'android') return shareFile();
  // It rejects when no installed app opens the type, which is usual for DWG.
  return startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(shareFile);
}
