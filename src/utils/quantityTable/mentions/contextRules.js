/** The rules for numbers that are not a line's measures. Only `irrelevant` needs no explanation. */
import { parseNumber } from '../../table';
import { LENGTH_WITH_UNIT } from './measureRules';
import { NUMBER_WORD } from './numbers';
import { defineRule, LETTER, matchWord, NUMBER } from './patterns';
import {
  DETACHED_LENGTH_UNIT,
  LENGTH_UNIT,
  METRE_UNIT,
  QUANTITY_UNIT,
  UNSUPPORTED_UNIT,
} from './units';

const defineRules = (type, sources) =>
  sources.map((source) => defineRule(source, () => ({ type })));

const COUNT = `(?:${NUMBER}|(?<!${LETTER})${NUMBER_WORD})`;
const ANY_UNIT = `(?:${QUANTITY_UNIT}|${METRE_UNIT}|[مm]³|متر مكعب)`;
const PER_UNIT = `(?: ?(?:/|لكل|لل|في|per) ?(?:1 ?)?${ANY_UNIT})?`;
const CURRENCY = `(?<!${LETTER})(?:جنيها?|ج\\.? ?م|ج|دولار|ريال|egp|l\\.?e|usd|\\$)(?!${LETTER})`;
const MONTH =
  'يناير|فبراير|مارس|ابريل|مايو|يوني[وه]|يولي[وه]|اغسطس|سبتمبر|اكتوبر|نوفمبر|ديسمبر|رمضان|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sep|sept|oct|nov|dec)(?:ember|ober)?';
const PLACE =
  'شقه|دور|طابق|عماره|فيلا|فيله|برج|مبني|وحده|شاليه|محل|غرفه|اوضه|حمام|مطبخ|مدخل|سلم|نموذج|flat|apartment|floor|level|villa|building|tower|unit|room|bathroom|flight';
const PLACES =
  'شقق|ادوار|طوابق|عمارات|عماير|فيلات|فلل|ابراج|مباني|وحدات|شاليهات|محلات|غرف|اوض|حمامات|مطابخ|مداخل|سلالم|نماذج|مرات|مره|times|(?:flat|apartment|floor|level|villa|building|tower|unit|room|bathroom|flight)s';
const NOT_MEASURE = `(?! ?(?:${ANY_UNIT}|${LENGTH_UNIT}|[×x*+%]|(?:${PLACES})(?!${LETTER}))| (?:و\\S*|and \\S+) ?\\d)`;

const LAYER = matchWord(
  'مونه|رمل|فرشه|خرسانه|لحام|لحامات|فواصل|فاصل|عراميس|شطفه?|بروز|انف|قطر|تفاوت|سماحيه|mortar|screed|bed|bedding|joints?|adhesive|grout|cavity|nosing|chamfer|bevel|radius|dia|diameter|tolerance',
);
const LAYER_WORD = matchWord(
  'اسمنتيه|اسمنت|رمل|نظيفه?|تسويه|لصق|لاصقه|سمك|سماكه|تخانه|عرض|متوسط|لا|[يت]قل|[يت]زيد|عن|cement|sand|epoxy|and|thick|thickness|wide|of|max|min',
);

/** These precede the measure rules, which would take their numbers. */
export const LEADING_RULES = [
  ...defineRules('irrelevant', [
    // Dates, times, ratios, phone numbers, prices and page numbers.
    '(?<![\\d/])(?:[0-3]?\\d([/.-])[01]?\\d\\1(?:20)\\d\\d|20\\d\\d([/.-])[01]?\\d\\2[0-3]?\\d)(?!\\d)',
    `(?<![\\d.])(?:[012]?\\d:[0-5]\\d ?(?:ص|م|صباحا|مساء|[ap]m)(?!${LETTER}|[²./]| ط)|(?:[012]?\\d:[0-5]\\d|1 ?: ?\\d)(?![\\d.,])${NOT_MEASURE})`,
    '(?<![\\d.,])(?:(?:\\+|00)20 ?|0)1[0125]\\d[ -]?\\d(?:[ -]?\\d){6}(?!\\d)',
    `بسعر ?${NUMBER}(?: ?${CURRENCY})?${PER_UNIT}`,
    `${matchWord('صفحه|page')} ?\\d+(?: ?(?:من|of|/) ?\\d+)?$`,
    // A level, an angle, a mix or a strength.
    `${matchWord('منسوب|حتي ارتفاع|علي ارتفاع|up to a height of')} ?[+-]?(?:${LENGTH_WITH_UNIT}|${NUMBER}${NOT_MEASURE})`,
    `${matchWord('زاويه|شطف|mitred?|angle')} ?(?:45|90)(?: ?(?:°|درجه|deg(?:rees?)?)|(?!\\d)${NOT_MEASURE})|${NUMBER} ?°`,
    `${NUMBER} ?(?:كجم|كغم?|كيلو|kg|mpa)(?!${LETTER})(?: (?:اسمنت|cement))?(?:/(?:سم|cm)²|${PER_UNIT})`,
    // Work on a piece, which the note keeps.
    `(?:${matchWord('عدد')} ?)?${COUNT}(?: no\\.?)? ?(?:(?:anchor|basin|sink|tap|anti-slip) )?(?:فتحه|فتحات|خطوط|مجاري|كانه|كانات|ثقوب|مسامير|اوجه|جوانب|جهات|طبقات|عينات|(?:hole|cut-? ?out|groove|anchor|coat|sample|side|edge)s?)(?!${LETTER})${PER_UNIT}`,
    `${matchWord('شامله?|شاملا|ضريبه|امتصاص|ميل|مقدم|incl\\.?|including|includes|vat|absorption|slope')}[^\\d;+]{0,25}(?<!(?:غير|not) [^\\d;+]{0,35})${NUMBER} ?[%٪]`,
  ]),
  defineRule(
    `((?:علي|فوق|on|on a) (?:طبقه (?:من )?)?)?(?:${LAYER}(?: ${LAYER_WORD}){0,6}[ :]{0,2}(?:\\d+-)?${LENGTH_WITH_UNIT}(?! ?[×x*])|(?<![×x*] ?)${LENGTH_WITH_UNIT}(?= [a-z])(?: ${LAYER_WORD}){0,4} ${LAYER}|± ?${LENGTH_WITH_UNIT})`,
    ([preposition]) => ({ type: preposition ? 'irrelevant' : 'layer' }),
  ),
  ...defineRules('multiplier', [
    `${matchWord('عدد')} ?\\(?${COUNT}\\)? ?(?:${PLACE}|${PLACES})(?!${LETTER})`,
    `${matchWord(`عدد ال(?:${PLACES})|متكرره?|مكرره?|[يت]تكرر|تكرار|typical|repeated`)}[ :(]{0,3}${NUMBER}(?! ?(?:${ANY_UNIT}|${LENGTH_UNIT}|[×x*/]))`,
  ]),
];

/** These see only the numbers that no measure rule took. */
export const TRAILING_RULES = [
  // Without a currency, «× 120 = 720» may multiply the quantity by a number of rooms.
  defineRule(
    `(?<!${LETTER})[×x*] ?(${NUMBER})( ?${CURRENCY})? ?= ?(${NUMBER})( ?${CURRENCY})?`,
    ([rateText, rateCurrency, totalText, totalCurrency], decimalSeparator) =>
      rateCurrency || totalCurrency
        ? {
            type: 'priceCalculation',
            pricedQuantity:
              parseNumber(totalText, decimalSeparator) / parseNumber(rateText, decimalSeparator),
          }
        : null,
  ),
  ...defineRules('irrelevant', [
    `(?:${NUMBER} ?${CURRENCY}|(?:${CURRENCY}|@|${matchWord(`(?:سعر|فيه)(?: ${ANY_UNIT})?|price|rate`)})[ :=]{0,3}${NUMBER}(?! ?${LENGTH_UNIT})(?: ?${CURRENCY})?)${PER_UNIT}`,
    `(?:${matchWord(
      'رقم|بند|كود|نموذج|شقه|فيلا|عماره|دور|طابق|برج|مبني|بلوك|شاليه|مرحله|منطقه|حي|مجاوره|شارع|لوحه|رسم|اصدار|سنه|فرز|نخب|نمره|ساعه|يوم|ستانلس(?: ستيل)?|no|item|ref|code|type|villa|flat|apartment|apt|building|tower|block|level|zone|phase|plot|part|section|division|package|drawing|dwg|detail|rev|grade|class|steel|astm|bs|en|iso',
    )}|#)[ .:(]{0,2}${NUMBER}(?:[/-]\\d+)*(?!\\d)${NOT_MEASURE}`,
    `${matchWord('ادوار|دور|floors|levels')} (?:من )?\\d\\d?(?: ?- ?| (?:الي|حتي|to) )\\d\\d?(?![.,]?\\d)${NOT_MEASURE}`,
    // A mark such as ST-01. H10, T30 and x4 may be measures.
    `(?<!${LETTER}|\\d)(?![thwl][1-9]\\d|x\\d)(?:[a-z]{1,3}|[اشبن])-?\\d+(?![.,]?\\d)${NOT_MEASURE}`,
    `${COUNT}[ -]?(?:${MONTH})(?!${LETTER})(?:[ -]20\\d\\d)?|${COUNT} ?(?:يوم|ايام|اسابيع|اسبوع|شهور|اشهر|سنوات|دفعات|(?:day|week|month|year)s?|st|nd|rd|th)(?!${LETTER})`,
  ]),
  defineRule(
    `${matchWord('غرفه(?: نوم)?|حمام|مدخل|سلم|محل|مكتب|قاعه|floor|room|bedroom|bath|bathroom|toilet|stair|lift')} (${NUMBER})${NOT_MEASURE}( ?:)?`,
    ([numberText, colon]) => ({
      type: colon || /^[12]$/.test(numberText) ? 'irrelevant' : 'roomNumber',
    }),
  ),
  ...defineRules('multiplier', [`(?<!${LETTER})[×x] ?${NUMBER}(?! ?${LENGTH_UNIT})`]),
  ...defineRules('unknown', [`${COUNT} ?(?:${PLACES}|${PLACE})(?!${LETTER})`]),
];

/** Words that change what a row's figures mean, and then every number and unit that is left. */
export const REMAINDER_RULES = [
  ...defineRules('correction', [
    '^(?:(?:لا|اسفه?|معلش|عفوا|غلط|الصح|no|sorry|actually)[ ,،]+){1,3}(?=[\\d;])',
    matchWord(
      'ملغي|ملغاه|الغاء|الغي|يلغي|كنسل|بلاش|شيل|بدل|بدلا|خلي|خليها?|خليهم|قصدي|اقصد|تعديل|تصحيح|cancel(?:l?ed)?|instead|correction|make (?:it|that)',
    ),
  ]),
  ...defineRules('multiplier', [
    matchWord(
      `(?:كل|per|each) (?:${PLACE}|واحده?)|(?:${PLACE}) الواحده?|(?<=; ?)each|مرتين|ضعف|ضعفين|twice`,
    ),
    `(?<=\\S )و ?(?:مثل|زي|قد)(?:ها|هم|ه)(?!${LETTER})`,
  ]),
  defineRule(
    `(${NUMBER})( ?(?:[%٪]|${UNSUPPORTED_UNIT}))?`,
    ([numberText, unitText], decimalSeparator) =>
      unitText
        ? { type: 'unknown' }
        : { type: 'number', numberText, value: parseNumber(numberText, decimalSeparator) },
  ),
  ...defineRules('unknown', [
    `[¼-¾⅐-⅞]|${UNSUPPORTED_UNIT}|${DETACHED_LENGTH_UNIT}|${matchWord('مترين|دسته|الف|الاف|thousands')}|(?<!${LETTER})(?:شقتين|دورين|عمارتين|فيلتين)`,
    `(?<!${LETTER})(?!واحد|one|(?:نصف?|ربع|half)[ -](?:لف|ملفوف|دوران|داير|لامع|bull|round))و?${NUMBER_WORD}`,
    // A deduction, an alternative, or work on stone that is already laid.
    matchWord(
      '[يت]?خصم|خصومات|تنزيل|مش|بديل|شبيه|deduct(?:ion)?|ddt|less(?! than)|omit(?:ted)?|deleted|alternative',
    ),
    '^(?:فك|ازاله|تكسير|جلي|تلميع|مصنعيه|ترميم|remov(?:e|al)|demolish|(?:re-?)?polishing|labou?r)(?= )',
    '(?<=\\S )-(?=;)',
  ]),
];
