/** The plan of a picked file, made again after each of the user's corrections. */
import { useMemo, useState } from 'react';

import { applyRemovals, planCatalogImport } from '../../utils/catalogSheet';

const NO_CORRECTIONS = { columnRoles: {}, fills: {}, conversions: {} };

/** A new plan may remove other values, so it needs a confirmation of its own. */
function createState({ file, catalog, corrections }) {
  const plan = planCatalogImport(file.sheets, catalog, corrections);
  return { file, catalog, corrections, plan, isRemovalConfirmed: false };
}

export function useImportPlan() {
  const [state, setState] = useState({});
  const { file, catalog, corrections, plan, isRemovalConfirmed } = state;
  const rows = useMemo(
    () => (isRemovalConfirmed ? applyRemovals(plan.rows) : (plan?.rows ?? [])),
    [plan, isRemovalConfirmed],
  );

  function addCategory(category) {
    const categoriesById = new Map(catalog.categoriesById).set(category.id, category);
    setState((current) =>
      createState({ ...current, catalog: { ...current.catalog, categoriesById } }),
    );
  }

  return {
    rows,
    /** Throws when `pickedFile` is unusable, and then keeps the current plan. */
    openFile(pickedFile, fetchedCatalog) {
      const fileNumber = (file?.fileNumber ?? 0) + 1;
      setState(
        createState({
          file: { ...pickedFile, fileNumber },
          catalog: fetchedCatalog,
          corrections: NO_CORRECTIONS,
        }),
      );
    },
    preview: plan && {
      ...plan,
      ...corrections,
      fileName: file.fileName,
      fileNumber: file.fileNumber,
      categoriesById: catalog.categoriesById,
      isRemovalConfirmed,
      setRemovalConfirmed: (isConfirmed) => setState({ ...state, isRemovalConfirmed: isConfirmed }),
      applyCorrections: (changes) =>
        setState(createState({ ...state, corrections: { ...corrections, ...changes } })),
      addCategory,
    },
  };
}
