/** A size in whole centimetres. Its return key moves to the field `nextName`, when one is given. */
import { createNextFieldProps, FormTextField } from '../form';

export function CentimetersField({ form, nextName, ...fieldProps }) {
  return (
    <FormTextField
      control={form.control}
      kind="integer"
      suffix="cm"
      {...(nextName && createNextFieldProps(form, nextName))}
      {...fieldProps}
    />
  );
}
