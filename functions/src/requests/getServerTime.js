import { emptyArgumentsSchema } from '@marmar/domain';

import { parseArguments } from '../callable.js';

/** The time by which the app shows an offer as valid or expired. It reads no document. */
export async function getServerTime(request, { getNow }) {
  parseArguments(emptyArgumentsSchema, request.data);
  return { nowMs: getNow().getTime() };
}
