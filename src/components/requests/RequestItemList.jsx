/** The items of a request as they were sent. `renderDetails(item)` adds to each line. */
import { strings } from '../../i18n';
import { Card } from '../ui';
import { RequestLine } from './RequestLine';

export function RequestItemList({ items, renderDetails }) {
  return (
    <Card isDivided role="list" aria-label={strings.requests.items}>
      {items.map((item, index) => (
        <RequestLine key={index} line={item}>
          {renderDetails?.(item)}
        </RequestLine>
      ))}
    </Card>
  );
}
