/** The service lines that follow from a draft's stone lines and its `installation`. */
import { Big } from 'big.js';

import { parseDecimal, roundToHundredths } from '../decimal.js';
import { findLine } from '../lines/lineIds.js';
import { measureLine } from '../lines/measures.js';
import { measureWorktop } from '../lines/worktop.js';
import { omitUndefined } from '../objects.js';
import { getServiceId, isInstallationLine, SERVICE_IDS, SERVICES } from './services.js';

const MAX_ID_LENGTH = 128;

/** Every device derives the same id, so that colleagues' drafts merge. */
const deriveServiceLineId = ({ serviceId, parentLineId }) =>
  ['service', serviceId, parentLineId].filter(Boolean).join('-').slice(0, MAX_ID_LENGTH);

/** Returns an unpriced draft line. */
export function createServiceLine({ serviceId, parentLineId, quantity }, { installation }) {
  const { label, unit } = SERVICES[serviceId];
  const isOptional = parentLineId || (installation === 'both' && isInstallationLine({ serviceId }));
  return omitUndefined({
    kind: 'service',
    id: deriveServiceLineId({ serviceId, parentLineId }),
    serviceId,
    parentLineId,
    isOptional: isOptional ? true : undefined,
    label,
    unit,
    quantity: String(quantity ?? ''),
    unitPrice: '',
  });
}

/** An edge or a strip runs along each piece's length. */
function measureLengthM(line, pieceCount) {
  if (line.worktop) return measureWorktop(line.worktop).edgeLengthM;
  if (line.unit === 'linear_m') return line.quantity;
  const count = line.unit === 'm2' ? pieceCount : line.quantity;
  return count > 0 && line.lengthCm > 0 ? (count * line.lengthCm) / 100 : null;
}

/** Lists `[serviceId, quantity]`. The quantity is null when the line's size does not give it. */
function listLineServices(draftLine, { installation }, productsById) {
  if (draftLine.purpose === 'sample') return [];
  const line = { ...draftLine, quantity: parseDecimal(draftLine.quantity) };
  const product = productsById.get(line.productId);
  const { areaM2, pieceCount } = measureLine(line, product);
  const quantitiesByUnit = { m2: areaM2, linear_m: measureLengthM(line, pieceCount), cutout: 1 };
  const isInstalled = installation === 'with_installation' || installation === 'both';
  return [
    line.edgeProfile && getServiceId('edge', line.edgeProfile),
    ...(line.worktop?.cutouts ?? []).map(({ type }) => getServiceId('cutout', type)),
    line.finish && line.finish !== product?.finish && getServiceId('finish', line.finish),
    isInstalled && getServiceId('installation', line.purpose || 'other'),
  ]
    .filter((serviceId) => SERVICES[serviceId])
    .map((serviceId) => [serviceId, quantitiesByUnit[SERVICES[serviceId].unit]]);
}

const findAvailableBaseLine = ({ baseLineId }, { lines }) =>
  baseLineId && lines.find(({ id, kind }) => id === baseLineId && kind === 'item');

function sumQuantities(quantities) {
  if (!quantities.every((quantity) => quantity > 0)) return null;
  const sum = quantities.reduce((total, quantity) => total.plus(quantity), Big(0));
  return sum.round(2, Big.roundHalfUp).toNumber();
}

/**
 * Returns one unpriced line for each service, summed over the stones in the total. An alternative
 * shares the services of its base line. A stone that the customer may add has lines of its own.
 */
export function listRequiredServices(draft, productsById) {
  const requirementsById = new Map();
  for (const line of draft.lines.filter(({ kind }) => kind === 'item')) {
    if (findAvailableBaseLine(line, draft)) continue;
    const parentLineId = line.isOptional || line.baseLineId ? line.id : undefined;
    for (const [serviceId, quantity] of listLineServices(line, draft, productsById)) {
      const id = deriveServiceLineId({ serviceId, parentLineId });
      const quantities = [...(requirementsById.get(id)?.quantities ?? []), quantity];
      requirementsById.set(id, { serviceId, parentLineId, quantities });
    }
  }
  return [...requirementsById.values()]
    .sort((a, b) => SERVICE_IDS.indexOf(a.serviceId) - SERVICE_IDS.indexOf(b.serviceId))
    .map(({ quantities, ...service }) =>
      createServiceLine({ ...service, quantity: sumQuantities(quantities) }, draft),
    );
}

const isDerivedService = (line) =>
  line.serviceId &&
  SERVICES[line.serviceId].group !== 'supply' &&
  line.id === deriveServiceLineId(line);

/**
 * Lists `{ serviceId, difference }`: the quantity that `line` needs less that of its base line, or
 * null when only one of the two can be measured.
 */
function listServiceDifferences(line, draft, productsById) {
  const baseLine = line.kind === 'item' && findAvailableBaseLine(line, draft);
  if (!baseLine) return [];
  const serviceLists = [line, baseLine].map((stone) =>
    listLineServices(stone, draft, productsById),
  );
  return [...new Map(serviceLists.flat()).keys()].flatMap((serviceId) => {
    const quantities = serviceLists.map((services) =>
      sumQuantities(services.filter(([id]) => id === serviceId).map(([, quantity]) => quantity)),
    );
    const [quantity, baseQuantity] = quantities;
    if (quantity === baseQuantity) return [];
    const isMeasured = !quantities.includes(null);
    return {
      serviceId,
      difference: isMeasured ? roundToHundredths(quantity - baseQuantity) : null,
    };
  });
}

/**
 * Lists `{ type, line }` wherever the services of `draft` do not follow from its stones. `line` is
 * the required line for the types `missing`, `unmeasured` and `quantity`, and the draft's for
 * `unneeded`. For `alternative` it is a stone, beside one of its `listServiceDifferences`.
 */
export function listServiceMismatches(draft, productsById) {
  const requiredLines = listRequiredServices(draft, productsById);
  function getMismatchType({ id, quantity }) {
    const line = findLine(draft.lines, id);
    if (!line) return 'missing';
    if (!quantity) return 'unmeasured';
    return parseDecimal(line.quantity) === Number(quantity) ? null : 'quantity';
  }
  return [
    ...draft.lines.flatMap((line) =>
      listServiceDifferences(line, draft, productsById).map((fields) => ({
        type: 'alternative',
        line,
        ...fields,
      })),
    ),
    ...requiredLines.map((line) => ({ type: getMismatchType(line), line })),
    ...draft.lines
      .filter((line) => isDerivedService(line) && !findLine(requiredLines, line.id))
      .map((line) => ({ type: 'unneeded', line })),
  ].filter(({ type }) => type);
}
