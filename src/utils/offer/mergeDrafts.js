import { findLine, listRequiredServices, parseDecimal } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { mergeEdits } from '../mergeEdits';

// Without the catalog, a quantity that depends on a slab's size counts as typed.
const listServices = (draft) => listRequiredServices(draft, new Map());

const getQuantity = (lines, lineId) => parseDecimal(findLine(lines, lineId)?.quantity ?? '0');

/** Keeps those of `services` whose quantity in `draft` follows from its stones. */
function filterDerivedServices(services, draft) {
  const requiredServices = listServices(draft);
  return services.filter(
    ({ id }) => getQuantity(draft.lines, id) === getQuantity(requiredServices, id),
  );
}

/**
 * `mergeEdits` for offer drafts. A service sums several stones, so a quantity that neither side has
 * typed is derived again from the merged stones, and is no conflict.
 */
export function mergeDrafts(baseDraft, editedDraft, storedDraft) {
  const { values, conflictPaths } = mergeEdits(baseDraft, editedDraft, storedDraft);
  const measuredServices = listServices(values).filter(({ quantity }) => quantity);
  const services = [editedDraft, storedDraft].reduce(filterDerivedServices, measuredServices);
  const lines = values.lines.map((line) => {
    const { quantity } = findLine(services, line.id) ?? {};
    return quantity && Number(quantity) !== parseDecimal(line.quantity)
      ? { ...line, quantity }
      : line;
  });
  return {
    values: { ...values, lines },
    conflictPaths: conflictPaths.filter(
      (path) => !services.some(({ id }) => isEqual(path, ['lines', id, 'quantity'])),
    ),
  };
}
