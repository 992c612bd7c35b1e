/** Says where the services of `draft` do not follow from its stones, or shows nothing. */
import { listServiceMismatches, SERVICES } from '@marmar/domain';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatQuantity } from '../../../i18n/format';
import { formatLineTitle } from '../../../i18n/lineText';
import { parseLineQuantity } from '../../../utils/offer/previewDraft';
import { Notice } from '../../ui';

const RESOLVABLE_TYPES = ['missing', 'quantity', 'unneeded'];

function formatDifference(difference, unit) {
  const { more, less, unknown } = strings.offerLines.serviceDifferences;
  if (difference === null) return unknown;
  return (difference > 0 ? more : less)(formatQuantity({ quantity: Math.abs(difference), unit }));
}

function formatMismatch({ type, line, serviceId, difference }) {
  const formatText = strings.offerLines.mismatches[type];
  const title = formatLineTitle(line);
  if (type !== 'alternative') return formatText(title, formatQuantity(parseLineQuantity(line)));
  const { label, unit } = SERVICES[serviceId];
  return formatText(title, label, formatDifference(difference, unit));
}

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
