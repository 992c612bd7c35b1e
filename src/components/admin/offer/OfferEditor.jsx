/** The offer form's fields: a total alone, or priced lines with a discount and VAT. */
import { getCairoDate } from '@marmar/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { previewDraftTotals, previewOfferedStones } from '../../../utils/offer/previewDraft';
import { createOptions, FieldRow, FormChoiceField, FormDateField, FormTextField } from '../../form';
import { MeasureTotals } from '../../lines/MeasureTotals';
import { OfferTotals } from '../../requests/OfferBreakdown';
import { Card, Heading, Row } from '../../ui';
import { PaneColumns } from '../request/PaneColumns';
import { RequestedLines } from '../request/RequestedLines';
import { OfferLines } from './OfferLines';

const MODE_OPTIONS = createOptions(['itemized', 'plain'], strings.offerEditor.modes);

function DraftTotals({ control }) {
  return <OfferTotals totals={previewDraftTotals(useWatch({ control }))} style={styles.totals} />;
}

function DraftMeasures({ control }) {
  return <MeasureTotals lines={previewOfferedStones(useWatch({ control, name: 'lines' }))} />;
}

function OfferTerms({ control, children }) {
  const today = getCairoDate(new Date(useNow()));
  return (
    <Card style={styles.card}>
      {children}
      <FormDateField
        control={control}
        name="validUntil"
        label={strings.offerDocument.validUntil}
        minimumDate={today}
      />
      <FormTextField
        control={control}
        name="notes"
        label={strings.offerEditor.notes}
        placeholder={strings.offerEditor.notesPlaceholder}
        multiline
        isOptional
      />
    </Card>
  );
}

function PlainFields({ form: { control }, requestedLines }) {
  return (
    <>
      <OfferTerms control={control}>
        <FormTextField
          control={control}
          name="total"
          kind="decimal"
          label={strings.offerEditor.total}
          suffix={strings.common.currency}
        />
      </OfferTerms>
      <RequestedLines lines={requestedLines} />
    </>
  );
}

function ItemizedFields({ form: { control, getValues, setFocus }, requestedLines }) {
  return (
    <>
      <OfferLines {...{ control, getValues, setFocus, requestedLines }} />
      <DraftMeasures control={control} />
      <PaneColumns>
        <Card style={styles.card}>
          <FieldRow>
            <FormTextField
              control={control}
              name="discountAmount"
              kind="decimal"
              label={strings.offer.discount}
              placeholder="0"
              suffix={strings.common.currency}
            />
            <FormTextField
              control={control}
              name="vatPercent"
              kind="decimal"
              label={strings.offerEditor.vat}
              placeholder="0"
              suffix="%"
            />
          </FieldRow>
          <DraftTotals control={control} />
        </Card>
        <OfferTerms control={control} />
      </PaneColumns>
    </>
  );
}

export function OfferEditor({ form, requestedLines }) {
  const { control } = form;
  const Fields = useWatch({ control, name: 'mode' }) === 'plain' ? PlainFields : ItemizedFields;
  return (
    <>
      <Row justify="space-between" isWrapping>
        <Heading>{strings.offer.title}</Heading>
        <FormChoiceField
          control={control}
          name="mode"
          label={strings.offerEditor.mode}
          isLabelHidden
          options={MODE_OPTIONS}
        />
      </Row>
      <Fields form={form} requestedLines={requestedLines} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, totals: { marginTop: 'auto' } });
