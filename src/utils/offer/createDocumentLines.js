/** The rows of the offer document's line table. */
import { findLine } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatMeasure, formatQuantity, formatSize, joinDetails } from '../../i18n/format';
import {
  formatAlternatives,
  formatLineAspects,
  formatLineTitle,
  formatWorktop,
} from '../../i18n/lineText';
import { formatFixedAmount, formatNumber } from '../../i18n/numbers';
import { formatProductSummary } from '../../i18n/productText';
import { LIGHT_THEME } from '../../theme/tokens';
import { createWorktopDrawing } from '../drawings/createWorktopDrawing';
import { describeOfferLines } from './describeOffer';
import { getLineNumber } from './describeVariants';

const formatOptionalAmount = (amount) => (amount === undefined ? '—' : formatFixedAmount(amount));

function formatChoiceType({ baseLineId, parentLineId, isOptional }, offer) {
  if (baseLineId) return strings.offerDocument.alternativeOf(getLineNumber(offer, baseLineId));
  if (parentLineId) return strings.offerDocument.serviceOf(getLineNumber(offer, parentLineId));
  return isOptional && strings.offerChoices.optional;
}

function createChoiceView(line, offer, { countedLines }) {
  if (line.amount === undefined) return {};
  const isCounted = Boolean(findLine(countedLines, line.id));
  const replacement = countedLines.find(({ baseLineId }) => baseLineId === line.id);
  const choiceText = replacement
    ? strings.offerDocument.replacedBy(getLineNumber(offer, replacement.id))
    : formatChoiceType(line, offer);
  return {
    isExcluded: !isCounted,
    choiceText:
      choiceText &&
      joinDetails([
        choiceText,
        isCounted ? strings.offerChoices.selected : strings.offerDocument.excluded,
      ]),
  };
}

function createLineView(line, stone) {
  return {
    kind: line.kind,
    name: formatLineTitle(line),
    isService: line.kind === 'service',
    isAlternative: Boolean(line.baseLineId),
    details: [
      stone && formatProductSummary({ ...stone, finish: line.finish ?? stone.finish }),
      formatLineAspects(line, ['finishing']),
      formatAlternatives(line),
    ].filter(Boolean),
    worktop: line.worktop && {
      svg: createWorktopDrawing(line.worktop, LIGHT_THEME).svg,
      text: formatWorktop(line.worktop),
    },
    note: line.note,
    changeText: strings.offer.changes[line.change],
    requestedText: line.requestedText,
    size: formatSize(line.lengthCm, line.widthCm),
    thickness: line.thicknessMm && formatMeasure(line.thicknessMm, 'mm'),
    quantity: line.unit ? formatQuantity(line) : formatNumber(line.quantity),
    areaText: line.areaText,
    unitPrice: formatOptionalAmount(line.unitPrice),
    amount: formatOptionalAmount(line.amount),
  };
}

export function createDocumentLines({ request, offer, selection, stoneUrls = {} }) {
  const hasImages = Object.values(stoneUrls).some(Boolean);
  return describeOfferLines(request, offer).map((line, index, lines) => ({
    ...createLineView(line, offer.stones?.[line.productId]),
    ...createChoiceView(line, offer, selection),
    lineNumber: index + 1,
    isFirstService: line.kind === 'service' && lines[index - 1]?.kind !== 'service',
    // A stone without an image keeps the frame, so that the names stay aligned.
    hasThumbnail: hasImages && line.kind !== 'service',
    imageUrl: stoneUrls[line.productId],
  }));
}
