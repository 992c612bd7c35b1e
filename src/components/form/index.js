/** Form controls. They load with the deferred screens. */
export { Checkbox } from './Checkbox';
export { ChoiceField } from './ChoiceField';
export { createNextFieldProps } from './createNextFieldProps';
export { FieldRow } from './FieldRow';
export {
  FormChoiceField,
  FormDateField,
  FormMultiChoiceField,
  FormSelectField,
  FormTextField,
} from './FormFields';
export { createOptions, SelectField } from './SelectField';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
