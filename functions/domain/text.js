/** Normalization of typed and pasted text. */
const INVISIBLE_CONTROLS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * For text that is displayed: removes the bidirectional controls that contact apps and spreadsheets
 * copy with a value, and keeps the joiners and selectors of Arabic script and emoji.
 */
export function stripInvisibleControls(text) {
  return text.replace(INVISIBLE_CONTROLS, '');
}

/** Converts Arabic-Indic (U+0660) and Persian (U+06F0) digits to ASCII. */
function normalizeDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** For text that is parsed or compared: ASCII digits, and no default-ignorable character. */
export function normalizeCharacters(text) {
  return normalizeDigits(text.replace(IGNORABLE_CHARACTERS, ''));
}
