/** Says where the services of `draft` do not follow from its stones, or shows nothing. */
import { listServiceMismatches } from '@marmar/domain';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatQuantity } from '../../../i18n/format';
import { formatLineTitle } from '../../../i18n/lineText';
import { parseLineQuantity } from '../../../utils/offer/previewDraft';
import { Notice } from '../../ui';

const RESOLVABLE_TYPES = ['missing', 'quantity', 'unneeded'];

const formatMismatch = ({ type, line }) =>
  strings.offerLines.mismatches[type](
    formatLineTitle(line),
    formatQuantity(parseLineQuantity(line)),
  );

export function ServiceMismatchNotice({ draft, onResolve }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const mismatches = listServiceMismatches(draft, productsById);
  if (mismatches.length === 0) return null;
  const isResolvable = onResolve && mismatches.some(({ type }) => RESOLVABLE_TYPES.includes(type));
  return (
    <Notice
      tone="warning"
      message={mismatches.map(formatMismatch).join('\n')}
      action={isResolvable && { label: strings.offerLines.updateServices, onPress: onResolve }}
    />
  );
}
