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
  planCatalogImport,
} from '../../utils/catalogSheet';
import { useUnloadGuard } from '../navigation/useUnloadGuard';
import { useAsyncAction } from '../useAsyncAction';

const INITIAL_PROGRESS = { isStarted: false, sentCount: 0, rejections: [] };

const mergeChanges = (documentsById, changedDocuments) =>
  new Map([...documentsById, ...indexById(changedDocuments)]);

export function useCatalogTransfer() {
  const { catalogApi, catalogImportApi, priceApi, spreadsheets } = useServices();
  const localCatalog = useCatalog((catalog) => catalog);
  const [plan, setPlan] = useState(null);
  const [{ isStarted, sentCount, rejections }, setProgress] = useState(INITIAL_PROGRESS);
  const edits = useMemo(() => listPlannedEdits(plan?.rows ?? []), [plan]);
  const rows = useMemo(() => applyRejections(plan?.rows ?? [], rejections), [plan, rejections]);

  /** Prices are read last, so they are never older than the revision that an edit expects. */
  async function fetchCatalog() {
    const changes = await catalogApi.fetchChanges(localCatalog.revision);
    return {
      productsById: mergeChanges(localCatalog.productsById, changes.products),
      categoriesById: mergeChanges(localCatalog.categoriesById, changes.categories),
      pricesById: await priceApi.fetchAllPrices(),
    };
  }

  const exportAction = useAsyncAction(async () =>
    spreadsheets.saveWorkbook('marmar-catalog', createCatalogSheets(await fetchCatalog())),
  );

  const pickAction = useAsyncAction(async () => {
    const file = await spreadsheets.pickTableFile(CATALOG_FILE_LIMITS);
    if (!file) return;
    setPlan({
      planNumber: (plan?.planNumber ?? 0) + 1,
      fileName: file.fileName,
      ...planCatalogImport(file.sheets, await fetchCatalog()),
    });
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
    preview: plan && {
      ...plan,
      rows,
      sentCount,
      editCount: edits.length,
      isStarted,
      isComplete: sentCount > 0 && sentCount === edits.length,
    },
  };
}
