/** The form for a line, and the area calculator that fills in its quantity. */
import { calculateRoomsAreaM2 } from '@marmar/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useLineForms } from '../../hooks/lines/useLineForms';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { FieldRow } from '../form';
import { Sheet } from '../sheet';
import { AppButton, ErrorNotice } from '../ui';
import { LineFields } from './LineFields';
import { RoomFields } from './RoomFields';

/**
 * `onSubmit` receives a line; an error that it throws is shown and the form is kept. A form that
 * `isNew` also offers stairs, whose riser line is a second argument. `onSubmitAndContinue` is the
 * same for a second button, which appears once the line has a purpose.
 */
export function LineSheet({
  product,
  initialLine,
  isNew = false,
  hasSkirtingOption = false,
  submitLabel,
  onSubmit,
  onSubmitAndContinue,
  onClose,
}) {
  const {
    schema,
    lineForm,
    roomsForm,
    isCalculating,
    setIsCalculating,
    isDirty,
    isRestored,
    removeDraft,
  } = useLineForms({ product, initialLine, isNew });
  const { control, handleSubmit, setValue, trigger } = lineForm;
  const hasPurpose = Boolean(useWatch({ control, name: 'purpose' }));
  const saveAction = useAsyncAction(async (saveLines, lines) => {
    await saveLines(...lines);
    removeDraft();
  });
  const createSubmitHandler = (saveLines) =>
    handleSubmit(({ lines }) => saveAction.run(saveLines, lines));
  const submitLine = createSubmitHandler(onSubmit);

  useEffect(() => {
    if (!isNew) trigger();
  }, [isNew, trigger]);

  const applyRoomPlan = roomsForm.handleSubmit((roomPlan) => {
    setValue('roomPlan', roomPlan);
    setValue('unit', 'm2');
    setValue('quantity', String(calculateRoomsAreaM2(roomPlan)), { shouldValidate: true });
    setIsCalculating(false);
  });

  function discardAndClose() {
    removeDraft();
    onClose();
  }

  const calculatorFooter = (
    <FieldRow>
      <AppButton
        variant="secondary"
        label={strings.common.back}
        onPress={() => setIsCalculating(false)}
      />
      <AppButton label={strings.cart.applyArea} onPress={applyRoomPlan} />
    </FieldRow>
  );
  const lineFooter = (
    <>
      <ErrorNotice error={saveAction.error} />
      <FieldRow>
        {onSubmitAndContinue && hasPurpose && (
          <AppButton
            variant="secondary"
            label={strings.lines.addAndContinue}
            onPress={createSubmitHandler(onSubmitAndContinue)}
          />
        )}
        <AppButton label={submitLabel} onPress={submitLine} />
      </FieldRow>
    </>
  );
  const lineHint = isRestored ? strings.lines.restored : strings.cart.lineFormHint;

  return (
    <Sheet
      title={isCalculating ? strings.cart.calculatorTitle : product.nameAr}
      subtitle={isCalculating ? strings.cart.calculatorHint : lineHint}
      headerStart={<StoneImage imageKey={product.imageKeys[0]} size={48} />}
      isDirty={isDirty}
      onClose={discardAndClose}
      footer={isCalculating ? calculatorFooter : lineFooter}
    >
      {isCalculating ? (
        <RoomFields
          form={roomsForm}
          lineValues={lineForm.getValues()}
          hasSkirtingOption={hasSkirtingOption}
          onSubmit={applyRoomPlan}
        />
      ) : (
        <LineFields
          form={lineForm}
          {...{ schema, product, isNew }}
          hasChosenThickness={Boolean(initialLine.thicknessMm && !initialLine.purpose)}
          onOpenCalculator={() => setIsCalculating(true)}
          onSubmit={submitLine}
        />
      )}
    </Sheet>
  );
}
