/** A flight of stairs, with its diagram and the two lines that it gives. */
import { stairsSchema } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatLineAspects } from '../../i18n/lineText';
import { createStairsDrawing } from '../../utils/drawings/createStairsDrawing';
import { createNextFieldProps, FieldRow, FormTextField } from '../form';
import { AppText, Caption, Column, Row } from '../ui';
import { CentimetersField } from './CentimetersField';
import { Drawing } from './Drawing';
import { MeasuresPanel } from './MeasuresPanel';
import { ThicknessField } from './ThicknessField';

const parseSizes = (stairs) =>
  Object.fromEntries(
    Object.entries(stairsSchema.shape).map(([name, schema]) => [
      name,
      schema.safeParse(stairs[name]).data ?? null,
    ]),
  );

export function StairsFields({ form, values, lines, product, sizeNotice, onSubmit }) {
  const { control } = form;
  return (
    <>
      <Column align="center">
        <Drawing
          createDrawing={createStairsDrawing}
          subject={parseSizes(values.stairs)}
          label={strings.stairs.diagram}
        />
      </Column>
      <FieldRow>
        <FormTextField
          control={control}
          name="stairs.stepCount"
          kind="integer"
          label={strings.stairs.stepCount}
          {...createNextFieldProps(form, 'stairs.widthCm')}
        />
        <CentimetersField
          form={form}
          name="stairs.widthCm"
          nextName="stairs.treadDepthCm"
          label={strings.stairs.width}
        />
      </FieldRow>
      <FieldRow>
        <CentimetersField
          form={form}
          name="stairs.treadDepthCm"
          nextName="stairs.riserHeightCm"
          label={strings.stairs.treadDepth}
        />
        <CentimetersField
          form={form}
          name="stairs.riserHeightCm"
          label={strings.stairs.riserHeight}
          onSubmitEditing={onSubmit}
        />
      </FieldRow>
      {sizeNotice}
      <ThicknessField control={control} product={product} label={strings.stairs.treadThickness} />
      <ThicknessField
        control={control}
        product={product}
        name="stairs.riserThicknessMm"
        label={strings.stairs.riserThickness}
      />
      {lines.length > 0 && (
        <MeasuresPanel>
          {lines.map((line) => (
            <Row key={line.purpose} align="flex-start">
              <AppText variant="label">{strings.purposes[line.purpose]}</AppText>
              <Column isFlexible>
                <Caption>{formatLineAspects(line, ['quantity', 'size'])}</Caption>
              </Column>
            </Row>
          ))}
        </MeasuresPanel>
      )}
    </>
  );
}
