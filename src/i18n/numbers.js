/** Number formatting, left-to-right isolation and Arabic-Indic digits. */
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const fixedFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const ARABIC_SYMBOLS = { ...Object.fromEntries([...'٠١٢٣٤٥٦٧٨٩'].entries()), ',': '٬', '.': '٫' };
const ISOLATE_PATTERN = /(\u2066[^\u2069]*\u2069)/;
const ASCII_TOKEN_PATTERN = /[\w@.,+-]+/g;

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Always shows both piastre digits, so that a column of amounts lines up. */
export function formatFixedAmount(amount) {
  return fixedFormat.format(amount);
}

/** Whole pounds have no fraction; any other amount shows both piastre digits. */
export function formatAmount(amount) {
  return Number.isInteger(amount) ? numberFormat.format(amount) : fixedFormat.format(amount);
}

/** Keeps a size, phone, email or request number in order inside Arabic text. For display only. */
export function isolateLtr(text) {
  return `\u2066${text}\u2069`;
}

/** Keeps a name that may be Arabic or Latin in its own order. For display only. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** A left-to-right measure that wraps inside an Arabic sentence reads out of order. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00A0');
}

/** Converts numbers to Arabic-Indic digits. Identifiers such as Q-000123 and emails stay Latin. */
export function convertToArabicDigits(text) {
  // The middle dot that separates details looks like the Arabic-Indic zero.
  return text
    .replaceAll(' · ', ' | ')
    .split(ISOLATE_PATTERN)
    .map((segment) => {
      // Neutrals between Arabic-Indic numbers resolve to RTL even in an isolate; U+200E stops that.
      const directionMark = segment.startsWith('\u2066') ? '\u200E' : '';
      const convertNumber = (number) =>
        number.replace(/./g, (symbol) => ARABIC_SYMBOLS[symbol]) + directionMark;
      return segment.replace(ASCII_TOKEN_PATTERN, (token) =>
        /[a-z]/i.test(token) ? token : token.replace(/\d+(?:[.,]\d+)*/g, convertNumber),
      );
    })
    .join('');
}

export const formatPercent = (percent) => isolateLtr(`${formatNumber(percent)}%`);
