import { DomainError } from '@marmar/domain';
import * as Clipboard from 'expo-clipboard';

import { useServices } from '../../context/ServicesContext';
import { BILL_LIMITS, readBill, readBillText } from '../../utils/quantityTable';
import { useSearchIndex } from '../catalog/useSearchIndex';
import { useAsyncAction } from '../useAsyncAction';

/** Reads a bill of quantities and calls `onRead(bill)`, which may throw to refuse it. */
export function useBillReader(onRead) {
  const { spreadsheets } = useServices();
  const searchIndex = useSearchIndex();
  const { run, isPending, error } = useAsyncAction(async (readSource) => {
    const bill = await readSource();
    if (bill?.rows.length === 0) throw new DomainError('bill-empty', 'bill has no line rows');
    if (bill) onRead(bill);
  });

  async function readClipboard() {
    // A browser rejects the read when the user refuses the permission.
    const clipboardText = await Clipboard.getStringAsync().catch(() => '');
    if (!clipboardText) throw new DomainError('clipboard-empty', 'clipboard has no readable text');
    return readBillText(clipboardText, searchIndex);
  }

  async function readFile() {
    const file = await spreadsheets.pickTableFile(BILL_LIMITS);
    return file && readBill(file.sheets, searchIndex);
  }

  return {
    isPending,
    error,
    readText: (text) => run(() => readBillText(text, searchIndex)),
    readClipboard: () => run(readClipboard),
    readFile: () => run(readFile),
  };
}
