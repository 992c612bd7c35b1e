/** The formats of the stored values that browsing needs. They load before zod, so they do not use it. */
export const THEME_MODES = ['system', 'light', 'dark'];

export const parsePreferences = ({ themeMode, hasArabicDigits }) => ({
  themeMode: THEME_MODES.includes(themeMode) ? themeMode : 'system',
  hasArabicDigits: hasArabicDigits === true,
});

const stringListFormat = {
  version: 1,
  parseEntry({ version, value }) {
    const isStringList = Array.isArray(value) && value.every((item) => typeof item === 'string');
    if (version !== 1 || !isStringList)
      throw new TypeError('entry must have version 1 and an array of strings as its value');
    return value;
  },
};

export const startupFormats = {
  preferences: { version: 1, parseEntry: ({ value }) => parsePreferences(value) },
  compareSelection: stringListFormat,
  favorites: stringListFormat,
  recentSearches: stringListFormat,
};
