/**
 * An amount in Arabic words, in the nominative case. n2words, to-words and tafgeetjs each give the
 * counted noun a wrong form for amounts such as 200 and 2,000.
 */
// Every counted noun here is masculine.
const ONES = ['واحد', 'اثنان', 'ثلاثة', 'أربعة', 'خمسة', 'ستة', 'سبعة', 'ثمانية', 'تسعة'];
const TENS = ['عشرة', 'عشرون', 'ثلاثون', 'أربعون', 'خمسون', 'ستون', 'سبعون', 'ثمانون', 'تسعون'];
const TEEN_PREFIXES = ['أحد', 'اثنا', ...ONES.slice(2)];
const HUNDRED_PREFIXES = {
  1: '',
  3: 'ثلاث',
  4: 'أربع',
  5: 'خمس',
  6: 'ست',
  7: 'سبع',
  8: 'ثمان',
  9: 'تسع',
};

const SCALES = [
  { value: 1e9, singular: 'مليار', plural: 'مليارات' },
  { value: 1e6, singular: 'مليون', plural: 'ملايين' },
  { value: 1e3, singular: 'ألف', plural: 'آلاف' },
];

const POUND_FORMS = {
  one: 'جنيه مصري واحد',
  two: 'جنيهان مصريان',
  few: 'جنيهات مصرية',
  many: 'جنيهًا مصريًا',
  other: 'جنيه مصري',
  singular: 'جنيه',
};

/** In the construct state, directly before another noun, a noun loses its nunation. */
const createNounForms = ({ singular, plural }, isConstructState) => ({
  one: singular,
  two: isConstructState ? `${singular}ا` : `${singular}ان`,
  few: plural,
  many: isConstructState ? singular : `${singular}ًا`,
  other: singular,
  singular,
});

const PIASTRE_FORMS = { ...createNounForms({ singular: 'قرش', plural: 'قروش' }), one: 'قرش واحد' };

const joinTerms = (terms) => terms.filter(Boolean).join(' و');

function spellBelowHundred(number) {
  const onesIndex = (number % 10) - 1;
  if (number > 10 && number < 20) return `${TEEN_PREFIXES[onesIndex]} عشر`;
  return joinTerms([ONES[onesIndex], TENS[Math.floor(number / 10) - 1]]);
}

function spellHundreds(hundredCount, isConstructState) {
  if (hundredCount === 0) return '';
  if (hundredCount === 2) return isConstructState ? 'مائتا' : 'مائتان';
  return `${HUNDRED_PREFIXES[hundredCount]}مائة`;
}

/** The counted noun follows `number`, so its last term is in the construct state. */
function spellNumber(number) {
  return joinTerms([
    ...SCALES.map((scale) =>
      spellCount(
        Math.floor(number / scale.value) % 1000,
        createNounForms(scale, number % scale.value === 0),
      ),
    ),
    spellHundreds(Math.floor(number / 100) % 10, number % 100 === 0),
    spellBelowHundred(number % 100),
  ]);
}

function spellCount(count, forms) {
  if (count <= 2) return ['', forms.one, forms.two][count];
  const remainder = count % 100;
  if (remainder === 0) return `${spellNumber(count)} ${forms.other}`;
  // The numerals 1 and 2 never precede a noun, so the noun is repeated.
  if (remainder <= 2)
    return `${spellNumber(count - remainder)} ${forms.singular} و${spellCount(remainder, forms)}`;
  return `${spellNumber(count)} ${remainder <= 10 ? forms.few : forms.many}`;
}

/** `amount` is in EGP, from 0.01 to below 10¹². */
export function formatAmountInWords(amount) {
  const piastreCount = Math.round(amount * 100);
  const amountText = joinTerms([
    spellCount(Math.floor(piastreCount / 100), POUND_FORMS),
    spellCount(piastreCount % 100, PIASTRE_FORMS),
  ]);
  return `فقط ${amountText} لا غير`;
}
