/** A warning that lists the first of `names`, and shows nothing when there are none. */
import { strings } from '../../../i18n';
import { Notice } from '../../ui';

const MAX_LISTED_NAME_COUNT = 12;

export function NameListNotice({ names, formatMessage, ...noticeProps }) {
  if (names.length === 0) return null;
  const namesText = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    // A first-strong isolate keeps an Arabic or a Latin name in its own order.
    .map((name) => `\u2068${name}\u2069`)
    .join(strings.catalogImport.listSeparator);
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return <Notice tone="warning" message={formatMessage(namesText + ellipsis)} {...noticeProps} />;
}
