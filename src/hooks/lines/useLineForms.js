import { roomsSchema } from '@marmar/domain';
import { useEffect, useMemo, useState } from 'react';

import { useActiveProducts, useCatalog } from '../../context/CatalogContext';
import { createLineSheetSchema } from '../../utils/lineForm/createLineSheetSchema';
import { createLineSheetValues, createRoomValues } from '../../utils/lineForm/lineSheetValues';
import { useSchemaForm } from '../useSchemaForm';
import { useLineDraft } from './useLineDraft';

/** The forms of a line and of its area calculator. What is typed is stored until `removeDraft`. */
export function useLineForms({ product, initialLine, isNew }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const alternatives = useActiveProducts(initialLine.alternativeProductIds ?? []);
  const [initialValues] = useState(() => {
    const lineValues = createLineSheetValues(initialLine, [product, ...alternatives], isNew);
    return { lineValues, roomValues: createRoomValues(lineValues.roomPlan ?? undefined) };
  });
  const { restoredDraft, saveDraft, removeDraft } = useLineDraft({
    productId: product.id,
    isNew,
    initialLine,
  });
  const { lineValues, roomValues } = restoredDraft ?? initialValues;
  const schema = useMemo(
    () => createLineSheetSchema(product, productsById),
    [product, productsById],
  );
  const lineForm = useSchemaForm(schema, lineValues);
  const roomsForm = useSchemaForm(roomsSchema, roomValues);
  const [isCalculating, setIsCalculating] = useState(restoredDraft?.isCalculating ?? false);
  const [isDirty, setIsDirty] = useState(Boolean(restoredDraft));

  useEffect(() => {
    const initialText = JSON.stringify(initialValues);
    function storeValues() {
      // The text is also a copy: react-hook-form mutates its values in place.
      const text = JSON.stringify({
        lineValues: lineForm.getValues(),
        roomValues: roomsForm.getValues(),
      });
      setIsDirty(text !== initialText);
      saveDraft(text === initialText ? null : { ...JSON.parse(text), isCalculating });
    }
    storeValues();
    const unsubscribers = [lineForm, roomsForm].map((form) =>
      form.subscribe({ formState: { values: true }, callback: storeValues }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [initialValues, isCalculating, lineForm, roomsForm, saveDraft]);

  return {
    schema,
    lineForm,
    roomsForm,
    isCalculating,
    setIsCalculating,
    isDirty,
    isRestored: Boolean(restoredDraft),
    removeDraft,
  };
}
