/**
 * Papa Parse guesses from the variance of 10 rows, which titles, decimal commas and lists inside a
 * cell defeat. Here the delimiter is the one that splits the most lines into equally many cells.
 */
const DELIMITERS = ['\t', ';', ',', '|', '؛', '،'];
const SAMPLE_LENGTH = 64 * 1024;
const QUOTED_CELL_PATTERN = /(^|[\t;,|]) ?"(?:[^"\t]|"")*"(?=[\t;,|]|$)/gm;
const QUOTED_NUMBER_PATTERN = /(?:^|,) ?"[\d٠-٩۰-۹][\d٠-٩۰-۹.,]*"(?:,|$)/m;
const NUMBER_COMMA_PATTERN = /[\d٠-٩۰-۹][,،](?=[\d٠-٩۰-۹])/g;

function measureDelimiter(lines, delimiter) {
  const lineCounts = new Map();
  let splitLineCount = 0;
  for (const line of lines) {
    const cellCount = line.split(delimiter).length;
    if (cellCount > 1) lineCounts.set(cellCount, (lineCounts.get(cellCount) ?? 0) + 1);
    const textWithoutNumbers = line.trim().replace(NUMBER_COMMA_PATTERN, '0');
    if (textWithoutNumbers.includes(delimiter)) splitLineCount += 1;
  }
  const [[columnCount, modalLineCount] = [1, 0]] = [...lineCounts].sort(
    (first, second) => second[1] - first[1] || second[0] - first[0],
  );
  const score = splitLineCount === 0 ? 0 : splitLineCount + modalLineCount;
  // Prose and numbers contain the other delimiters, and never a tab.
  return { delimiter, columnCount, score: delimiter === '\t' ? score * 2 : score };
}

/** A program writes no space after a delimiter, and a person none inside a number such as 1,200. */
function isTypedText(lines, delimiter) {
  const splitLines = lines.filter((line) => line.includes(delimiter));
  const unspacedPattern = new RegExp(`${delimiter}\\S`);
  const unspacedLines = splitLines.filter((line) =>
    unspacedPattern.test(line.replace(NUMBER_COMMA_PATTERN, '0')),
  );
  const hasHeader = unspacedLines.some((line) => !/[\d٠-٩۰-۹]/.test(line.replace(/[mم]2/gi, '')));
  return !hasHeader && unspacedLines.length < splitLines.length / 2;
}

/**
 * Returns `{ delimiter, columnCount, hasCommasInNumbers }`. `columnCount` is the most frequent cell
 * count. With `hasCommasInNumbers`, a delimiter between two digits is part of a number.
 */
export function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.replace(QUOTED_CELL_PATTERN, '$1_').split('\n');
  const { delimiter, columnCount } = DELIMITERS.map((candidate) =>
    measureDelimiter(lines, candidate),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  // A file that quotes its numbers has no unquoted comma inside one.
  const hasCommasInNumbers =
    ',،'.includes(delimiter) &&
    !QUOTED_NUMBER_PATTERN.test(sample) &&
    isTypedText(lines, delimiter);
  return { delimiter, columnCount, hasCommasInNumbers };
}
