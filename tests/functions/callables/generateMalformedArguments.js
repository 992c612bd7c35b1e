import { MAX_REDUCTION_PERCENT } from '@marmar/domain/catalog/catalogLimits';
import * as fc from 'fast-check';

/** Values that the field `key`, whose valid value is `validValue`, can never take. */
function generateInvalidValue(validValue, key) {
  const jsonValue = fc.jsonValue({ maxDepth: 2 });
  return fc.oneof(
    jsonValue.map((value) => [[value]]),
    jsonValue.map((value) => ({ unknownKey: value })),
    // `percent` is the only signed argument.
    fc.integer({ max: key === 'percent' ? -MAX_REDUCTION_PERCENT - 1 : -1 }),
    fc.double({ min: 1e20, noNaN: true }),
    fc.string({ unit: 'binary' }).map((text) => `${text}?`.repeat(10_000)),
    ...(typeof validValue === 'boolean' ? [] : [fc.boolean()]),
    ...(key?.endsWith('Id') ? [fc.constantFrom('a/b', '..', '__id__')] : []),
    // A call without arguments sends null, which is valid for a callable that takes none.
    ...(key || Object.keys(validValue).length === 0 ? [] : [fc.constantFrom(null, undefined)]),
  );
}

function listMutations(value, key) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [
    generateInvalidValue(value, key),
    ...entries.flatMap(([childKey, child]) =>
      listMutations(child, childKey).map((mutation) =>
        mutation.map((mutatedChild) =>
          Object.assign(Array.isArray(value) ? [] : {}, value, { [childKey]: mutatedChild }),
        ),
      ),
    ),
  ];
}

/** Generates copies of `validArguments` in which one value, at any depth, is invalid. */
export function generateMalformedArguments(validArguments) {
  return fc.oneof(...listMutations(validArguments));
}
