import { listQuerySearchKeys, listRequestSearchKeys } from '@marmar/domain';

import { createSearchSources } from '../../../src/utils/createInboxSources.js';

const requestKeys = listRequestSearchKeys({
  guest: { name: 'أحمد عبدالرحمن نور الدين', company: 'شركة الأمل للمقاولات والتشطيبات' },
  projectName: 'فيلا 12 Palm Hills',
  phoneKey: '+201012345678',
});
const matchesRequest = (text) =>
  listQuerySearchKeys(text).every((key) => requestKeys.includes(key));

test.each([
  'اح',
  'إحمد',
  'أحمـــد ع',
  'فيلا احمد',
  'عبد الرحمن',
  'عبدالر',
  'رحمن',
  'نورالدين',
  'امل',
  'الا',
  'الشركه',
  'مقاولات',
  'التشطيب',
  'فيلا ١٢',
  'PALM hi',
  '5678',
  '٥٦٧٨',
  '234 5678',
  '12345678',
  '012345678',
  'احمد 5678',
  '01012345678',
  '\u202D+20 101 234 5678\u202C',
  '00201012345678',
  '+20 01012345678',
  '201012345678',
])('finds the request by %s', (text) => expect(matchesRequest(text)).toBe(true));

test.each(['محمد', 'احمد برج', 'فيلا 1', '678', '1234', '01112345678'])(
  'does not find the request by %s',
  (text) => expect(matchesRequest(text)).toBe(false),
);

test('reads digits as a number and as the end of a phone, and a prefixed number as a number alone', () => {
  expect(createSearchSources('٠١٢٣')).toMatchObject({
    pinnedSource: { selector: { sequenceNumber: 123 } },
    source: { selector: { searchKeys: ['0123'] } },
  });
  expect(createSearchSources('q-123').source.selector).toEqual({ sequenceNumber: 123 });
  expect(createSearchSources('./*').source.selector).toEqual({ sequenceNumber: 0 });
});
