/** Passes the thicknesses of a product list's filter or query to Add to quote. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useLineDraftStores } from '../../context/LineDraftsContext';

/** The preference is that of the list that was focused last, until that list unmounts. */
export function useThicknessPreference(thicknessesMm) {
  const { sheetStore } = useLineDraftStores();
  const storedThicknessesRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      storedThicknessesRef.current = thicknessesMm;
      sheetStore.setState({ preferredThicknessesMm: thicknessesMm });
    }, [sheetStore, thicknessesMm]),
  );
  useEffect(
    () => () => {
      if (sheetStore.getState().preferredThicknessesMm === storedThicknessesRef.current)
        sheetStore.setState({ preferredThicknessesMm: [] });
    },
    [sheetStore],
  );
}

/** Returns `{ thicknessMm }` with the first preferred thickness that `product` has, or `{}`. */
export function usePreferredLineFields(product) {
  const { preferredThicknessesMm } = useLineDraftStores().sheetStore.getState();
  const thicknessMm = preferredThicknessesMm.find((value) =>
    product?.thicknessesMm.includes(value),
  );
  return thicknessMm ? { thicknessMm } : {};
}
