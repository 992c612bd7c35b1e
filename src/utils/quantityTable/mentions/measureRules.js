/** The rules that read a size, a thickness or a quantity. Each list is in order of precedence. */
import { parseNumber } from '../../table';
import { NUMBER_WORD, parseSum } from './numbers';
import { defineRule, LABEL_GAP, LETTER, matchWord, NUMBER } from './patterns';
import {
  findLengthUnit,
  LENGTH_UNIT,
  MEASURED_UNIT,
  METRE_UNIT,
  QUANTITY_UNIT,
  readUnit,
} from './units';

export const LENGTH_WITH_UNIT = `${NUMBER}\\)? ?\\(?${LENGTH_UNIT}`;
// Without the lookahead, backtracking could take a number and leave its unit.
const LENGTH = `(?:${LENGTH_WITH_UNIT}|${NUMBER}(?! ?${LENGTH_UNIT}))`;
const NOT_QUANTITY = `(?!(?<=\\d) ?${QUANTITY_UNIT})`;
const TIMES = ' ?(?:[×x*✕✖]|في|ف|by) ?';
const NUMBER_PATTERN = new RegExp(NUMBER);

const THICKNESS_LABEL = 'سمك|سماكه|تخانه|ثخانه|تخن|thickness|thick|thk|th';
const DIMENSION_LABELS = [
  ['thickness', THICKNESS_LABEL, 't'],
  ['width', 'عرض|عمق|width|wide|depth|deep', '[wd]'],
  ['height', 'ارتفاع|height|high', 'h'],
  ['length', 'طول|length|long', 'l'],
];

const splitLength = (text) =>
  text && { numberText: NUMBER_PATTERN.exec(text)[0], lengthUnit: findLengthUnit(text) };

const readSize = ([lengthText, widthText, thicknessText]) => ({
  type: 'size',
  sides: [splitLength(lengthText), splitLength(widthText)],
  thickness: splitLength(thicknessText),
});

/** «60/60» is a size, and «15/12» may be a date. */
function readSlashedSize(groups) {
  const values = groups.slice(0, 2).map((text) => parseInt(text, 10));
  return Math.min(...values) <= 12 && Math.max(...values) <= 31 ? null : readSize(groups);
}

const defineLabelRules = (createSource) =>
  DIMENSION_LABELS.map(([type, labels, initial]) =>
    defineRule(createSource(matchWord(labels), initial), ([text]) => ({
      type,
      ...splitLength(text),
    })),
  );

export const DIMENSION_RULES = [
  defineRule(
    `(${LENGTH})${TIMES}(${LENGTH})(?:(?:[×x*]|${TIMES}(?=${LENGTH}${NOT_QUANTITY}))(${LENGTH}))?`,
    readSize,
  ),
  defineRule(
    `(?=\\d{2,4} ?/ ?\\d\\d)(?<!/|(?:${THICKNESS_LABEL})(?<!thick)[ :]{0,3})(${LENGTH}) ?/ ?(${LENGTH})(?:/(${LENGTH}))?(?!/)`,
    readSlashedSize,
  ),
  // Strips of one width and any length.
  defineRule(`(${LENGTH})${TIMES}${matchWord('(?:طول )?حر|free|random|fl')}`, ([text]) => ({
    type: 'width',
    ...splitLength(text),
  })),
  ...defineLabelRules((label) => `(${LENGTH}) ?(?=(?:thick|wide|deep|high|long)\\b)${label}`),
  ...defineLabelRules(
    (label, initial) =>
      `(?:${label}${LABEL_GAP}|\\b${initial}(?: ?[=:] ?| ?(?=${LENGTH_WITH_UNIT})| (?=\\d\\d)))(${LENGTH})${NOT_QUANTITY}`,
  ),
  // «سمك 2 ألواح» is a thickness, although a unit follows it.
  defineRule(`${matchWord(THICKNESS_LABEL)} ?([1-6])(?![.,٫،]?\\d)`, ([text]) => ({
    type: 'thickness',
    ...splitLength(text),
  })),
  ...defineLabelRules((label) => `(${LENGTH_WITH_UNIT}) ?${label}`),
];

const FRACTION = `(?: ?و ?(?:نصف?|ربع)(?!${LETTER}| (?:لف|ملفوف|دوران)))`;
const AMOUNT = `(?:${NUMBER}(?: ?\\+ ?${NUMBER}){0,20}${FRACTION}?|(?<!${LETTER})${NUMBER_WORD}(?: و ?${NUMBER_WORD}){0,3})`;
const COUNT_LABEL = `${matchWord('عدد(?: القطع)?|count')}${LABEL_GAP}`;
const AREA_LABEL = `${matchWord('مساحه|مسطح|area')}${LABEL_GAP}`;
const QUANTITY_LABEL = `${matchWord('كميه|qty|quantity')}${LABEL_GAP}`;
const NO_UNIT = `(?! ?(?:${LENGTH_UNIT}|%))`;
const PIECE_NOUN =
  'درجه(?! (?:اولي|[تث]انيه|ميويه))|درجات|سلمه|نايمه|نوايم|قايمه|قوايم|جلسه|جلسات|عتبه|عتبات|اعتاب|بسطه|بسطات|قرصه|قرص|رخامه|رخامات|(?:step|tread|riser|sill|threshold|tile|panel|top)s?';

const defineQuantityRule = (source, unitText) =>
  defineRule(source, ([amountText, ownUnitText, fractionText], decimalSeparator) => ({
    type: 'quantity',
    value: parseSum(`${amountText} ${fractionText ?? ''}`, decimalSeparator),
    ...readUnit(ownUnitText ?? unitText),
  }));

export const QUANTITY_RULES = [
  defineQuantityRule(`(${AMOUNT})\\)? ?\\(?(${QUANTITY_UNIT})(${FRACTION})?`),
  defineQuantityRule(`${AREA_LABEL}(${AMOUNT}) ?${METRE_UNIT}`, 'm²'),
  defineQuantityRule(`(${AMOUNT}) ?(${METRE_UNIT})(${FRACTION})?`),
  defineQuantityRule(`${matchWord('عدد الالواح')}${LABEL_GAP}(${AMOUNT})${NO_UNIT}`, 'slab'),
  defineQuantityRule(`${COUNT_LABEL}(${AMOUNT})${NO_UNIT}`, 'nos'),
  defineQuantityRule(`${matchWord('مساحه|مسطح')}${LABEL_GAP}(${AMOUNT})${NO_UNIT}`, 'm²'),
  defineQuantityRule(`${QUANTITY_LABEL}(${AMOUNT})${NO_UNIT}`, ''),
  defineRule(
    `(?:${QUANTITY_LABEL}|${AREA_LABEL})(${QUANTITY_UNIT})[ :=)]{1,4}(${NUMBER})${NO_UNIT}`,
    ([unitText, numberText], decimalSeparator) => ({
      type: 'quantity',
      value: parseNumber(numberText, decimalSeparator),
      ...readUnit(unitText),
    }),
  ),
  defineRule(matchWord('(لوح|طاول|قطع|حت)(?:ت?(ين|ان)|ه? واحده?)'), ([stem, dualSuffix]) => ({
    type: 'quantity',
    value: dualSuffix ? 2 : 1,
    unit: ['لوح', 'طاول'].includes(stem) ? 'slab' : 'piece',
  })),
];

/** These follow the context rules, because «فيلا 9 جلسات» numbers a villa and counts no sills. */
export const UNLABELLED_RULES = [
  defineRule(`(${AMOUNT})(?= ?(?:${PIECE_NOUN})(?!${LETTER}))`, ([text], decimalSeparator) => ({
    type: 'quantity',
    value: parseSum(text, decimalSeparator),
    unit: 'piece',
  })),
  defineRule(`(${LENGTH_WITH_UNIT})`, ([text]) => ({ type: 'unlabelled', ...splitLength(text) })),
];

// Alone, «مسطح», «مربع» and «طولي» are ordinary words, and «مط» is a finish.
export const UNIT_RULE = defineRule(
  `(?<!${LETTER})(?!${matchWord('مسطح|مربع|طولي|مط|[rs]m|ml')})(${MEASURED_UNIT}|بال(?:عدد|قطعه|لوح)(?!${LETTER}))`,
  ([unitText]) => ({ type: 'unit', ...readUnit(unitText) }),
);
