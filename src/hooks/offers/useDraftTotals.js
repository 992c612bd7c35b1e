import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { previewDraftTotals } from '../../utils/offer/previewDraft';

/** The offer form's `{ draft, totals }`. They are deferred, so that a keystroke is painted first. */
export function useDraftTotals(control) {
  const draft = useDeferredValue(useWatch({ control }));
  return useMemo(() => ({ draft, totals: previewDraftTotals(draft) }), [draft]);
}
