import { getCairoDate } from '@marmar/domain';
import { useMemo, useState } from 'react';

import { PERIOD_PRESETS } from '../../utils/report/periods';
import { useNow } from '../useNow';

/** The chosen report period. A preset follows today's date; `presetName` is unset for other periods. */
export function useReportPeriod() {
  const today = getCairoDate(new Date(useNow()));
  const [{ presetName, customPeriod }, setSelection] = useState({ presetName: 'last30Days' });
  const period = useMemo(
    () => customPeriod ?? PERIOD_PRESETS[presetName](today),
    [customPeriod, presetName, today],
  );
  return {
    presetName,
    period,
    selectPreset: (name) => setSelection({ presetName: name }),
    selectPeriod: (selectedPeriod) => setSelection({ customPeriod: selectedPeriod }),
  };
}
