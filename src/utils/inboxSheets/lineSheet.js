/**
 * One row per requested `line` beside its `offerLine`, and one per line that only the offer has.
 * The amounts of a request add up to its subtotal; those outside the selection have their own column.
 */
import { findLine, stripInvisibleControls } from '@marmar/domain';

import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatLineSize, formatWorktop } from '../../i18n/lineText';
import { createColumn, IDENTITY_COLUMNS } from './identityColumns';

function getOfferedName({ offerLine }) {
  if (offerLine?.kind === 'unavailable') return strings.offer.changes.unavailable;
  return offerLine?.kind === 'service' ? offerLine.label : offerLine?.productName;
}

function describeLineType({ line, offerLine }) {
  const { lineTypes } = strings.salesExport;
  if (offerLine?.baseLineId) return lineTypes.alternative;
  const stoneType = line.id ? lineTypes.requested : lineTypes.added;
  return joinDetails([
    offerLine?.kind === 'service' ? lineTypes.service : stoneType,
    (offerLine?.isOptional || offerLine?.parentLineId) && lineTypes.optional,
  ]);
}

const LINE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  createColumn(strings.salesExport.lineType, 16, describeLineType),
  createColumn(strings.inboxExport.product, 24, ({ line }) => line.productName),
  createColumn(strings.inboxExport.quantity, 10, ({ line }) => line.quantity),
  createColumn(strings.inboxExport.unit, 11, ({ line }) => strings.units[line.unit]),
  createColumn(strings.inboxExport.length, 12, ({ line }) => line.lengthCm),
  createColumn(strings.inboxExport.width, 12, ({ line }) => line.widthCm),
  createColumn(strings.inboxExport.thickness, 13, ({ line }) => line.thicknessMm),
  createColumn(strings.inboxExport.offeredProduct, 24, getOfferedName),
  createColumn(strings.inboxExport.offeredQuantity, 16, ({ offerLine }) => offerLine?.quantity),
  createColumn(
    strings.salesExport.offeredUnit,
    16,
    ({ offerLine }) => strings.units[offerLine?.unit],
  ),
  createColumn(
    strings.salesExport.offeredSize,
    22,
    ({ offerLine }) => offerLine && stripInvisibleControls(formatLineSize(offerLine)),
  ),
  createColumn(strings.offerDocument.unitPrice, 13, ({ offerLine }) => offerLine?.unitPrice),
  createColumn(strings.offerDocument.amount, 13, ({ offerLine, isCounted }) =>
    isCounted ? offerLine.amount : undefined,
  ),
  createColumn(strings.salesExport.uncountedAmount, 20, ({ offerLine, isCounted }) =>
    isCounted ? undefined : offerLine?.amount,
  ),
  createColumn(strings.salesExport.baseLine, 20, ({ baseLine }) => baseLine?.productName),
  createColumn(strings.common.fields.notes, 50, ({ line }) => line.note),
  createColumn(strings.lines.purpose, 13, ({ details }) => strings.purposes[details.purpose]),
  createColumn(strings.lines.finish, 10, ({ details }) => strings.finishes[details.finish]),
  createColumn(strings.lines.edge, 12, ({ details }) => strings.edgeProfiles[details.edgeProfile]),
  createColumn(strings.lines.alternatives, 26, ({ line }) =>
    line.alternativeProductNames?.join('، '),
  ),
  createColumn(
    strings.worktop.details,
    60,
    ({ details }) => details.worktop && stripInvisibleControls(formatWorktop(details.worktop)),
  ),
];

function listLineRecords(record) {
  const offerLines = record.latestOffer?.lines ?? [];
  const listWithAlternatives = ({ id }) => [
    id,
    ...offerLines.filter((line) => line.baseLineId === id).map((line) => line.id),
  ];
  const lineIds = new Set([...record.items, ...offerLines].flatMap(listWithAlternatives));
  return [...lineIds].map((lineId) => {
    const line = findLine(record.items, lineId) ?? {};
    const offerLine = findLine(offerLines, lineId);
    return {
      ...record,
      line,
      offerLine,
      details: offerLine ?? line,
      baseLine: findLine(offerLines, offerLine?.baseLineId),
      isCounted: Boolean(findLine(record.selection?.countedLines ?? [], lineId)),
    };
  });
}

export function createLineSheet(requestRecords) {
  const records = requestRecords.flatMap(listLineRecords);
  return { name: strings.requests.lines, columns: LINE_COLUMNS, records };
}
