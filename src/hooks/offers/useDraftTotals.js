import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { previewDraftTotals } from '../../utils/offer/previewDraft';

const latestTotalsByControl = new WeakMap();

/** The totals card and the action bar share one validation of the draft. */
function getSharedTotals(control, draft) {
  // Compared as text, because react-hook-form mutates its values in place.
  const json = JSON.stringify(draft);
  if (latestTotalsByControl.get(control)?.json !== json)
    latestTotalsByControl.set(control, { json, totals: previewDraftTotals(draft) });
  return latestTotalsByControl.get(control).totals;
}

/** The offer form's `{ draft, totals }`. They are deferred, so that a keystroke is painted first. */
export function useDraftTotals(control) {
  const draft = useDeferredValue(useWatch({ control }));
  return useMemo(() => ({ draft, totals: getSharedTotals(control, draft) }), [control, draft]);
}
