/** The optional delivery fields, behind one row until they are opened or one has a value. */
import { getCairoDate, INSTALLATION_OPTIONS } from '@marmar/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n';
import { ChoiceField, createOptions, FormDateField, FormTextField } from '../form';
import { Card, Column, Heading, MenuRow } from '../ui';

const OPTIONS = createOptions(INSTALLATION_OPTIONS, strings.installationOptions);

export const EMPTY_DELIVERY = { installation: '', neededByDate: '', siteAddress: '' };

export function DeliveryFields({ form }) {
  const { control, getValues } = form;
  const [isOpen, setIsOpen] = useState(() => getValues(Object.keys(EMPTY_DELIVERY)).some(Boolean));
  const { field: installation } = useController({ control, name: 'installation' });
  const today = getCairoDate(new Date(useNow()));
  const title = strings.common.optional(strings.delivery.title);

  if (!isOpen) {
    return (
      <Card isDivided>
        <MenuRow
          icon="location-outline"
          label={title}
          hint={strings.delivery.hint}
          onPress={() => setIsOpen(true)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Heading variant="strong">{title}</Heading>
      <Column gap="gutter">
        <ChoiceField
          label={strings.delivery.installation}
          hint={installation.value === 'both' && strings.delivery.bothPricesHint}
          options={OPTIONS}
          value={installation.value}
          onChange={(value) => installation.onChange(value === installation.value ? '' : value)}
        />
        <FormDateField
          control={control}
          name="neededByDate"
          label={strings.delivery.neededByDate}
          minimumDate={today}
          isClearable
        />
        <FormTextField
          control={control}
          name="siteAddress"
          label={strings.delivery.siteAddress}
          hint={strings.delivery.siteAddressHint}
          autoComplete="street-address"
        />
      </Column>
    </Card>
  );
}
