import {
  emailSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  parseDecimal,
  parseRequestNumber,
  phoneSchema,
} from '@marmar/domain';
import { getNameKey } from '@marmar/domain/tokenize';

const IGNORABLE_CHARACTERS = Array.from({ length: 0xe1000 }, (_, codePoint) =>
  String.fromCodePoint(codePoint),
).filter((character) => /\p{Default_Ignorable_Code_Point}/u.test(character));

test.each([
  ['a phone', phoneSchema.parse, '0100 000 0001', '01000000001'],
  ['an empty optional phone', makeOptional(phoneSchema).parse, '', undefined],
  ['a number', parseDecimal, '١٢٫٥ ', 12.5],
  ['a request number', parseRequestNumber, 'Q-000123', 123],
  ['an email', emailSchema.parse, 'User@marmar.test ', 'user@marmar.test'],
  ['search text', getNameKey, 'جلالة extra', 'جلاله extra'],
])('drops every default-ignorable character from %s', (kind, parseText, text, expected) => {
  const results = IGNORABLE_CHARACTERS.map((character) =>
    parseText(['', ...text, ''].join(character)),
  );
  expect([...new Set(results)]).toEqual([expected]);
});

test.each([
  ['an emoji with a variation selector', 'رخام \u2764\uFE0F'],
  ['an emoji with a joiner', '\u{1F477}\u200D\u2640\uFE0F'],
  ['a flag with tags', '\u{1F3F4}\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}'],
  ['the joiners of Arabic script', 'سنگ\u200Cها ه\u200D'],
])('a name and a note keep %s', (description, text) => {
  expect(nameSchema.parse(text)).toBe(text);
  expect(noteSchema.parse(text)).toBe(text);
});

test('a name of only default-ignorable characters is missing', () => {
  expect(nameSchema.safeParse('\u3164 \u200D\uFE0F').error.issues[0].message).toBe('name-required');
});
