import { DomainError } from '@marmar/domain/errors';

/** Calls `importModule`, which returns an `import()`. A failed download rejects with `unreachable`. */
export async function importChunk(importModule) {
  try {
    return await importModule();
  } catch (error) {
    // Any other error was thrown by the chunk's code.
    throw error.name === 'AsyncRequireError'
      ? new DomainError('unreachable', error.message)
      : error;
  }
}
