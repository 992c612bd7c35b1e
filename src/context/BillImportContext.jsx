/** The bill of quantities under review. Rows that did not enter the cart persist across restarts. */
import { createContext, useContext } from 'react';

import { usePersistedStore } from './usePersistedStore';

export const EMPTY_BILL = { rows: [], ignoredRows: [] };

const BillImportContext = createContext(null);

export function BillImportProvider({ children }) {
  return (
    <BillImportContext value={usePersistedStore('billImport', EMPTY_BILL)}>
      {children}
    </BillImportContext>
  );
}

export function useBillStore() {
  return useContext(BillImportContext);
}
