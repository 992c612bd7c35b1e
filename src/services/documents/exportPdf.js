/** Renders a document to a PDF file and opens the share sheet. */
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PRINT_PAGE } from '../../theme/printPage';
import { createOutputFile } from '../files';
import { addFontFaces } from './addFontFaces';
import { addWebKitPagination } from './addWebKitPagination';

const RENDER_TIMEOUT_MS = 60_000;

// The print web view cannot load local files.
async function readDataUrl(fontAsset) {
  const { localUri } = await fontAsset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

async function renderPdf(html) {
  const pagedHtml = Platform.OS === 'ios' ? addWebKitPagination(html) : html;
  // iOS takes the margins from these options, and Android from the document's @page rule.
  return printToFileAsync({
    ...PRINT_PAGE,
    // Without it, Android's web view scales the text by the phone's font size.
    textZoom: 100,
    html: await addFontFaces(pagedHtml, readDataUrl),
  });
}

export async function exportPdf({ html, baseName }) {
  const { uri } = await runWithTimeout(renderPdf(html), RENDER_TIMEOUT_MS);
  const namedFile = createOutputFile(`${baseName}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
