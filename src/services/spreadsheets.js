/** Picks and saves spreadsheet files. Both run on the device. */
import { DomainError, getCairoDate } from '@marmar/domain';
import { getDocumentAsync } from 'expo-document-picker';

import { assertByteCount, readTableBytes, writeWorkbook } from '../utils/table';
import { readDocumentBytes, saveFile } from './files';

export const spreadsheets = {
  /** Resolves to `{ fileName, sheets }`, or null when the user cancels. See `readTableBytes`. */
  async pickTableFile(limits) {
    // No type filter: providers and chat apps label CSV files with many different MIME types.
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [asset] = assets;
    assertByteCount(asset.size ?? 0, limits);
    try {
      const sheets = await readTableBytes(await readDocumentBytes(asset), limits);
      return { fileName: asset.name, sheets };
    } catch (error) {
      if (error instanceof DomainError) throw error;
      throw new DomainError('table-file-corrupt', `file is unreadable: ${error.message}`);
    }
  },

  /** Saves `sheets` (see `writeWorkbook`) as `<baseName>-<today>.xlsx`. */
  async saveWorkbook(baseName, sheets) {
    await saveFile({
      fileName: `${baseName}-${getCairoDate(new Date())}.xlsx`,
      bytes: await writeWorkbook(sheets),
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      uniformTypeIdentifier: 'org.openxmlformats.spreadsheetml.sheet',
    });
  },
};
