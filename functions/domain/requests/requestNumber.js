/** The public request number, such as Q-000123. */
import { normalizeCharacters } from '../text.js';

export function formatRequestNumber(sequenceNumber) {
  return `Q-${String(sequenceNumber).padStart(6, '0')}`;
}

/** Returns the sequence number in "123", "q-123" or "Q-000123", or null. 8 digits are a phone. */
export function parseRequestNumber(text) {
  const match = /^#?q?[\s\u2010-\u2015-]{0,3}(\d{1,7})$/i.exec(normalizeCharacters(text).trim());
  return match ? Number(match[1]) : null;
}
