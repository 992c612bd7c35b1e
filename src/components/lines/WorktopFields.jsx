/** A worktop or vanity top, with a drawing that follows what is typed. */
import { measureWorktop, worktopSchema } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useDeferredFocus } from '../../hooks/lines/useDeferredFocus';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMeasure, joinDetails } from '../../i18n/format';
import { formatWorktop } from '../../i18n/lineText';
import {
  createWorktopDrawing,
  MAX_WORKTOP_DRAWING_HEIGHT,
} from '../../utils/drawings/createWorktopDrawing';
import { previewWorktop, selectWorktopInput } from '../../utils/lineForm/worktopValues';
import { ChoiceField, FieldRow, FormChoiceField } from '../form';
import { AppText, Caption, Card, Column } from '../ui';
import { CentimetersField } from './CentimetersField';
import { CutoutFields } from './CutoutFields';
import { Drawing } from './Drawing';
import { EdgeField } from './FinishingFields';
import { MeasuresPanel } from './MeasuresPanel';
import { ThicknessField } from './ThicknessField';

const SHAPE_OPTIONS = strings.worktop.shapes.map((label, index) => ({ value: index + 1, label }));
const EXPOSED_END_OPTIONS = Object.entries(strings.worktop.exposedEndChoices).map(
  ([value, label]) => ({
    value,
    label,
  }),
);

const getRunFieldName = (runIndex) => `worktop.runLengthsCm.${runIndex}`;

function WorktopPreview({ worktopValues, onSkipDrawing }) {
  const styles = useThemedStyles(createStyles);
  const { data: worktop } = worktopSchema.safeParse(selectWorktopInput(worktopValues));
  const { areaM2, edgeLengthM } = worktop ? measureWorktop(worktop) : {};
  return (
    <Card isPadded={false} style={styles.preview}>
      <Column align="center" justify="center" style={styles.canvas}>
        <Drawing
          createDrawing={createWorktopDrawing}
          subject={previewWorktop(worktopValues)}
          label={joinDetails([strings.worktop.drawing, worktop && formatWorktop(worktop)])}
        />
      </Column>
      <MeasuresPanel action={{ label: strings.worktop.skipDrawing, onPress: onSkipDrawing }}>
        {worktop ? (
          <AppText variant="label">
            {joinDetails([
              formatMeasure(areaM2, strings.units.m2),
              strings.worktop.edgeLength(formatMeasure(edgeLengthM, 'm')),
            ])}
          </AppText>
        ) : (
          <Caption>{strings.worktop.measuringHint}</Caption>
        )}
      </MeasuresPanel>
    </Card>
  );
}

export function WorktopFields({ form, values, product, sizeNotice }) {
  const { control } = form;
  const { runCount, runLengthsCm } = values.worktop;
  const focusIfEmpty = useDeferredFocus(form);

  function selectShape(nextRunCount) {
    form.setValue('worktop.runCount', nextRunCount);
    focusIfEmpty(getRunFieldName(runLengthsCm.slice(0, nextRunCount).indexOf('')));
  }

  return (
    <>
      <WorktopPreview
        worktopValues={values.worktop}
        onSkipDrawing={() => form.setValue('mode', 'quantity')}
      />
      <ChoiceField
        label={strings.worktop.shape}
        isLabelHidden
        options={SHAPE_OPTIONS}
        value={runCount}
        onChange={selectShape}
      />
      <FieldRow>
        {Array.from({ length: runCount }, (_, runIndex) => (
          <CentimetersField
            key={runIndex}
            form={form}
            name={getRunFieldName(runIndex)}
            nextName={runIndex + 1 < runCount ? getRunFieldName(runIndex + 1) : 'worktop.depthCm'}
            label={runCount > 1 ? strings.worktop.runLength(runIndex + 1) : strings.cart.length}
          />
        ))}
      </FieldRow>
      <FieldRow>
        <CentimetersField
          form={form}
          name="worktop.depthCm"
          nextName="worktop.splashHeightCm"
          label={strings.worktop.depth}
        />
        <CentimetersField
          form={form}
          name="worktop.splashHeightCm"
          label={strings.worktop.splashHeight}
        />
      </FieldRow>
      {sizeNotice}
      <CutoutFields form={form} worktopValues={values.worktop} />
      <EdgeField control={control} />
      <FormChoiceField
        control={control}
        name="worktop.exposedEnds"
        label={strings.worktop.exposedEndsLabel}
        options={EXPOSED_END_OPTIONS}
      />
      <ThicknessField control={control} product={product} />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    preview: { padding: spacing.xs },
    // A fixed height keeps the fields in place while the drawing changes.
    canvas: { height: MAX_WORKTOP_DRAWING_HEIGHT + spacing.sm },
  });
