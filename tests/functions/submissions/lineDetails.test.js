import { createOfferDraft, listRequestedLines } from '@marmar/domain';

import { buildRequestLine } from '../../support/factories.js';
import { setUpWorkflow } from '../requests/setUpWorkflow.js';

const workflow = setUpWorkflow();

const WORKTOP = {
  runLengthsCm: [320, 210],
  depthCm: 60,
  splashHeightCm: 10,
  exposedEndCount: 1,
  cutouts: [{ type: 'sink', runIndex: 1 }],
};

const submitLine = (fields) =>
  workflow.createRequest({ items: [buildRequestLine(workflow.product, fields)] });

test("a request and its offer hold a worktop's own area and the catalog's names", async () => {
  const alternative = await workflow.backend.createProduct();
  const details = {
    purpose: 'worktop',
    edgeProfile: 'bevel',
    worktop: WORKTOP,
    alternativeProductIds: [alternative.id],
  };
  const request = await submitLine({
    ...details,
    unit: 'piece',
    quantity: 1,
    finish: workflow.product.finish,
    alternativeProductNames: ['اسم آخر'],
  });

  const { items } = await workflow.readRequest(request);
  expect(items).toEqual([
    {
      ...details,
      id: 'line-0',
      productId: workflow.product.id,
      productName: workflow.product.nameAr,
      unit: 'm2',
      quantity: 3.35,
      thicknessMm: 20,
      alternativeProductNames: [alternative.nameAr],
    },
  ]);

  const offer = createOfferDraft({
    requestedLines: listRequestedLines({
      items: [{ ...items[0], alternativeProductNames: ['اسم آخر'] }],
    }),
    getUnitPrice: () => 1000,
    now: Date.now(),
  });
  await workflow.changeStatus(request, 'offer_sent', { offer });
  const { id, alternativeProductIds, alternativeProductNames, ...stoneLine } = items[0];
  expect((await workflow.readRequest(request)).offer.lines).toMatchObject([
    { ...stoneLine, id, amount: 3350 },
    {
      ...stoneLine,
      baseLineId: id,
      productId: alternative.id,
      productName: alternative.nameAr,
      amount: 3350,
    },
  ]);
});

test.each([
  ['request-invalid', { purpose: 'stairs' }],
  ['request-invalid', { finish: 'glossy' }],
  ['request-invalid', { edgeProfile: 'ogee' }],
  ['request-invalid', { purpose: 'sample', unit: 'm2' }],
  ['request-invalid', { purpose: 'floor', worktop: WORKTOP }],
  ['request-invalid', { purpose: 'worktop', worktop: { ...WORKTOP, runLengthsCm: [320] } }],
  ['request-invalid', { alternativeProductIds: ['a', 'a'] }],
  ['request-invalid', { alternativeProductIds: ['a', 'b', 'c'] }],
  ['request-invalid', { productId: 'a', alternativeProductIds: ['a'] }],
  ['product-unavailable', { alternativeProductIds: ['unknown'] }],
])('%s for a line with %j', async (code, fields) => {
  await expect(submitLine(fields)).rejects.toMatchObject({ code });
});

test("thickness-unavailable for an alternative that lacks the line's thickness", async () => {
  const { id } = await workflow.backend.createProduct({ thicknessesMm: [40] });
  await expect(submitLine({ thicknessMm: 20, alternativeProductIds: [id] })).rejects.toMatchObject({
    code: 'thickness-unavailable',
    details: { productId: id },
  });
});
