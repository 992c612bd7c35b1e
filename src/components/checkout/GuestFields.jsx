/** The contact details of a customer without an account, under the form's `guest` key. */
import { strings } from '../../i18n';
import { FieldRow, FormTextField } from '../form';

export const EMPTY_GUEST = { name: '', phone: '', city: '', company: '', email: '' };

export function GuestFields({ control }) {
  return (
    <>
      <FormTextField
        control={control}
        name="guest.name"
        label={strings.common.fields.name}
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="guest.phone"
        kind="phone"
        label={strings.common.fields.phone}
      />
      <FieldRow>
        <FormTextField control={control} name="guest.city" label={strings.common.fields.city} />
        <FormTextField
          control={control}
          name="guest.company"
          label={strings.common.fields.company}
          isOptional
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="guest.email"
        kind="email"
        label={strings.common.fields.email}
        isOptional
      />
    </>
  );
}
