/** The form for a line, and the area calculator that fills in its quantity. */
import {
  calculateRoomsAreaM2,
  createLine,
  createLineFormValues,
  createProductLineSchema,
  roomsSchema,
} from '@marmar/domain';
import { useEffect, useMemo, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { FieldRow } from '../form';
import { Sheet } from '../sheet';
import { AppButton, ErrorNotice } from '../ui';
import { LineFields } from './LineFields';
import { DEFAULT_ROOM_VALUES, RoomFields } from './RoomFields';

/** `onSubmit` receives a line; an error that it throws is shown and the form is kept. */
export function LineSheet({ product, initialLine, submitLabel, onSubmit, onClose }) {
  const schema = useMemo(() => createProductLineSchema(product), [product]);
  const lineForm = useSchemaForm(
    schema,
    createLineFormValues(initialLine ?? { unit: 'm2', thicknessMm: product.thicknessesMm[0] }),
  );
  const { handleSubmit, formState, setValue, trigger } = lineForm;
  const roomsForm = useSchemaForm(roomsSchema, DEFAULT_ROOM_VALUES);
  const [isCalculating, setIsCalculating] = useState(false);
  const saveAction = useAsyncAction((lineValues) => onSubmit(createLine(product, lineValues)));
  const submitLine = handleSubmit(saveAction.run);
  const isEditing = Boolean(initialLine);

  useEffect(() => {
    if (isEditing) trigger();
  }, [isEditing, trigger]);

  const applyArea = roomsForm.handleSubmit((roomValues) => {
    setValue('unit', 'm2', { shouldDirty: true });
    setValue('quantity', String(calculateRoomsAreaM2(roomValues)), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsCalculating(false);
  });

  const calculatorFooter = (
    <FieldRow>
      <AppButton
        variant="secondary"
        label={strings.common.back}
        onPress={() => setIsCalculating(false)}
      />
      <AppButton label={strings.cart.applyArea} onPress={applyArea} />
    </FieldRow>
  );
  const lineFooter = (
    <>
      <ErrorNotice error={saveAction.error} />
      <AppButton label={submitLabel} onPress={submitLine} />
    </>
  );

  return (
    <Sheet
      title={isCalculating ? strings.cart.calculatorTitle : product.nameAr}
      subtitle={isCalculating ? strings.cart.calculatorHint : strings.cart.lineFormHint}
      headerStart={<StoneImage imageKey={product.imageKeys[0]} size={48} />}
      isDirty={[formState.isDirty, roomsForm.formState.isDirty].includes(true)}
      onClose={onClose}
      footer={isCalculating ? calculatorFooter : lineFooter}
    >
      {isCalculating ? (
        <RoomFields form={roomsForm} onSubmit={applyArea} />
      ) : (
        <LineFields
          form={lineForm}
          product={product}
          onOpenCalculator={() => setIsCalculating(true)}
          onSubmit={submitLine}
        />
      )}
    </Sheet>
  );
}
