/** Generates copies of the security rules, each weakened in one place. */

// Without the guard, reading request.auth raises an error, which also denies: no test can differ.
const EQUIVALENT_CONDITION = 'request.auth != null';

// Each pattern matches a limit; the number is the step that loosens it.
const LIMIT_PATTERNS = [
  [/(?<=<= )\d+/g, 1],
  [/(?<=>= )\d+/g, -1],
  [/(?<=Text\(.*, )\d+(?=\))/g, 1],
  [/(?<=isText\(.*, )[1-9]\d*(?=,)/g, -1],
  [/(?<=\{\d+,)\d+(?=\})/g, 1],
  [/(?<=\{)[1-9]\d*(?=,\d+\})/g, -1],
];

/** Returns `{ index, text }` for each operand of the && and || operators in `expression`. */
function findConditions(expression, index) {
  const text = expression.trim();
  const textIndex = index + expression.indexOf(text);
  let depth = 0;
  for (const { 0: token, index: offset } of text.matchAll(/[()]|&&|\|\|/g)) {
    if (token === '(') depth += 1;
    else if (token === ')') depth -= 1;
    else if (depth === 0) {
      return [
        ...findConditions(text.slice(0, offset), textIndex),
        ...findConditions(text.slice(offset + 2), textIndex + offset + 2),
      ];
    }
  }
  const isParenthesized = text.startsWith('(') && text.endsWith(')');
  return isParenthesized
    ? findConditions(text.slice(1, -1), textIndex + 1)
    : [{ index: textIndex, text }];
}

function findEdits(code) {
  const conditionEdits = [...code.matchAll(/(?<=\breturn |: if )[^;]+/g)]
    .flatMap((match) => findConditions(match[0], match.index))
    .filter(({ text }) => text !== 'true')
    .map((condition) => ({ ...condition, replacement: 'true' }));
  const createEdits = (pattern, getReplacement) =>
    [...code.matchAll(pattern)].map(({ 0: text, index }) => ({
      index,
      text,
      replacement: getReplacement(text),
    }));
  return [
    ...conditionEdits,
    ...LIMIT_PATTERNS.flatMap(([pattern, step]) =>
      createEdits(pattern, (text) => Number(text) + step),
    ),
    ...createEdits(/(?<=allow )(read|get)(?=:)/g, (method) => `${method}, write`),
  ].sort((first, second) => first.index - second.index);
}

/** Returns `[{ description, rules, isEquivalent }]`. */
export function createRuleMutants(rules) {
  const code = rules.replace(/\/\/.*/g, '');
  return findEdits(code).map(({ index, text, replacement }) => ({
    description: `line ${code.slice(0, index).split('\n').length}: ${text} -> ${replacement}`,
    rules: code.slice(0, index) + replacement + code.slice(index + text.length),
    isEquivalent: text === EQUIVALENT_CONDITION,
  }));
}
