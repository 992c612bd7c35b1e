import * as fc from 'fast-check';

import { createRedactor } from '../../../functions/src/accounts/createRedactor.js';

const redactText = createRedactor([
  { name: 'علي إفتراضي', phone: '01000000001', email: 'a+b@marmar.test' },
  { name: 'Test Customer', company: 'رخام علي إفتراضي وشركاه', phone: '+966500000009' },
  { company: 'المكتب الوهمي' },
  { company: '-' },
  undefined,
]);

test.each([
  ['يستلم علي إفتراضي بنفسه', 'يستلم *** بنفسه'],
  ['خصم لعلى  افتراضى', 'خصم ل***'],
  ['عَلِـي إفتراضي', '***'],
  ['Mr. TEST CUSTOMER', 'Mr. ***'],
  ['السادة رخام علي إفتراضي وشركاه', 'السادة ***'],
  ['عرض للمكتب الوهمي', 'عرض ل***'],
  ['اتصل على ٠١٠٠ ٠٠٠ ٠٠٠١ صباحًا', 'اتصل على *** صباحًا'],
  ['+20 (100) 000-0001', '***'],
  ['00201000000001 أو 050 000 0009', '*** أو ***'],
  ['500 - 01000000001 - 120', '500 - *** - 120'],
  ['A+B@Marmar.test', '***'],
])('redacts %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each([
  'التركيب على الأرضيات',
  'التركيب علي الأرضيات',
  'توريد رخام إلى المكتب',
  'Customer pickup',
  '120 × 60 cm - حتى 2027-01-21',
  '01000000002',
  '01200000001',
])('leaves %s unchanged', (text) => {
  expect(redactText(text)).toBe(text);
});

test.each(['علي', 'على'])('the one-word name %s does not match the preposition', (name) => {
  expect(createRedactor([{ name }])('النقل على حساب علي وعليه')).toBe('النقل على حساب *** وعليه');
});

test('any ASCII name is matched literally', () => {
  fc.assert(
    fc.property(fc.string(), (suffix) => {
      const name = `Customer${suffix}`;
      expect(createRedactor([{ name }])(name)).not.toContain('Customer');
    }),
    { seed: 4, numRuns: 50 },
  );
});
