import { getPhoneKey, normalizePhone } from '@marmar/domain';
import * as fc from 'fast-check';

import { createCallUrl, createWhatsAppUrl } from '../../../src/utils/contactLinks.js';

describe('normalizePhone', () => {
  test.each([
    ['٠١٠٠ ٠٠٠ ٠٠٠١', '01000000001'],
    ['۰۱۰۰۰۰۰۰۰۰۱', '01000000001'],
    ['\u202D+20 100 000 0001\u202C', '+201000000001'],
    ['\u2066+20\u00A0100\u2011000\u20110001\u2069', '+201000000001'],
    ['(02) 2000-0001', '0220000001'],
    ['(+20) 100.000.0001\n', '+201000000001'],
    ['12345678', '12345678'],
    ['+123456789012345', '+123456789012345'],
  ])('normalizes %j to %s', (text, expected) => {
    expect(normalizePhone(text)).toBe(expected);
  });

  test.each([
    '1234567',
    '1234567890123456',
    '0100000000a',
    'هاتف',
    '0100+0000001',
    '01000000001 / 01000000002',
    '',
    null,
    1000000001,
  ])('returns null for %j', (text) => {
    expect(normalizePhone(text)).toBeNull();
  });

  test('returns null or a fixed point in the format that the rules accept', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0129٠١٩۵+ -()\u200F'),
      minLength: 8,
      maxLength: 24,
    });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const phone = normalizePhone(text);
        fc.pre(phone !== null);
        expect(phone).toMatch(/^\+?[0-9]{8,15}$/);
        expect(normalizePhone(phone)).toBe(phone);
        expect(getPhoneKey(phone)).toMatch(/^\+?\d+$/);
      }),
      { seed: 1 },
    );
  });
});

describe('getPhoneKey', () => {
  test.each([
    ['01000000001', '+201000000001'],
    ['+201000000001', '+201000000001'],
    ['00201000000001', '+201000000001'],
    ['201000000001', '+201000000001'],
    ['1000000001', '+201000000001'],
    ['+20 (0) 100 000 0001', '+201000000001'],
    ['٠١٠٠ ٠٠٠ ٠٠٠١', '+201000000001'],
    ['(02) 2000-0001', '+20220000001'],
    ['00966500000001', '+966500000001'],
    ['966500000001', '+966500000001'],
    ['+00201000000001', '+201000000001'],
    ['+999000000001', '999000000001'],
    ['123', null],
  ])('maps %s to %s', (text, expected) => {
    expect(getPhoneKey(text)).toBe(expected);
  });
});

describe('call and WhatsApp links', () => {
  test.each([
    ['01000000001', '+201000000001'],
    ['+20 01000000001', '+201000000001'],
    ['201000000001', '+201000000001'],
    ['2001000000001', '+201000000001'],
    ['0020 0100 000 0001', '+201000000001'],
    ['+0020 100 000 0001', '+201000000001'],
    ['+01000000001', '+201000000001'],
    ['1000000001', '+201000000001'],
    ['٠١٠٠ ٠٠٠ ٠٠٠١\uFE0F', '+201000000001'],
    ['(02) 2000-0001', '+20220000001'],
    ['+20 03 4800001', '+2034800001'],
    ['966500000001', '+966500000001'],
    ['00966 0500000001', '+966500000001'],
    ['12025550123', '+12025550123'],
  ])('use the international form of %s, %s', (text, expected) => {
    expect(createCallUrl(text)).toBe(`tel:${expected}`);
    expect(createWhatsAppUrl(text)).toBe(`https://wa.me/${expected.slice(1)}`);
    expect(getPhoneKey(text)).toBe(expected);
  });

  test.each([
    ['a hotline', '19000'],
    ['a toll-free number', '08000000001'],
    ['a landline without its area code', '27000001'],
    ['a local landline that is also a valid foreign number', '24762889'],
    ['a mobile number with an extra digit', '012025550123'],
    ['an unassigned country code', '+999000000001'],
  ])('dial %s as typed', (description, phone) => {
    expect(createCallUrl(phone)).toBe(`tel:${phone}`);
  });
});
