/** The lines of an itemized offer. Typing a price renders no other line, and a merge remounts none. */
import {
  applyListPrice,
  createLineId,
  createServiceLine,
  findLine,
  INSTALLATION_OPTIONS,
  MAX_OFFER_LINES,
  SERVICES,
} from '@marmar/domain';
import { memo, useCallback, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorText, strings } from '../../../i18n';
import { formatLineTitle } from '../../../i18n/lineText';
import { previewOfferedStones } from '../../../utils/offer/previewDraft';
import { resolveServiceMismatches } from '../../../utils/offer/syncDraft';
import { ChoiceField, createOptions } from '../../form';
import { MeasureTotals } from '../../lines/MeasureTotals';
import { Caption, Card, ErrorNotice, Heading, Row } from '../../ui';
import { AddServiceChips } from './AddServiceChips';
import { AddStoneButtons } from './AddStoneButtons';
import { LineHeader } from './LineLayout';
import { LineOptionsSheet } from './LineOptionsSheet';
import { ServiceLine } from './ServiceLine';
import { ServiceMismatchNotice } from './ServiceMismatchNotice';
import { ServiceOptionsSheet } from './ServiceOptionsSheet';
import { StoneLine } from './StoneLine';

const INSTALLATION_CHOICES = createOptions(INSTALLATION_OPTIONS, strings.installationOptions);
const MEASURED_UNITS = ['m2', 'linear_m'];

function DraftMeasures({ control }) {
  return <MeasureTotals lines={previewOfferedStones(useWatch({ control, name: 'lines' }))} />;
}

function ServicesHeader({ control, editor }) {
  const [lines, installation] = useWatch({ control, name: ['lines', 'installation'] });
  const editAction = useAsyncAction(editor.editDraft);
  const resolveMismatches = () =>
    editAction.run((draft, pricing) => ({ lines: resolveServiceMismatches(draft, pricing) }));
  return (
    <>
      <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
        <Heading>{strings.offerLines.services}</Heading>
        <ChoiceField
          label={strings.delivery.installation}
          isLabelHidden
          options={INSTALLATION_CHOICES}
          value={installation ?? 'supply_only'}
          onChange={(option) => editAction.run(() => ({ installation: option }))}
          style={{ flexShrink: 1 }}
        />
      </Row>
      <ErrorNotice error={editAction.error} />
      <ServiceMismatchNotice draft={{ lines, installation }} onResolve={resolveMismatches} />
    </>
  );
}

function createAddedService(serviceId, editor) {
  if (!serviceId)
    return { id: createLineId(), kind: 'service', label: '', quantity: '1', unitPrice: '' };
  const quantity = MEASURED_UNITS.includes(SERVICES[serviceId].unit) ? null : 1;
  const line = createServiceLine({ serviceId, quantity }, editor.getDraft());
  return applyListPrice({ ...line, id: createLineId() }, { servicePrices: editor.servicePrices });
}

export const OfferLines = memo(function OfferLines({ control, setFocus, editor, requestedLines }) {
  const { fields, append } = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  // The line as it was when its options opened.
  const [optionsLine, setOptionsLine] = useState(null);
  const hasHeader = !useIsSingleColumn();
  const OptionsSheet = optionsLine?.kind === 'service' ? ServiceOptionsSheet : LineOptionsSheet;

  const focusNextPrice = useCallback(
    (currentIndex) => {
      const nextIndex = editor
        .getDraft()
        .lines.findIndex((line, index) => index > currentIndex && line.kind !== 'unavailable');
      setFocus(nextIndex === -1 ? 'discountAmount' : `lines.${nextIndex}.unitPrice`);
    },
    [editor, setFocus],
  );

  const openOptions = useCallback(
    (lineId) => setOptionsLine(findLine(editor.getDraft().lines, lineId)),
    [editor],
  );

  function addService(serviceId) {
    const line = createAddedService(serviceId, editor);
    const fieldName = ['label', 'quantity'].find((name) => !line[name]) ?? 'unitPrice';
    append(line, { focusName: `lines.${fields.length}.${fieldName}` });
  }

  const stoneRows = [];
  const serviceRows = [];
  fields.forEach(({ fieldKey, ...line }, index) => {
    const lineProps = {
      control,
      editor,
      index,
      line,
      onOpenOptions: openOptions,
      onSubmitPrice: focusNextPrice,
    };
    if (line.kind === 'service') {
      const parentLine = findLine(fields, line.parentLineId);
      const parentName = parentLine && formatLineTitle(parentLine);
      serviceRows.push(<ServiceLine key={line.id} {...lineProps} parentName={parentName} />);
    } else {
      const requestedLine = findLine(requestedLines, line.id);
      stoneRows.push(<StoneLine key={line.id} {...lineProps} requestedLine={requestedLine} />);
    }
  });

  return (
    <>
      <Card isDivided>
        {hasHeader && stoneRows.length > 0 && <LineHeader />}
        {stoneRows}
        <AddStoneButtons editor={editor} isFirst={stoneRows.length === 0} />
      </Card>
      <DraftMeasures control={control} />
      <ServicesHeader control={control} editor={editor} />
      {serviceRows.length > 0 && (
        <Card isDivided>
          {hasHeader && <LineHeader />}
          {serviceRows}
        </Card>
      )}
      {fields.length < MAX_OFFER_LINES ? (
        <AddServiceChips servicePrices={editor.servicePrices} onAdd={addService} />
      ) : (
        <Caption>{getErrorText('offer-line-limit')}</Caption>
      )}
      {optionsLine && (
        <OptionsSheet
          editor={editor}
          line={optionsLine}
          requestedLine={findLine(requestedLines, optionsLine.id)}
          onClose={() => setOptionsLine(null)}
        />
      )}
    </>
  );
});
