/** The area calculator's rooms, waste and skirting, with the resulting quantities. */
import {
  calculateRoomsAreaM2,
  calculateSkirtingLengthM,
  MAX_ROOMS,
  parseDecimal,
  roomsSchema,
} from '@marmar/domain';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useAppTheme } from '../../context/ThemeContext';
import { useDeferredFocus } from '../../hooks/lines/useDeferredFocus';
import { getErrorText, strings } from '../../i18n';
import { formatMeasure, formatQuantity } from '../../i18n/format';
import { EMPTY_ROOM } from '../../utils/lineForm/lineSheetValues';
import { createNextFieldProps, FieldRow, FormTextField } from '../form';
import { AppButton, Caption, Column, DetailTable, Notice, RoundButton, Row } from '../ui';
import { SkirtingFields } from './SkirtingFields';

function RoomTotals({ control }) {
  const { data: roomPlan } = roomsSchema.safeParse(useWatch({ control }));
  const rows = [
    {
      label: strings.cart.areaWithWaste,
      value: roomPlan ? formatMeasure(calculateRoomsAreaM2(roomPlan), strings.units.m2) : '—',
    },
    {
      label: strings.rooms.skirtingLength,
      value:
        roomPlan?.skirting &&
        formatQuantity({ unit: 'linear_m', quantity: calculateSkirtingLengthM(roomPlan) }),
    },
  ];
  return <DetailTable rows={rows} />;
}

/** True when the quantity was typed over, or merged with another line's, since the last calculation. */
function isQuantityOverridden({ roomPlan, quantity }) {
  return Boolean(roomPlan && quantity) && parseDecimal(quantity) !== calculateRoomsAreaM2(roomPlan);
}

export function RoomFields({ form, lineValues, hasSkirtingOption, onSubmit }) {
  const { control } = form;
  const { spacing } = useAppTheme();
  const { fields: rooms, append, remove } = useFieldArray({ control, name: 'rooms' });
  useDeferredFocus(form, 'rooms.0.lengthM');
  return (
    <>
      {isQuantityOverridden(lineValues) && (
        <Notice tone="warning" message={strings.rooms.quantityOverridden(lineValues.quantity)} />
      )}
      {rooms.map((room, index) => (
        <Row key={room.id} gap="xs" align="flex-start">
          <Column isFlexible>
            <FieldRow>
              <FormTextField
                control={control}
                name={`rooms.${index}.lengthM`}
                kind="decimal"
                suffix="m"
                label={strings.cart.roomLength(index + 1)}
                {...createNextFieldProps(form, `rooms.${index}.widthM`)}
              />
              <FormTextField
                control={control}
                name={`rooms.${index}.widthM`}
                kind="decimal"
                suffix="m"
                label={strings.cart.roomWidth(index + 1)}
                {...createNextFieldProps(
                  form,
                  index + 1 < rooms.length ? `rooms.${index + 1}.lengthM` : 'wastePercent',
                )}
              />
            </FieldRow>
          </Column>
          {rooms.length > 1 && (
            <RoundButton
              variant="plain"
              icon="trash-outline"
              color="muted"
              label={strings.cart.removeRoom(index + 1)}
              onPress={() => remove(index)}
              style={{ marginTop: spacing.lg }}
            />
          )}
        </Row>
      ))}
      {rooms.length < MAX_ROOMS ? (
        <AppButton
          variant="text"
          icon="add"
          label={strings.cart.addRoom}
          onPress={() => append(EMPTY_ROOM, { focusName: `rooms.${rooms.length}.lengthM` })}
        />
      ) : (
        <Caption align="center">{getErrorText('room-limit')}</Caption>
      )}
      <FormTextField
        control={control}
        name="wastePercent"
        kind="decimal"
        suffix="%"
        label={strings.cart.waste}
        hint={strings.cart.wasteHint}
        onSubmitEditing={onSubmit}
      />
      {hasSkirtingOption && (
        <SkirtingFields form={form} roomCount={rooms.length} onSubmit={onSubmit} />
      )}
      <RoomTotals control={control} />
    </>
  );
}
