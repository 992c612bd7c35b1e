import { useCallback, useMemo } from 'react';

import { useBillStore } from '../../context/BillImportContext';
import { useCatalog } from '../../context/CatalogContext';
import { useLineList } from '../../context/LineListContext';
import { useCartList } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { useStoreSelector } from '../../state/useStoreSelector';
import { planImport, restoreIgnoredRow, selectRows } from '../../utils/quantityTable';
import { useSearchIndex } from '../catalog/useSearchIndex';

const changeRow = (rows, rowId, changes) =>
  rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row));

/** The stored bill's import plan, and the edits that the review screen makes to it. */
export function useBillReview() {
  const billStore = useBillStore();
  const { rows, ignoredRows, hiddenCounts } = useStoreSelector(billStore, (state) => state.value);
  const searchIndex = useSearchIndex();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const cartLines = useCartList((list) => list.lines);
  const { getLines, updateLines } = useLineList();
  const { showError } = useToast();
  const plan = useMemo(
    () => planImport(cartLines, rows, productsById),
    [cartLines, productsById, rows],
  );

  const updateRow = useCallback(
    (rowId, changes) =>
      billStore.update((bill) => ({ ...bill, rows: changeRow(bill.rows, rowId, changes) })),
    [billStore],
  );

  const restoreRow = useCallback(
    (row) => billStore.update((bill) => restoreIgnoredRow(bill, row, searchIndex)),
    [billStore, searchIndex],
  );

  // Rows that did not fit are postponed explicitly, so a freed line waits for the user's choice.
  const setRowIncluded = useCallback(
    (rowId, isIncluded) => {
      const pinnedRows = planImport(
        getLines(),
        billStore.getState().value.rows,
        productsById,
      ).entries.map(({ row, status }) =>
        status === 'postponed' && row.decision !== 'postpone'
          ? { ...row, decision: 'postpone' }
          : row,
      );
      const nextRows = changeRow(pinnedRows, rowId, {
        decision: isIncluded ? 'include' : 'postpone',
      });
      const postponedRows = selectRows(planImport(getLines(), nextRows, productsById), 'postponed');
      if (postponedRows.some((row) => row.decision === 'include')) showError('cart-full');
      else billStore.update((bill) => ({ ...bill, rows: nextRows }));
    },
    [billStore, getLines, productsById, showError],
  );

  function fillMissingUnits(unit) {
    billStore.update((bill) => ({
      ...bill,
      rows: bill.rows.map((row) => (row.line.unit ? row : { ...row, line: { ...row.line, unit } })),
    }));
  }

  function confirmImport() {
    const remainingRows = selectRows(plan, 'invalid', 'postponed').map((row) => ({
      ...row,
      decision: 'include',
    }));
    updateLines(() => plan.items);
    billStore.update(() => ({ rows: remainingRows, ignoredRows: [] }));
  }

  return {
    plan,
    ignoredRows,
    hiddenCounts,
    updateRow,
    restoreRow,
    setRowIncluded,
    fillMissingUnits,
    confirmImport,
  };
}
