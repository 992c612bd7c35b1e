/** Runs random command sequences against the handlers and against an independent model. */
import { LOSS_REASONS, REQUEST_STATUSES } from '@marmar/domain';
import * as fc from 'fast-check';

import { buildRequestLine } from '../../support/factories.js';
import { getRefusalCode, PLAIN_OFFER, setUpWorkflow } from './setUpWorkflow.js';

const workflow = setUpWorkflow();
const { backend, users, createRequest, readRequest, readInternal, changeStatus } = workflow;

const HOUR_MS = 3_600_000;
const TYPED_SALE_AMOUNT = 777;
const RANKS = {
  submitted: 0,
  under_review: 1,
  contacted: 2,
  offer_sent: 3,
  closed: 4,
  cancelled: 4,
};

const commandArbitrary = fc.record({
  requestIndex: fc.nat(2),
  isOwner: fc.nat(6).map((value) => value === 3),
  status: fc.constantFrom(
    ...REQUEST_STATUSES,
    'contacted',
    'contacted',
    'offer_sent',
    'offer_sent',
    'offer_sent',
  ),
  totalPiastres: fc.integer({ min: 1, max: 1e11 }),
  saleOutcome: fc.oneof(
    fc.constant(null),
    fc.constant({ result: 'won', amount: TYPED_SALE_AMOUNT }),
    fc.constantFrom(...LOSS_REASONS).map((reason) => ({ result: 'lost', reason })),
  ),
});

/** Applies `command` to `model` and returns whether the specification allows it. */
function applyToModel(model, { isOwner, status, totalPiastres }) {
  const currentStatus = model.statuses.at(-1);
  const isStepBack =
    currentStatus === 'offer_sent' && status === 'contacted' && model.totals.length === 1;
  const isAllowed = isOwner
    ? currentStatus === 'submitted' && status === 'cancelled'
    : isStepBack || RANKS[status] > RANKS[currentStatus];
  if (isAllowed) model.statuses.push(status);
  if (isAllowed && status === 'offer_sent') model.totals.push(totalPiastres / 100);
  return isAllowed;
}

const listOffers = ({ offerHistory = [], offer }) => [...offerHistory, offer].filter(Boolean);

function recountStats(documents) {
  const counts = {};
  const addCount = (path, value = 1) => {
    if (value) counts[path] = (counts[path] ?? 0) + value;
  };
  for (const document of documents) {
    const { status, items, statusHistory, createdAt, saleOutcome } = document;
    const piastres = Number(listOffers(document).at(-1)?.total.toFixed(2).replace('.', '') ?? 0);
    const response = statusHistory.find((entry) => entry.byStaffId);
    addCount('requestCount');
    addCount(`statusCounts.${status}`);
    new Set(items.map((line) => line.productId)).forEach((id) => addCount(`productCounts.${id}`));
    addCount('offeredCount', Math.sign(piastres));
    addCount('offeredPiastres', piastres);
    if (response) {
      addCount('respondedCount');
      addCount('responseTimeMs', response.at.toMillis() - createdAt.toMillis());
    }
    if (saleOutcome?.reason) addCount(`lossReasonCounts.${saleOutcome.reason}`);
    if (saleOutcome?.result === 'won') {
      addCount('wonCount');
      addCount('wonPiastres', document.offer ? piastres : TYPED_SALE_AMOUNT * 100);
    }
  }
  return counts;
}

/** tests/functions/reports checks `salesByAssignee`. */
function flattenStats({ date, salesByAssignee, ...stats }) {
  const entries = Object.entries(stats).flatMap(([name, value]) =>
    typeof value === 'number'
      ? [[name, value]]
      : Object.entries(value).map(([key, count]) => [`${name}.${key}`, count]),
  );
  return Object.fromEntries(entries.filter(([, count]) => count !== 0));
}

test('matches the model, and dailyStats equal a recount, after any sequence of changes', async () => {
  const products = [workflow.product, await backend.createProduct(), workflow.product];
  const reachedStates = new Set();
  let dayIndex = 0;

  async function runCommands(commands) {
    dayIndex += 1;
    // 23:00 UTC is the next day in Cairo.
    let timeMs = Date.UTC(2026, 0, dayIndex, 23);
    const date = new Date(timeMs + HOUR_MS).toISOString().slice(0, 10);
    const models = [];
    for (const lineCount of [1, 2, 3]) {
      const items = products.slice(0, lineCount).map((product) => buildRequestLine(product));
      const { id } = await createRequest({ items, now: new Date(timeMs) });
      models.push({ id, statuses: ['submitted'], totals: [] });
    }

    for (const command of commands) {
      const { requestIndex, isOwner, status, totalPiastres, saleOutcome } = command;
      timeMs += 7 * HOUR_MS;
      const code = await getRefusalCode(
        changeStatus(models[requestIndex], status, {
          caller: isOwner ? users.owner : users.staff,
          offer: status === 'offer_sent' ? { ...PLAIN_OFFER, total: totalPiastres / 100 } : null,
          saleOutcome: status === 'closed' ? saleOutcome : null,
          dependencies: { getNow: () => new Date(timeMs) },
        }),
      );
      expect(code === null).toBe(applyToModel(models[requestIndex], command));
    }

    const documents = [];
    for (const model of models) {
      const document = { ...(await readInternal(model)), ...(await readRequest(model)) };
      expect(document.status).toBe(model.statuses.at(-1));
      expect(document.statusHistory.map((entry) => entry.status)).toEqual(model.statuses);
      expect(listOffers(document).map((offer) => offer.total)).toEqual(model.totals);
      documents.push(document);
      reachedStates.add(document.saleOutcome?.result ?? document.status);
      if (model.totals.length === 2) reachedStates.add('revised');
    }
    expect(flattenStats(await backend.readDocument(`dailyStats/${date}`))).toEqual(
      recountStats(documents),
    );
  }

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { minLength: 12, maxLength: 24 }), runCommands),
    {
      seed: 5002,
      numRuns: 15,
      endOnFailure: true,
    },
  );
  expect([...reachedStates]).toEqual(
    expect.arrayContaining(['revised', 'won', 'lost', 'closed', 'cancelled', 'offer_sent']),
  );
}, 120_000);

test('numbers a request on a day that already counts 5,000 products with the longest ids', async () => {
  const productCounts = Object.fromEntries(
    Array.from({ length: 5000 }, (_, index) => [String(index).padStart(128, 'p'), 1]),
  );
  await backend.firestore.doc('dailyStats/2025-06-01').set({ productCounts });
  await createRequest({ now: new Date('2025-06-01T12:00Z') });
  const stats = await backend.readDocument('dailyStats/2025-06-01');
  expect(Object.keys(stats.productCounts)).toHaveLength(5001);
  expect(JSON.stringify(stats).length).toBeLessThan(0.7 * 2 ** 20);
});
