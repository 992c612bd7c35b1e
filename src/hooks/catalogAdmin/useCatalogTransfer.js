/** The state of the catalog's export, and of its import: pick a file, preview, write in batches. */
import { indexById } from '@marmar/domain/mergeById';
import { useMemo, useState } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import {
  applyRejections,
  CATALOG_FILE_LIMITS,
  createCatalogSheets,
  listPlannedEdits,
  splitCatalogSheets,
} from '../../utils/catalogSheet';
import { useUnloadGuard } from '../navigation/useUnloadGuard';
import { useAsyncAction } from '../useAsyncAction';
import { useImportPlan } from './useImportPlan';

const INITIAL_PROGRESS = { isStarted: false, sentCount: 0, rejections: [] };

const mergeChanges = (documentsById, changedDocuments) =>
  new Map([...documentsById, ...indexById(changedDocuments)]);

export function useCatalogTransfer() {
  const { catalogApi, catalogImportApi, priceApi, spreadsheets } = useServices();
  const localCatalog = useCatalog();
  const { rows: plannedRows, preview, openFile } = useImportPlan();
  const [{ isStarted, sentCount, rejections }, setProgress] = useState(INITIAL_PROGRESS);
  const edits = useMemo(() => listPlannedEdits(plannedRows), [plannedRows]);
  const rows = useMemo(() => applyRejections(plannedRows, rejections), [plannedRows, rejections]);

  /** Prices are read last, so they are never older than the revision that an edit expects. */
  async function fetchCatalog() {
    const changes = await catalogApi.fetchChanges(localCatalog.revision);
    return {
      productsById: mergeChanges(localCatalog.productsById, changes.products),
      categoriesById: mergeChanges(localCatalog.categoriesById, changes.categories),
      pricesById: await priceApi.fetchAllPrices(),
    };
  }

  const exportAction = useAsyncAction(async () => {
    const parts = splitCatalogSheets(createCatalogSheets(await fetchCatalog()));
    for (const [index, sheets] of parts.entries()) {
      const partSuffix = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : '';
      await spreadsheets.saveWorkbook(`marmar-catalog${partSuffix}`, sheets);
    }
  });

  const pickAction = useAsyncAction(async () => {
    const file = await spreadsheets.pickTableFile(CATALOG_FILE_LIMITS);
    if (!file) return;
    openFile(file, await fetchCatalog());
    setProgress(INITIAL_PROGRESS);
  });

  const importAction = useAsyncAction(() => {
    setProgress((progress) => ({ ...progress, isStarted: true }));
    return catalogImportApi.importProducts(edits.slice(sentCount), (batch) =>
      setProgress((progress) => ({
        ...progress,
        sentCount: progress.sentCount + batch.editCount,
        rejections: [...progress.rejections, ...batch.rejections],
      })),
    );
  });

  // Batches continue when the user leaves the screen, and stop when the browser tab closes.
  useUnloadGuard(importAction.isPending);

  return {
    exportAction,
    pickAction,
    importAction,
    preview: preview && {
      ...preview,
      rows,
      sentCount,
      editCount: edits.length,
      isStarted,
      isComplete: sentCount > 0 && sentCount === edits.length,
    },
  };
}
