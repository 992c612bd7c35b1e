import { carrySelection, getEffectiveSelection, priceSelection } from '@marmar/domain';
import { useMemo } from 'react';

import { usePersistedStore } from '../../context/usePersistedStore';
import { useStoreSelector } from '../../state/useStoreSelector';

const MAX_STORED_SELECTIONS = 20;

const getEntryKey = (requestId, offer) => `${requestId}/${offer?.version}`;

const useStoredLineIds = (store, key) =>
  useStoreSelector(store, ({ value }) => value.find((entry) => entry.key === key)?.lineIds);

/** The withdrawn offer's accepted selection takes precedence over the device's `storedLineIds`. */
function listCarriedLineIds(request, storedLineIds = []) {
  const previousOffer = request.offerHistory?.at(-1);
  if (!request.offer || !previousOffer) return undefined;
  const { isChosen, selectedLineIds } = getEffectiveSelection(request, previousOffer);
  return carrySelection(previousOffer, request.offer, isChosen ? selectedLineIds : storedLineIds);
}

/**
 * The `selection` that the customer sees in the current offer, or null without one: the accepted or
 * sold one, else that of `lineIds`, which the device keeps and carries into a revision.
 */
export function useOfferSelection(request) {
  const store = usePersistedStore('offerSelections', []);
  const { id, offer, offerHistory } = request;
  const key = getEntryKey(id, offer);
  const currentIds = useStoredLineIds(store, key);
  const previousIds = useStoredLineIds(store, getEntryKey(id, offerHistory?.at(-1)));
  const lineIds = useMemo(
    () => currentIds ?? listCarriedLineIds(request, previousIds),
    [currentIds, previousIds, request],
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
