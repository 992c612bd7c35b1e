/** The area calculator's rooms and waste, with the resulting area. */
import { calculateRoomsAreaM2, roomsSchema } from '@marmar/domain';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import { createNextFieldProps, FieldRow, FormTextField } from '../form';
import { AppButton, Column, DetailTable, RoundButton, Row } from '../ui';

const EMPTY_ROOM = { lengthM: '', widthM: '' };

export const DEFAULT_ROOM_VALUES = { rooms: [EMPTY_ROOM], wastePercent: '10' };

function RoomsArea({ control }) {
  const { data } = roomsSchema.safeParse(useWatch({ control }));
  const value = data ? formatMeasure(calculateRoomsAreaM2(data), strings.units.m2) : '—';
  return <DetailTable rows={[{ label: strings.cart.areaWithWaste, value }]} />;
}

export function RoomFields({ form, onSubmit }) {
  const { control } = form;
  const { spacing } = useAppTheme();
  const { fields: rooms, append, remove } = useFieldArray({ control, name: 'rooms' });
  return (
    <>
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
      <AppButton
        variant="text"
        icon="add"
        label={strings.cart.addRoom}
        onPress={() => append(EMPTY_ROOM)}
      />
      <FormTextField
        control={control}
        name="wastePercent"
        kind="decimal"
        suffix="%"
        label={strings.cart.waste}
        hint={strings.cart.wasteHint}
        onSubmitEditing={onSubmit}
      />
      <RoomsArea control={control} />
    </>
  );
}
