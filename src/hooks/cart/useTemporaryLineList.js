import { useState } from 'react';

import { useStoreSelector } from '../../state/useStoreSelector';
import { createStore } from '../../utils/createStore';

function createLineList(texts) {
  const store = createStore({ lines: [] });
  const getLines = () => store.getState().lines;
  return {
    store,
    texts,
    getLines,
    updateLines: (updater) => store.setState({ lines: updater(getLines()) }),
  };
}

/** An empty list that lasts as long as the caller. `lineList` is a value for LineListContext. */
export function useTemporaryLineList(texts) {
  const [lineList] = useState(() => createLineList(texts));
  return { lineList, lines: useStoreSelector(lineList.store, lineList.getLines) };
}
