/** The items as the customer sent them, with their total area and weight. */
import { strings } from '../../../i18n';
import { LineMeasures } from '../../lines/LineMeasures';
import { MeasureTotals } from '../../lines/MeasureTotals';
import { RequestItemList } from '../../requests/RequestItemList';
import { SectionHeader } from '../../ui';

export function RequestedItems({ items }) {
  return (
    <>
      <SectionHeader title={strings.staffRequest.requestedItems} />
      <RequestItemList items={items} renderDetails={(item) => <LineMeasures line={item} />} />
      <MeasureTotals lines={items} />
    </>
  );
}
