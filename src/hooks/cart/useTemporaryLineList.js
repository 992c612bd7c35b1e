import { useState } from 'react';

import { useStoreSelector } from '../../state/useStoreSelector';
import { createStore } from '../../utils/createStore';

function createLineList() {
  const store = createStore({ lines: [] });
  const getLines = () => store.getState().lines;
  return {
    store,
    getLines,
    updateLines: (updater) => store.setState({ lines: updater(getLines()) }),
  };
}

/** An empty list that lasts as long as the caller. `lineList` is a value for LineListContext. */
export function useTemporaryLineList() {
  const [lineList] = useState(createLineList);
  return { lineList, lines: useStoreSelector(lineList.store, lineList.getLines) };
}
