/** The `[key, text]` that a persisted store of format version 1 keeps on the device. */
export const buildStoredEntry = (name, value) => [
  `marmar.${name}`,
  JSON.stringify({ version: 1, value }),
];
