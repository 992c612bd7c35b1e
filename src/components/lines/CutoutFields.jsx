/** A worktop's cut-outs: a chip adds one, and each has a row that names its run. */
import { CUTOUT_TYPES, MAX_CUTOUTS } from '@marmar/domain';

import { getErrorText, strings } from '../../i18n';
import { formatCutout } from '../../i18n/lineText';
import { selectWorktopInput, suggestCutoutRunIndex } from '../../utils/lineForm/worktopValues';
import { ChoiceField } from '../form';
import { AppText, Chip, Column, FieldFrame, RoundButton, Row } from '../ui';

function CutoutRow({ cutout, runCount, onChange, onRemove }) {
  const cutoutText = formatCutout(cutout, runCount);
  const runOptions = Array.from({ length: runCount }, (_, value) => ({
    value,
    label: String(value + 1),
  }));
  return (
    <Row gap="xs">
      <Column isFlexible>
        <AppText variant="label">{cutoutText}</AppText>
      </Column>
      {runCount > 1 && (
        <ChoiceField
          label={strings.worktop.cutoutRun(strings.worktop.cutoutTypes[cutout.type])}
          isLabelHidden
          options={runOptions}
          value={cutout.runIndex}
          onChange={(runIndex) => onChange({ ...cutout, runIndex })}
        />
      )}
      <RoundButton
        variant="plain"
        icon="trash-outline"
        color="muted"
        label={strings.common.deleteNamed(cutoutText)}
        onPress={onRemove}
      />
    </Row>
  );
}

export function CutoutFields({ form, worktopValues }) {
  const { cutouts } = selectWorktopInput(worktopValues);
  const isFull = cutouts.length >= MAX_CUTOUTS;
  const setCutouts = (nextCutouts) => form.setValue('worktop.cutouts', nextCutouts);
  return (
    <FieldFrame
      label={strings.worktop.cutouts}
      hasBorder={false}
      hint={
        isFull ? getErrorText('cutout-limit') : cutouts.length > 0 && strings.worktop.cutoutHint
      }
    >
      <Row isWrapping style={{ rowGap: 0 }}>
        {CUTOUT_TYPES.map((type) => (
          <Chip
            key={type}
            icon="add"
            label={strings.worktop.cutoutTypes[type]}
            aria-label={strings.worktop.addCutout(strings.worktop.cutoutTypes[type])}
            isDisabled={isFull}
            onPress={() =>
              setCutouts([
                ...cutouts,
                { type, runIndex: suggestCutoutRunIndex(worktopValues, type) },
              ])
            }
          />
        ))}
      </Row>
      {cutouts.map((cutout, index) => (
        <CutoutRow
          key={index}
          cutout={cutout}
          runCount={worktopValues.runCount}
          onChange={(editedCutout) =>
            setCutouts(cutouts.map((other) => (other === cutout ? editedCutout : other)))
          }
          onRemove={() => setCutouts(cutouts.filter((other) => other !== cutout))}
        />
      ))}
    </FieldFrame>
  );
}
