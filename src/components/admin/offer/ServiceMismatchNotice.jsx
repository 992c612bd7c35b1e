/** Says where the services of `draft` do not follow from its stones, or shows nothing. */
import { listServiceMismatches } from '@marmar/domain';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatQuantity } from '../../../i18n/format';
import { parseLineQuantity } from '../../../utils/offer/previewDraft';
import { Notice } from '../../ui';

const formatMismatch = ({ type, line }) =>
  strings.offerLines.mismatches[type](line.label, formatQuantity(parseLineQuantity(line)));

export function ServiceMismatchNotice({ draft, onResolve }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const mismatches = listServiceMismatches(draft, productsById);
  if (mismatches.length === 0) return null;
  const isResolvable = onResolve && mismatches.some(({ type }) => type !== 'unmeasured');
  return (
    <Notice
      tone="warning"
      message={mismatches.map(formatMismatch).join('\n')}
      action={isResolvable && { label: strings.offerLines.updateServices, onPress: onResolve }}
    />
  );
}
