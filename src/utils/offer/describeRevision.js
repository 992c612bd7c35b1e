/** What a revised offer changes in the one before it. */
import { findLine, listOfferChoices } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatMoney, joinDetails } from '../../i18n/format';
import { ASPECT_FORMATTERS, formatLineDetails, formatLineTitle } from '../../i18n/lineText';
import { formatPercent } from '../../i18n/numbers';

function formatRole({ kind, baseLineId, isOptional }) {
  if (kind === 'unavailable') return strings.offer.changes.unavailable;
  if (baseLineId) return strings.offerChoices.alternative;
  return isOptional ? strings.offerChoices.optional : strings.offerRevision.required;
}

const formatLabeledPrice = ({ unitPrice }) =>
  unitPrice !== undefined && `${strings.offerDocument.unitPrice} ${formatMoney(unitPrice)}`;

const LINE_FORMATTERS = [formatRole, ...Object.values(ASPECT_FORMATTERS), formatLabeledPrice];

const OFFER_FORMATTERS = {
  [strings.offer.discount]: ({ discountPercent, discountAmount }) =>
    discountPercent
      ? formatPercent(discountPercent)
      : discountAmount > 0 && formatMoney(discountAmount),
  [strings.offerEditor.vat]: ({ vatPercent }) => vatPercent > 0 && formatPercent(vatPercent),
  [strings.common.fields.notes]: ({ notes }) => notes,
};

/** Returns null when every one of `formatters` gives both versions the same text. */
function describeDifference(formatters, previousVersion, version) {
  const changedFormatters = formatters.filter(
    (format) => format(previousVersion) !== format(version),
  );
  const formatVersion = (value) =>
    joinDetails(changedFormatters.map((format) => format(value))) || strings.offerRevision.none;
  if (changedFormatters.length === 0) return null;
  return strings.offerRevision.change(formatVersion(previousVersion), formatVersion(version));
}

function listLineChanges(previousLines, lines) {
  function describeLine(line) {
    if (!findLine(lines, line.id)) return strings.offerRevision.removed;
    const previousLine = findLine(previousLines, line.id);
    return previousLine
      ? describeDifference(LINE_FORMATTERS, previousLine, line)
      : joinDetails([strings.offerRevision.added, formatLineDetails(line)]);
  }
  return [...lines, ...previousLines.filter(({ id }) => !findLine(lines, id))].map((line) => ({
    label: formatLineTitle(line),
    text: describeLine(line),
  }));
}

/** Lists `{ label, text }`. Lines are compared when both offers have them. */
export function describeRevision(previousOffer, offer) {
  const hasChoices = [previousOffer, offer].some((version) => listOfferChoices(version).length > 0);
  const totalLabel = hasChoices ? strings.offerRevision.baseTotal : strings.offer.total;
  const formatters = { ...OFFER_FORMATTERS, [totalLabel]: ({ total }) => formatMoney(total) };
  return [
    ...(previousOffer.lines && offer.lines
      ? listLineChanges(previousOffer.lines, offer.lines)
      : []),
    ...Object.entries(formatters).map(([label, format]) => ({
      label,
      text: describeDifference([format], previousOffer, offer),
    })),
  ].filter(({ text }) => text);
}
