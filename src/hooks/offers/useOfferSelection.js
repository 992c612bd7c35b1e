import { getEffectiveSelection, priceSelection } from '@marmar/domain';

import { usePersistedStore } from '../../context/usePersistedStore';
import { useStoreSelector } from '../../state/useStoreSelector';

const MAX_STORED_SELECTIONS = 20;

/**
 * The `selection` that the customer sees in the current offer, or null without one: the accepted or
 * sold one, else that of `lineIds`, which the device keeps.
 */
export function useOfferSelection(request) {
  const store = usePersistedStore('offerSelections', []);
  const { id, offer } = request;
  const key = `${id}/${offer?.version}`;
  const lineIds = useStoreSelector(
    store,
    ({ value }) => value.find((entry) => entry.key === key)?.lineIds,
  );
  const setLineIds = (nextIds) =>
    store.update((entries) =>
      [...entries.filter((entry) => entry.key !== key), { key, lineIds: nextIds }].slice(
        -MAX_STORED_SELECTIONS,
      ),
    );
  if (!offer) return { selection: null };
  const effectiveSelection = getEffectiveSelection(request);
  const selection = effectiveSelection.isChosen
    ? effectiveSelection
    : priceSelection(offer, lineIds);
  return { selection, lineIds, setLineIds };
}
