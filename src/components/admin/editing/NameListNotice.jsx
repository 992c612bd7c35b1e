/** A warning that lists the first of `names`, and shows nothing when there are none. */
import { strings } from '../../../i18n';
import { isolateText } from '../../../i18n/numbers';
import { Notice } from '../../ui';

const MAX_LISTED_NAME_COUNT = 12;

export function NameListNotice({ names, formatMessage, ...noticeProps }) {
  if (names.length === 0) return null;
  const namesText = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(isolateText)
    .join(strings.catalogImport.listSeparator);
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return <Notice tone="warning" message={formatMessage(namesText + ellipsis)} {...noticeProps} />;
}
