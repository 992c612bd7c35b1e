/** A scenario of two cases that share `baseCase`: one that is allowed and one that is denied. */
export function pairCases(title, baseCase, allowedFields, deniedFields) {
  return {
    title,
    cases: [
      { name: 'valid case', ...baseCase, ...allowedFields, isAllowed: true },
      { name: 'invalid case', ...baseCase, ...deniedFields, isAllowed: false },
    ],
  };
}
