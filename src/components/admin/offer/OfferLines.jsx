/** The lines of an itemized offer. Typing in one line renders no other. */
import { createLineId, findLine, MAX_SERVICE_LINES } from '@marmar/domain';
import { memo, useCallback, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { getErrorText, strings } from '../../../i18n';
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
        {isAtLimit ? getErrorText('service-line-limit') : strings.offerEditor.addService}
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
  const [optionsIndex, setOptionsIndex] = useState(null);
  const optionsLine = optionsIndex !== null && getValues(`lines.${optionsIndex}`);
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

  function addService(label) {
    append(
      { id: createLineId(), kind: 'service', label, quantity: '1', unitPrice: '' },
      { focusName: `lines.${fields.length}.${label ? 'unitPrice' : 'label'}` },
    );
  }

  function replaceLine(line) {
    update(optionsIndex, line);
    setOptionsIndex(null);
  }

  return (
    <>
      <Card isDivided>
        {hasHeader && <LineHeader />}
        {fields.map((line, index) =>
          line.kind === 'service' ? (
            <ServiceLine
              key={line.fieldKey}
              control={control}
              index={index}
              onRemove={remove}
              onSubmitPrice={focusNextPrice}
            />
          ) : (
            <StoneLine
              key={line.fieldKey}
              {...{ control, index, line }}
              requestedLine={findLine(requestedLines, line.id)}
              onOpenOptions={setOptionsIndex}
              onSubmitPrice={focusNextPrice}
            />
          ),
        )}
        <ServiceChips
          isAtLimit={fields.length - requestedLines.length >= MAX_SERVICE_LINES}
          onAdd={addService}
        />
      </Card>
      {optionsLine && (
        <LineOptionsSheet
          line={optionsLine}
          requestedLine={findLine(requestedLines, optionsLine.id)}
          onChange={replaceLine}
          onClose={() => setOptionsIndex(null)}
        />
      )}
    </>
  );
});
