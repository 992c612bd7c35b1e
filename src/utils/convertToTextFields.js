/** Returns the `fieldNames` of `source` as the text that a form's inputs hold. */
export function convertToTextFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, String(source[name] ?? '')]));
}
