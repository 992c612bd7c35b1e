/** Reads a line's purpose, finish and edge profile from the words of the trade. */
import { matchWord } from '../mentions/patterns';

export const SURFACE_PURPOSES = ['floor', 'wall', 'facade'];

const NOT_NEGATED = '(?<!(?:بدون|غير|بلا|دون|عدا|no|not|non|without|excluding)[ -])';
const TOP = '(?:قرصه|قرص|اقراص|رخامه|رخامات|سطح|اسطح|وش|كا?ونتر)';

const createPatterns = (sources) =>
  Object.entries(sources).map(([value, source]) => [
    value,
    new RegExp(NOT_NEGATED + matchWord(source)),
  ]);

const PURPOSE_PATTERNS = createPatterns({
  floor:
    'ارضيه|ارضيات|تبليطات|flooring|paving|(?<!(?:ground|first|second|third|typical|upper|lower|basement|roof|per|each|\\d|\\d[a-z]{2}) )floors?(?! \\d(?!\\d))',
  wall: 'حايط|حوايط|حيطه|جدار|جدران|walls?',
  facade: 'واجهه|واجهات|facades?',
  tread: 'نايمه|نايم|نوايم|treads?',
  riser:
    '(?:قايمه|قوايم)(?! (?:ب?ال)?(?:كميات|اسعار|طلبات|خامات|مواد|بنود)| الرخام)|(?<=نايم و ?)قايم|risers?',
  skirting:
    '(?<!(?:شامل[ها]? |يشمل |مع |including |with )(?:ال)?|بال)(?:وزره|وزرات|وزر|skirtings?)',
  sill: 'جلسه|جلسات|(?:عتبه?|عتبات|اعتاب) (?:ال|لل)?(?:شباك|شبابيك|نوافذ)|(?<!door )sills?',
  threshold: '(?:عتبه?|عتبات|اعتاب)(?! (?:ال|لل)?(?:شباك|شبابيك|نوافذ))|thresholds?|door sills?',
  worktop: `${TOP} (?:ال|لل)?(?:مطبخ|مطابخ)|worktops?|(?<!vanity )countertops?|kitchen (?:top|counter|island)s?`,
  vanity: `${TOP} (?:ال|لل)?(?:حوض|احواض|حمام|حمامات)|مغسله|مغاسل|vanity|vanities`,
});
const STEP_PATTERN = new RegExp(
  `(?<![\\u0621-\\u064A])(?:ال)?(?:درج|درجات)(?![\\u0621-\\u064A])|\\d ?درجه|\\bsteps?\\b`,
);

const FINISH_PATTERNS = createPatterns({
  polished: '(?<!نصف? )لامعه?|لميع|ملمع|مصقوله?|polished',
  honed: 'مطفيه?|مطفا|هوند|honed|matte?',
  flamed: 'محروقه?|فليمد|flamed',
  brushed: 'معتقه?|براشد|brushed|antiqued?',
});

const EDGE_PATTERNS = createPatterns({
  straight: '(?:حرف|حواف|سوكه):? (?:عدله?|مستقيمه?)|(?:straight|square) edges?',
  bevel: 'شطفه?|مشطوفه?|bevel(?:l?ed)?|chamfer(?:ed)?',
  half_bullnose: 'نصف? (?:لفه|ملفوفه?|دوران|دايره)|(?:half|demi)[ -]bull ?nosed?',
  bullnose:
    '(?<!(?:نصف?|ربع|half|demi)[ -])(?:ملفوفه?|لفه كامله|دوران كامل|لف ال(?:سوكه|انف|حرف)|bull ?nosed?)',
});

const findValues = (patterns, text) =>
  patterns.filter(([, pattern]) => pattern.test(text)).map(([value]) => value);
const getOnlyValue = (values) => (values.length === 1 ? values[0] : undefined);

/** Slabs are cut later, and a floor is not ordered by length. */
export const suitsUnit = (purpose, unit) =>
  unit !== 'slab' && !(unit === 'linear_m' && SURFACE_PURPOSES.includes(purpose));

function selectPurpose(purposes, unit) {
  const candidates = purposes.filter(
    (purpose) => suitsUnit(purpose, unit) && !(purpose === 'wall' && purposes.includes('facade')),
  );
  if (candidates.length < 2 || !unit) return getOnlyValue(candidates);
  return getOnlyValue(
    candidates.filter((purpose) => SURFACE_PURPOSES.includes(purpose) === (unit === 'm2')),
  );
}

/** A field stays undefined when normalized `text` names several values, which the note then keeps. */
export function readTradeTerms(text, unit) {
  const purposes = findValues(PURPOSE_PATTERNS, text);
  // «درج» alone means treads, and in «قوايم درج» only the location.
  if (purposes.length === 0 && STEP_PATTERN.test(text)) purposes.push('tread');
  return {
    purpose: selectPurpose(purposes, unit),
    purposeCount: purposes.length,
    finish: getOnlyValue(findValues(FINISH_PATTERNS, text)),
    edgeProfile: getOnlyValue(findValues(EDGE_PATTERNS, text)),
  };
}
