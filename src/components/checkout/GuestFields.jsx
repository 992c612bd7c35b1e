/** The contact details of a customer without an account, under the form's `guest` key. */
import { strings } from '../../i18n';
import { createNextFieldProps, FieldRow, FormTextField } from '../form';

export const EMPTY_GUEST = { name: '', phone: '', city: '', company: '', email: '' };

/**
 * ProjectFields must follow, because the last field's return key moves there. `phoneLookup` is an
 * element that fills the other fields from the phone, which then comes first.
 */
export function GuestFields({ form, phoneLookup }) {
  const { control } = form;
  const nameField = (
    <FormTextField
      control={control}
      name="guest.name"
      {...createNextFieldProps(form, phoneLookup ? 'guest.city' : 'guest.phone')}
      label={strings.common.fields.name}
      autoComplete="name"
    />
  );
  return (
    <>
      {!phoneLookup && nameField}
      <FormTextField
        control={control}
        name="guest.phone"
        {...createNextFieldProps(form, phoneLookup ? 'guest.name' : 'guest.city')}
        kind="phone"
        label={strings.common.fields.phone}
      />
      {phoneLookup}
      {phoneLookup && nameField}
      <FieldRow>
        <FormTextField
          control={control}
          name="guest.city"
          {...createNextFieldProps(form, 'guest.company')}
          label={strings.common.fields.city}
        />
        <FormTextField
          control={control}
          name="guest.company"
          {...createNextFieldProps(form, 'guest.email')}
          label={strings.common.fields.company}
          isOptional
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="guest.email"
        {...createNextFieldProps(form, 'projectName')}
        kind="email"
        label={strings.common.fields.email}
        isOptional
      />
    </>
  );
}
