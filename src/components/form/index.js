/** Form controls. A start screen imports one by its path, since this index pulls in the form libraries. */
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
