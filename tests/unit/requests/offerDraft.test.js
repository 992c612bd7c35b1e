import {
  estimateListValue,
  findLine,
  listServiceMismatches,
  offerDraftSchema,
  offerSchema,
  prefillOfferDraft,
  priceSelection,
} from '@marmar/domain';

import { PRICING_SETTINGS } from '../../../dev/seed/pricingSettings.js';
import { VILLA_LINES } from '../../../dev/seed/villaLines.js';
import { rebaseEdit } from '../../../src/services/fieldEdits';
import { changeLine, removeDraftLine } from '../../../src/utils/offer/draftLines';
import { resolveServiceMismatches, syncDraft } from '../../../src/utils/offer/syncDraft';

const PRODUCT_IDS = [...VILLA_LINES.map(({ productId }) => productId), 'travertine'];
const PRICING = {
  ...PRICING_SETTINGS,
  productsById: new Map(
    PRODUCT_IDS.map((id) => [id, { finish: 'polished', thicknessesMm: [20, 30] }]),
  ),
  pricesById: new Map(
    PRODUCT_IDS.map((id) => [id, { 20: id === 'travertine' ? 3000 : 1000, 30: 1500 }]),
  ),
};
const VILLA = {
  items: VILLA_LINES.map((line) => ({ ...line, id: line.purpose })),
  installation: 'both',
};
const ALTERNATIVE_ID = 'alternative-6-0';

const prefillDraft = (request, pricing = PRICING) =>
  prefillOfferDraft({ request, pricing, now: 0 });
const editLine = (draft, lineId, changes) =>
  syncDraft(draft, { ...draft, lines: changeLine(draft.lines, lineId, changes) }, PRICING);
const getServiceQuantities = ({ lines }) =>
  Object.fromEntries(
    lines.filter((line) => line.serviceId).map((line) => [line.serviceId, line.quantity]),
  );
const listMismatches = (draft) =>
  listServiceMismatches(draft, PRICING.productsById).map(
    ({ type, line }) => `${type} ${line.serviceId}`,
  );
const listErrorCodes = (draft) =>
  offerSchema.safeParse(draft).error?.issues.map(({ message }) => message);
const buildRequest = (fields, requestFields) => ({
  items: [
    { id: 'first', productId: 'galala', unit: 'piece', quantity: 4, thicknessMm: 20, ...fields },
  ],
  ...requestFields,
});

describe('prefillOfferDraft', () => {
  test("measures a villa's edges, cut-outs and installation", () => {
    const draft = prefillDraft(VILLA);
    expect(getServiceQuantities(draft)).toEqual({
      edge_half_bullnose: '26.4',
      edge_bullnose: '4.7',
      cutout_sink: '1',
      cutout_hob: '1',
      installation_floor: '101.2',
      installation_facade: '180',
      installation_skirting: '70.4',
      installation_tread: '26.4',
      installation_riser: '26.4',
      installation_sill: '13.5',
      installation_threshold: '6.3',
      installation_worktop: '3.35',
    });
    expect(draft.lines.filter((line) => line.isOptional)).toHaveLength(8);
    expect(offerDraftSchema.parse(draft)).toStrictEqual(draft);
    expect(estimateListValue(VILLA, PRICING)).toEqual({
      amount: priceSelection(offerSchema.parse(draft)).subtotal,
      unpricedLineCount: 0,
    });
  });

  test('adds a changed finish and the delivery to a site, and prices a sample without either', () => {
    const site = { siteAddress: 'التجمع', installation: 'supply_only' };
    const request = buildRequest({ lengthCm: 50, widthCm: 25, finish: 'honed' }, site);
    expect(getServiceQuantities(prefillDraft(request))).toEqual({
      finish_honed: '0.5',
      supply_delivery: '1',
    });
    const sampleRequest = buildRequest({ purpose: 'sample', finish: 'honed' }, site);
    expect(prefillDraft(sampleRequest).lines).toMatchObject([{ unitPrice: '75' }]);
  });

  test('blocks a service that has no list price, or whose pieces have no size', () => {
    const request = buildRequest({ lengthCm: 50, widthCm: 25, edgeProfile: 'bevel' });
    expect(listErrorCodes(prefillDraft(request, { ...PRICING, servicePrices: {} }))).toEqual([
      'unit-price-required',
    ]);
    const draft = prefillDraft(
      buildRequest({ purpose: 'sill' }, { installation: 'with_installation' }),
    );
    expect(listErrorCodes(draft)).toEqual(['unit-price-required', 'quantity-required']);
    expect(listMismatches(draft)).toEqual(['unmeasured installation_sill']);
    expect(editLine(draft, 'first', { lengthCm: 150, widthCm: 20 }).lines).toMatchObject([
      { unitPrice: '300' },
      { quantity: '6' },
    ]);
  });
});

describe('syncDraft', () => {
  test('moves services and alternatives with a quantity, through an empty field', () => {
    let draft = editLine(prefillDraft(VILLA), 'service-installation_facade', { unitPrice: '400' });
    for (const quantity of ['', '٢', '٢٠٠']) draft = editLine(draft, 'facade', { quantity });
    expect(findLine(draft.lines, 'service-installation_facade')).toMatchObject({
      quantity: '200',
      unitPrice: '400',
    });
    expect(findLine(draft.lines, ALTERNATIVE_ID).quantity).toBe('٢٠٠');
  });

  test('reprices a line and its alternative for a new unit, and keeps a typed price for a new size', () => {
    const draft = editLine(prefillDraft(VILLA), 'facade', { unit: 'piece', quantity: '500' });
    expect(['facade', ALTERNATIVE_ID].map((id) => findLine(draft.lines, id).unitPrice)).toEqual([
      '320',
      '960',
    ]);
    expect(getServiceQuantities(draft).installation_facade).toBe('160');
    const typedDraft = { ...draft, lines: changeLine(draft.lines, 'facade', { unitPrice: '300' }) };
    expect(
      findLine(editLine(typedDraft, 'facade', { widthCm: 50 }).lines, 'facade').unitPrice,
    ).toBe('300');
  });

  test('removes the services of an unavailable line, and restores them with it', () => {
    const draft = editLine(prefillDraft(VILLA), 'tread', { kind: 'unavailable' });
    const { edge_half_bullnose, installation_tread, ...expected } = getServiceQuantities(
      prefillDraft(VILLA),
    );
    expect(getServiceQuantities(draft)).toEqual(expected);
    expect(getServiceQuantities(editLine(draft, 'tread', { kind: 'item' }))).toEqual({
      ...expected,
      edge_half_bullnose,
      installation_tread,
    });
  });

  test.each([
    ['an optional stone', 'tread', { isOptional: true }, 'tread', 22 * 594 + 26.4 * (70 + 120)],
    [
      'the alternative of an unavailable stone',
      'facade',
      { kind: 'unavailable' },
      ALTERNATIVE_ID,
      180 * (3000 + 420),
    ],
  ])(
    'charges the services of %s only with it',
    (description, lineId, changes, selectedId, expected) => {
      const draft = prefillDraft({ ...VILLA, installation: 'with_installation' });
      const offer = offerSchema.parse(editLine(draft, lineId, changes));
      expect(priceSelection(offer, [selectedId]).total - priceSelection(offer).total).toBeCloseTo(
        expected,
        2,
      );
    },
  );

  test('follows the installation choice', () => {
    const draft = prefillDraft(VILLA);
    const selectOption = (installation) => syncDraft(draft, { ...draft, installation }, PRICING);
    for (const installation of ['supply_only', 'with_installation'])
      expect(selectOption(installation)).toEqual(prefillDraft({ ...VILLA, installation }));
  });

  test('keeps a typed service quantity and a removal, and reports both until they are resolved', () => {
    let draft = editLine(prefillDraft(VILLA), 'service-installation_tread', { quantity: '25' });
    draft = { ...draft, lines: removeDraftLine(draft.lines, 'service-edge_half_bullnose') };
    draft = editLine(draft, 'tread', { quantity: '30' });
    expect(listMismatches(draft)).toEqual([
      'missing edge_half_bullnose',
      'quantity installation_tread',
    ]);
    expect(listMismatches({ ...draft, lines: resolveServiceMismatches(draft, PRICING) })).toEqual(
      [],
    );
  });

  test("reports an alternative whose area no longer fits its base line's installation", () => {
    const draft = editLine(prefillDraft(VILLA), ALTERNATIVE_ID, { quantity: '90' });
    expect(listServiceMismatches(draft, PRICING.productsById)).toMatchObject([
      {
        type: 'alternative',
        line: { id: ALTERNATIVE_ID },
        serviceId: 'installation_facade',
        difference: -90,
      },
    ]);
  });

  test('reports the finishing that an alternative with that finish does not need', () => {
    const productsById = new Map([...PRICING.productsById, ['travertine', { finish: 'honed' }]]);
    const draft = editLine(prefillDraft(VILLA), 'facade', { finish: 'honed' });
    expect(listServiceMismatches(draft, productsById)).toMatchObject([
      { type: 'alternative', serviceId: 'finish_honed', difference: -180 },
    ]);
  });

  test('reports a service that a merge left without its stone', () => {
    const draft = prefillDraft(VILLA);
    const lines = changeLine(draft.lines, 'sill', { kind: 'unavailable' });
    expect(listMismatches({ ...draft, lines })).toEqual(['unneeded installation_sill']);
  });
});

describe("merging two colleagues' edits of different floors", () => {
  const SERVICE_ID = 'service-installation_floor';
  const items = ['hall', 'room'].map((id) => ({ ...VILLA.items[0], id, quantity: 100 }));
  const baseValue = prefillDraft({ items, installation: 'both' });
  const storedDraft = editLine(baseValue, 'room', { quantity: '110' });
  const rebaseDraft = (value) =>
    rebaseEdit('offerDraft', { value, baseValue, baseRevision: 1 }, storedDraft, 2).edit;

  test.each([
    ['١٢٠٫٥', '230.5'],
    ['110', '220'],
  ])('sums the installation of both without a conflict, for a hall of %s', (quantity, expected) => {
    const { value, conflictPaths } = rebaseDraft(editLine(baseValue, 'hall', { quantity }));
    expect(getServiceQuantities(value)).toEqual({ installation_floor: expected });
    expect(conflictPaths).toEqual([]);
  });

  test('reports a conflict for a typed installation quantity', () => {
    const { value, conflictPaths } = rebaseDraft(
      editLine(baseValue, SERVICE_ID, { quantity: '190' }),
    );
    expect(getServiceQuantities(value)).toEqual({ installation_floor: '190' });
    expect(conflictPaths).toEqual([['lines', SERVICE_ID, 'quantity']]);
  });
});
