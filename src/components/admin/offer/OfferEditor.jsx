/** The offer form's fields: a total alone, or priced lines with a discount and VAT. */
import { getCairoDate, listRequestedLines } from '@marmar/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDraftTotals } from '../../../hooks/offers/useDraftTotals';
import { useNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { createOptions, FieldRow, FormChoiceField, FormDateField, FormTextField } from '../../form';
import { OfferTotals } from '../../requests/OfferBreakdown';
import { Card, Heading, Row } from '../../ui';
import { PaneColumns } from '../request/PaneColumns';
import { RequestedLines } from '../request/RequestedLines';
import { OfferLines } from './OfferLines';

const MODE_OPTIONS = createOptions(['itemized', 'plain'], strings.offerEditor.modes);

function DraftTotals({ control }) {
  return <OfferTotals totals={useDraftTotals(control).totals} style={styles.totals} />;
}

function TermsFields({ control, children }) {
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

function PlainFields({ form: { control }, items }) {
  return (
    <>
      <TermsFields control={control}>
        <FormTextField
          control={control}
          name="total"
          kind="decimal"
          label={strings.offerEditor.total}
          suffix={strings.common.currency}
        />
      </TermsFields>
      <RequestedLines lines={items} />
    </>
  );
}

function ItemizedFields({ form: { control, setFocus }, editor, items }) {
  const requestedLines = useMemo(() => listRequestedLines({ items }), [items]);
  // An offer has one kind of discount, so typing one clears the other.
  const bindDiscount = (name) => ({
    control,
    name,
    kind: 'decimal',
    placeholder: '0',
    onChangeText: (text) =>
      editor.editDraft(() => ({ discountAmount: '', discountPercent: '', [name]: text })),
  });
  return (
    <>
      <OfferLines {...{ control, setFocus, editor, requestedLines }} />
      <PaneColumns>
        <Card style={styles.card}>
          <FieldRow>
            <FormTextField
              {...bindDiscount('discountAmount')}
              label={strings.offer.discount}
              suffix={strings.common.currency}
            />
            <FormTextField
              {...bindDiscount('discountPercent')}
              label={strings.offerEditor.discountPercent}
              suffix="%"
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="vatPercent"
            kind="decimal"
            label={strings.offerEditor.vat}
            placeholder="0"
            suffix="%"
          />
          <DraftTotals control={control} />
        </Card>
        <TermsFields control={control} />
      </PaneColumns>
    </>
  );
}

export function OfferEditor({ form, editor, items }) {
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
      <Fields {...{ form, editor, items }} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, totals: { marginTop: 'auto' } });
