import { memoizeByArgument } from '../../memoizeByArgument';

/** Caches `readText(text)`, since a table repeats its cells. The result takes any cell. */
export const memoizeText = (readText) => memoizeByArgument((cell) => readText(String(cell)));
