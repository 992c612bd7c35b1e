/**
 * Papa Parse guesses from the variance of 10 rows, which titles, decimal commas and lists inside a
 * cell defeat. Here the delimiter is the one that splits the most lines into equally many cells.
 */
const DELIMITERS = ['\t', ';', ',', '|', '؛', '،'];
const SAMPLE_LENGTH = 64 * 1024;
const QUOTED_CELL_PATTERN = /(^|[\t;,|]) ?"(?:[^"\t]|"")*"(?=[\t;,|]|$)/gm;

function measureDelimiter(lines, delimiter) {
  const lineCounts = new Map();
  let splitLineCount = 0;
  for (const line of lines) {
    const cellCount = line.split(delimiter).length;
    if (cellCount > 1) lineCounts.set(cellCount, (lineCounts.get(cellCount) ?? 0) + 1);
    const textWithoutNumbers = line.trim().replace(/\d,(?=\d)/g, '');
    if (textWithoutNumbers.includes(delimiter)) splitLineCount += 1;
  }
  const [[columnCount, modalLineCount] = [1, 0]] = [...lineCounts].sort(
    (first, second) => second[1] - first[1] || second[0] - first[0],
  );
  const score = splitLineCount === 0 ? 0 : splitLineCount + modalLineCount;
  // Prose and numbers contain the other delimiters, and never a tab.
  return { delimiter, columnCount, score: delimiter === '\t' ? score * 2 : score };
}

/** Returns `{ delimiter, columnCount }`, where `columnCount` is the most frequent cell count. */
export function detectDelimiter(text) {
  const lines = text.slice(0, SAMPLE_LENGTH).replace(QUOTED_CELL_PATTERN, '$1_').split('\n');
  return DELIMITERS.map((delimiter) => measureDelimiter(lines, delimiter)).reduce(
    (best, candidate) => (candidate.score > best.score ? candidate : best),
  );
}
