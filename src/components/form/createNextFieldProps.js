/** Props that make a field's return key move to the field `name` of `form`. */
export function createNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
