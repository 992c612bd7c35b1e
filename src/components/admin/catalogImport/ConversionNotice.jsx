/** Offers to convert prices that include VAT or are in another currency, at the user's own rates. */
import { priceConversionsSchema } from '@marmar/domain';
import { useState } from 'react';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { FormTextField } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton, Notice } from '../../ui';

const getSuffix = (name) => (name === 'vatPercent' ? '%' : '');

function ConversionSheet({ preview: { conversionNames, conversions, applyCorrections }, onClose }) {
  const { control, formState, handleSubmit } = useSchemaForm(priceConversionsSchema, conversions);

  function applyConversions(values) {
    applyCorrections({ conversions: values });
    onClose();
  }

  return (
    <Sheet
      title={strings.importConversion.title}
      subtitle={strings.importConversion.hint}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <AppButton label={strings.importFill.apply} onPress={handleSubmit(applyConversions)} />
      }
    >
      {conversionNames.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          kind="decimal"
          label={strings.importConversion.labels[name]}
          suffix={getSuffix(name)}
        />
      ))}
    </Sheet>
  );
}

export function ConversionNotice({ preview }) {
  const { conversionNames, conversions } = preview;
  const [isOpen, setIsOpen] = useState(false);
  if (conversionNames.length === 0) return null;
  const isConverted = conversionNames.every((name) => conversions[name] !== undefined);
  const formatValue = (name) =>
    `${strings.importConversion.labels[name]}: ${conversions[name]}${getSuffix(name)}`;
  return (
    <>
      <Notice
        tone={isConverted ? 'info' : 'warning'}
        message={
          isConverted
            ? strings.importConversion.applied(joinDetails(conversionNames.map(formatValue)))
            : strings.importConversion.needed
        }
        action={{
          label: isConverted ? strings.common.edit : strings.importConversion.title,
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && <ConversionSheet preview={preview} onClose={() => setIsOpen(false)} />}
    </>
  );
}
