import * as groups from './groups';

/** The string table. Groups named `*Errors` are merged into `errors`, keyed by error code. */
export const strings = { errors: {} };
for (const [groupName, group] of Object.entries(groups)) {
  if (groupName.endsWith('Errors')) Object.assign(strings.errors, group);
  else strings[groupName] = group;
}

/** Returns the code of `error` (an error or a code), or 'unknown' when it has no Arabic text. */
export function getErrorCode(error) {
  const code = typeof error === 'string' ? error : error.code;
  return Object.hasOwn(strings.errors, code) ? code : 'unknown';
}

/** Returns the Arabic text for an error code, or for an error with `code` and `details`. */
export function getErrorText(error) {
  const text = strings.errors[getErrorCode(error)];
  return typeof text === 'function' ? text(error.details ?? {}) : text;
}
