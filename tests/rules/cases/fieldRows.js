/** Rows of `[description, allowedFields, deniedFields]` that profiles and requests share. */
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_DIGITS,
  MIN_NAME_LENGTH,
  MIN_PHONE_DIGITS,
} from '@marmar/domain';

// A two-byte letter shows that the rules count characters, as the schemas do, and not bytes.
const generateText = (length) => 'م'.repeat(length);
const generateDigits = (length) => '1'.repeat(length);

export function createRows(key, rows) {
  return rows.map(([description, allowedValue, deniedValue]) => [
    `${key} ${description}`,
    { [key]: allowedValue },
    { [key]: deniedValue },
  ]);
}

export function createTextRows(key, maxLength) {
  return createRows(key, [
    [`over ${maxLength} characters`, generateText(maxLength), generateText(maxLength + 1)],
    ['as a list', generateText(2), ['م', 'م']],
    ['as null', generateText(2), null],
  ]);
}

export const CONTACT_FIELD_ROWS = [
  ...createTextRows('name', MAX_NAME_LENGTH),
  ...createRows('name', [
    ['below the minimum length', generateText(MIN_NAME_LENGTH), generateText(MIN_NAME_LENGTH - 1)],
  ]),
  ...createRows('phone', [
    ['with too few digits', generateDigits(MIN_PHONE_DIGITS), generateDigits(MIN_PHONE_DIGITS - 1)],
    [
      'with too many digits',
      `+${generateDigits(MAX_PHONE_DIGITS)}`,
      generateDigits(MAX_PHONE_DIGITS + 1),
    ],
    ['with a letter', '01000000001', '01000000001x'],
    ['as a number', '201000000001', 201000000001],
  ]),
  ...createTextRows('company', MAX_LABEL_LENGTH),
];
