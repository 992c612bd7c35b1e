/** The lines as the customer sent them, with their total area and weight. */
import { strings } from '../../../i18n';
import { LineMeasures } from '../../lines/LineMeasures';
import { MeasureTotals } from '../../lines/MeasureTotals';
import { RequestLineList } from '../../requests/RequestLineList';
import { SectionHeader } from '../../ui';

export function RequestedLines({ lines }) {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={strings.staffRequest.requestedLines} />
      <RequestLineList lines={lines} renderDetails={(line) => <LineMeasures line={line} />} />
      <MeasureTotals lines={lines} />
    </>
  );
}
