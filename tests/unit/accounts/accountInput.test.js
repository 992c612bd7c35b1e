import { registrationSchema, signInSchema } from '@marmar/domain';

import { getErrorText, strings } from '../../../src/i18n/index.js';
import { getNotificationPath, parseReturnPath } from '../../../src/utils/appPaths.js';
import { createEmailUrl, createWhatsAppUrl } from '../../../src/utils/contactLinks.js';

const REGISTRATION = {
  name: 'عميل تجريبي',
  phone: '01000000001',
  email: 'user@marmar.test',
  password: ' Pass ١٢٣ ',
};

test('normalizes a typed email and phone and leaves the password as typed', () => {
  const typedValues = { ...REGISTRATION, email: 'User@Marmar.TEST ', phone: '٠١٠٠ ٠٠٠ ٠٠٠١' };
  expect(registrationSchema.parse(typedValues)).toEqual(REGISTRATION);
  expect(signInSchema.parse({ ...typedValues, password: 'six123' })).toEqual({
    email: REGISTRATION.email,
    password: 'six123',
  });
});

test.each([
  ['name', 'name-required', '  '],
  ['name', 'name-length', 'ع'],
  ['phone', 'phone-invalid', '1234567'],
  ['email', 'email-invalid', 'user@'],
  ['password', 'password-required', ''],
  ['password', 'password-too-short', '1234567'],
  ['password', 'password-too-long', 'x'.repeat(129)],
])('registration refuses a %s with %s', (field, expectedCode, value) => {
  const [issue] = registrationSchema.safeParse({ ...REGISTRATION, [field]: value }).error.issues;
  expect(issue).toMatchObject({ path: [field], message: expectedCode });
  expect(getErrorText(expectedCode)).not.toBe(strings.errors.unknown);
});

test.each(['/', '/checkout', '/request/a1-b2', '/admin?status=submitted'])(
  'accepts returnTo %s',
  (path) => {
    expect(parseReturnPath(path)).toBe(path);
  },
);

test.each([
  ['https://example.test'],
  ['//example.test'],
  ['//example'],
  ['/\\example.test'],
  ['/\t/example'],
  ['/%2Fexample'],
  ['/.//example'],
  ['javascript:alert(1)'],
  ['checkout'],
  ['/account/sign-in'],
  [['/checkout']],
  [undefined],
])('ignores returnTo %j', (value) => {
  expect(parseReturnPath(value)).toBeUndefined();
});

test.each([
  ['status_changed', 'r1', '/request/r1'],
  ['status_changed', '../admin', '/request/..%2Fadmin'],
  ['new_request', 'r1', '/admin/requests/r1'],
  ['offer_response', 'r1', '/admin/requests/r1'],
  ['customer_cancelled', 'r1', '/admin/requests/r1'],
])('a %s notification of %s opens %s', (type, requestId, expectedPath) => {
  expect(getNotificationPath({ type, requestId })).toBe(expectedPath);
});

test('contact links use the international number and carry text unchanged', () => {
  const text = '<b>x</b> =1+1 a&b#c\nسطر';
  const whatsAppUrl = new URL(createWhatsAppUrl('01000000001', text));
  expect(whatsAppUrl.pathname).toBe('/201000000001');
  expect(whatsAppUrl.searchParams.get('text')).toBe(text);
  expect(
    Object.fromEntries(new URL(createEmailUrl('a@marmar.test', 'a&b', text)).searchParams),
  ).toEqual({
    subject: 'a&b',
    body: text.replace('\n', '\r\n'),
  });
});
