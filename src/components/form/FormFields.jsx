/** Fields bound to a `useSchemaForm` form by `control` and `name`. */
import { useController } from 'react-hook-form';

import { getErrorText } from '../../i18n';
import { TextField } from '../ui';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { MultiChoiceField } from './MultiChoiceField';
import { SelectField } from './SelectField';

function useFormField(control, name) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, errorText: fieldState.error && getErrorText(fieldState.error.message) };
}

export function FormTextField({ control, name, ...fieldProps }) {
  const { ref, value, onChange, onBlur, errorText } = useFormField(control, name);
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={errorText}
      {...fieldProps}
    />
  );
}

export function FormSelectField({ control, name, ...fieldProps }) {
  const { value, onChange, errorText } = useFormField(control, name);
  return <SelectField value={value} onChange={onChange} errorText={errorText} {...fieldProps} />;
}

export function FormChoiceField({ control, name, ...fieldProps }) {
  const { value, onChange, errorText } = useFormField(control, name);
  return <ChoiceField value={value} onChange={onChange} errorText={errorText} {...fieldProps} />;
}

export function FormMultiChoiceField({ control, name, ...fieldProps }) {
  const { value, onChange, errorText } = useFormField(control, name);
  return (
    <MultiChoiceField values={value} onChange={onChange} errorText={errorText} {...fieldProps} />
  );
}

export function FormDateField({ control, name, ...fieldProps }) {
  const { ref, value, onChange, errorText } = useFormField(control, name);
  return (
    <DateField ref={ref} value={value} onChange={onChange} errorText={errorText} {...fieldProps} />
  );
}
