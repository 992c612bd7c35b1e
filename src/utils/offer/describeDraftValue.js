/** Names and formats a part of an offer draft. A field that is not listed here is shown as typed. */
import { findLine, LINE_FIELDS } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatEditValue } from '../../i18n/editText';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatLineAspects, formatLineSize, formatLineTitle } from '../../i18n/lineText';
import { getPathValue } from '../valuePaths';
import { parseLineQuantity } from './previewDraft';

const FIELD_TEXTS = {
  mode: { label: strings.offerEditor.mode, format: (mode) => strings.offerEditor.modes[mode] },
  total: { label: strings.offerEditor.total },
  discountAmount: { label: strings.offer.discount },
  discountPercent: { label: strings.offerEditor.discountPercent },
  installation: {
    label: strings.delivery.installation,
    format: (option) => strings.installationOptions[option],
  },
  vatPercent: { label: strings.offerEditor.vat },
  validUntil: { label: strings.offerDocument.validUntil, format: formatDate },
  notes: { label: strings.offerEditor.notes },
};

const LINE_FIELD_TEXTS = {
  label: { label: strings.offerEditor.serviceName },
  quantity: { label: strings.cart.quantity },
  unitPrice: { label: strings.offerDocument.unitPrice },
  baseLineId: { format: () => strings.offerChoices.alternative },
  isOptional: { label: strings.offerChoices.optional },
  kind: {
    format: (kind) =>
      kind === 'unavailable'
        ? strings.offerEditor.markUnavailable
        : strings.offerEditor.markAvailable,
  },
};

const describeField = (value, { label, format } = {}) => ({
  label,
  text: value && format ? format(value) : formatEditValue(value),
});

function describeLineField(line, name) {
  const aspect = !LINE_FIELD_TEXTS[name] && LINE_FIELDS[name]?.aspect;
  const value = aspect ? formatLineAspects(parseLineQuantity(line), [aspect]) : line[name];
  return describeField(value, LINE_FIELD_TEXTS[name]);
}

/** Returns `{ label, text }` for what `draft` holds at `path`. */
export function describeDraftValue(draft, path) {
  const [field, lineId, lineField] = path;
  if (field !== 'lines') return describeField(getPathValue(draft, path), FIELD_TEXTS[field]);
  const line = findLine(draft.lines, lineId);
  if (!line) return { text: strings.edits.absentElement };
  const title = joinDetails([
    formatLineTitle(line) || strings.offerEditor.otherService,
    formatLineSize(line),
  ]);
  if (!lineField) {
    const parts = ['quantity', 'unitPrice'].map((name) => describeLineField(line, name));
    return { label: title, text: joinDetails(parts.map(({ label, text }) => `${label} ${text}`)) };
  }
  const { label, text } = describeLineField(line, lineField);
  return { label: label ? strings.offerEditor.lineField(label, title) : title, text };
}
