import * as fc from 'fast-check';

import { createRedactor } from '../../../functions/src/accounts/createRedactor.js';

const redactText = createRedactor([
  { name: 'عميل إفتراضي', phone: '01000000001', email: 'a+b@marmar.test' },
  { name: 'Test Customer' },
  undefined,
]);

test.each([
  ['يستلم عميل إفتراضي بنفسه', 'يستلم *** بنفسه'],
  ['خصم لعميل وافتراضى', 'خصم ل*** و***'],
  ['عَمِيـل', '***'],
  ['Mr. CUSTOMER', 'Mr. ***'],
  ['اتصل على ٠١٠٠ ٠٠٠ ٠٠٠١ صباحًا', 'اتصل على *** صباحًا'],
  ['+20 (100) 000-0001', '***'],
  ['A+B@Marmar.test', '***'],
])('redacts %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each(['120 × 60 cm حتى 2027-01-21', 'عميلنا latest', '01000000002'])(
  'leaves %s unchanged',
  (text) => {
    expect(redactText(text)).toBe(text);
  },
);

test('any ASCII name is matched literally', () => {
  fc.assert(
    fc.property(fc.string(), (suffix) => {
      const name = `Customer${suffix}`;
      expect(createRedactor([{ name }])(name)).not.toContain('Customer');
    }),
    { seed: 4, numRuns: 50 },
  );
});
