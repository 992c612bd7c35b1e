/** The lines of an itemized offer. Typing in one renders no other, and a merge remounts none. */
import { createLineId, findLine, MAX_OFFER_LINES } from '@marmar/domain';
import { memo, useCallback, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { getErrorText, strings } from '../../../i18n';
import { mergeEdits } from '../../../utils/mergeEdits';
import { FormTextField } from '../../form';
import { AppText, Card, Chip, RoundButton, Row } from '../../ui';
import { LineFields, LineHeader, LineLayout } from './LineLayout';
import { LineOptionsSheet } from './LineOptionsSheet';
import { StoneLine } from './StoneLine';

function ServiceLine({ control, index, onRemove, onSubmitPrice }) {
  const fieldName = `lines.${index}.label`;
  const lineName = useWatch({ control, name: fieldName }) || strings.offerEditor.otherService;
  return (
    <LineLayout
      description={
        <FormTextField
          control={control}
          name={fieldName}
          icon="construct-outline"
          label={strings.offerEditor.serviceName}
          placeholder={strings.offerEditor.serviceName}
          isLabelHidden
        />
      }
      fields={<LineFields {...{ control, index, lineName, onSubmitPrice }} />}
      button={
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.offerEditor.lineField(strings.offerEditor.removeService, lineName)}
          onPress={() => onRemove(index)}
        />
      }
    />
  );
}

function ServiceChips({ isAtLimit, onAdd }) {
  const { spacing } = useAppTheme();
  return (
    <Row
      isWrapping
      gap="xs"
      style={{ rowGap: 0, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs }}
    >
      <AppText
        variant="label"
        color={isAtLimit ? 'muted' : 'primary'}
        style={{ marginEnd: spacing.xs }}
      >
        {isAtLimit ? getErrorText('offer-line-limit') : strings.offerEditor.addService}
      </AppText>
      {!isAtLimit && (
        <Row gap="xs" isWrapping style={{ flexShrink: 1 }}>
          {[...strings.offerEditor.servicePresets, ''].map((label) => {
            const name = label || strings.offerEditor.otherService;
            return (
              <Chip
                key={name}
                label={name}
                aria-label={strings.offerEditor.lineField(strings.offerEditor.addService, name)}
                onPress={() => onAdd(label)}
              />
            );
          })}
        </Row>
      )}
    </Row>
  );
}

export const OfferLines = memo(function OfferLines({
  control,
  getValues,
  setFocus,
  requestedLines,
}) {
  const { fields, append, remove, update } = useFieldArray({
    control,
    name: 'lines',
    keyName: 'fieldKey',
  });
  // A copy of the line as it was when its options opened.
  const [optionsLine, setOptionsLine] = useState(null);
  const hasHeader = !useIsSingleColumn();

  const focusNextPrice = useCallback(
    (currentIndex) => {
      const nextIndex = getValues('lines').findIndex(
        (line, index) => index > currentIndex && line.kind !== 'unavailable',
      );
      setFocus(nextIndex === -1 ? 'discountAmount' : `lines.${nextIndex}.unitPrice`);
    },
    [getValues, setFocus],
  );

  const openOptions = useCallback(
    (lineId) => setOptionsLine({ ...findLine(getValues('lines'), lineId) }),
    [getValues],
  );

  function addService(label) {
    append(
      { id: createLineId(), kind: 'service', label, quantity: '1', unitPrice: '' },
      { focusName: `lines.${fields.length}.${label ? 'unitPrice' : 'label'}` },
    );
  }

  /** Keeps what a colleague changed in the line's other fields while its options were open. */
  function replaceLine(line) {
    const lines = getValues('lines');
    const index = lines.findIndex(({ id }) => id === line.id);
    if (index !== -1) update(index, mergeEdits(optionsLine, line, lines[index]).values);
    setOptionsLine(null);
  }

  return (
    <>
      <Card isDivided>
        {hasHeader && <LineHeader />}
        {fields.map(({ fieldKey, ...line }, index) =>
          line.kind === 'service' ? (
            <ServiceLine
              key={line.id}
              control={control}
              index={index}
              onRemove={remove}
              onSubmitPrice={focusNextPrice}
            />
          ) : (
            <StoneLine
              key={line.id}
              {...{ control, index, line }}
              requestedLine={findLine(requestedLines, line.id)}
              onOpenOptions={openOptions}
              onSubmitPrice={focusNextPrice}
            />
          ),
        )}
        <ServiceChips isAtLimit={fields.length >= MAX_OFFER_LINES} onAdd={addService} />
      </Card>
      {optionsLine && (
        <LineOptionsSheet
          line={optionsLine}
          requestedLine={findLine(requestedLines, optionsLine.id)}
          onChange={replaceLine}
          onClose={() => setOptionsLine(null)}
        />
      )}
    </>
  );
});
