import * as fc from 'fast-check';

import { getCartList } from '../../../src/utils/quoteCart/lists.js';
import { enqueueSubmission, findCartSubmission } from '../../../src/utils/quoteCart/submissions.js';
import { createSendSimulation, GUEST } from './createSendSimulation.js';

const SUBMISSION_STEPS = ['send', 'store', 'upload', 'trigger', 'reply', 'notify', 'store'];

/** The user's edits. Each records in `storedQuantities` what the device has confirmed as stored. */
function createEdits(simulation, storedQuantities) {
  const recordQuantity = (productId, quantity) => (isStored) =>
    isStored && storedQuantities.set(productId, quantity);
  return {
    addLine: (stepIndex) =>
      simulation.addLine(`stone-${stepIndex}`).then(recordQuantity(`stone-${stepIndex}`, 1)),
    editLine(stepIndex) {
      const [line, ...otherLines] = getCartList(simulation.getQuoteCart()).lines;
      if (!line) return;
      const quantity = stepIndex + 2;
      simulation
        .updateLines(() => [{ ...line, quantity }, ...otherLines])
        .then(recordQuantity(line.productId, quantity));
    },
    toggleRefusal() {
      simulation.server.refusalCode = simulation.server.refusalCode ? null : 'rate-limited';
    },
  };
}

test('after any faults, edits and sign-ins, each stored line is in the cart or in exactly one request', async () => {
  const { actionNames } = await createSendSimulation();
  const fault = fc.constantFrom(...actionNames, ...Object.keys(createEdits()));
  const faultsPerStep = fc.tuple(...SUBMISSION_STEPS.map(() => fc.array(fault, { maxLength: 7 })));
  await fc.assert(
    fc.asyncProperty(faultsPerStep, async (faults) => {
      const simulation = await createSendSimulation();
      const storedQuantities = new Map([['first', 1]]);
      const edits = createEdits(simulation, storedQuantities);
      const names = SUBMISSION_STEPS.flatMap((step, stepIndex) => [step, ...faults[stepIndex]]);
      for (const [stepIndex, name] of names.entries()) {
        if (edits[name]) edits[name](stepIndex);
        else await simulation.runActions([name]);
      }
      for (const name of ['restart', 'signIn', 'signInAsOther', 'signOut']) {
        await simulation.runActions([name]);
        await simulation.drainQueues();
      }

      const quoteCart = simulation.getQuoteCart();
      const lines = [
        ...getCartList(quoteCart).lines,
        ...simulation.server.numbered.flatMap((request) => request.items),
      ];
      const quantities = new Map(lines.map((line) => [line.productId, line.quantity]));
      expect(quantities.size).toBe(lines.length);
      // An edit only raises a quantity, so a lower one means that a stored edit was lost.
      for (const [productId, quantity] of storedQuantities)
        expect(quantities.get(productId)).toBeGreaterThanOrEqual(quantity);
      expect(quoteCart.outbox).toEqual([]);
      expect(simulation.device.entry).not.toContain(GUEST.phone);
    }),
    { seed: 20270107, numRuns: 1000 },
  );
});

test('five taps on Send create one request, and the device keeps no contact details', async () => {
  const simulation = await createSendSimulation();
  await simulation.runActions(Array(5).fill('send'));
  await simulation.drainQueues();
  expect(simulation.server.numbered).toHaveLength(1);
  expect(simulation.getQuoteCart()).toMatchObject({
    lists: [{ lines: [] }],
    outbox: [],
    receipts: [{ id: 'request-1', userId: null, number: 'Q-1' }],
  });
  expect(simulation.device.entry).not.toContain(GUEST.phone);
});

test('a refusal returns the lines with the details, and the next attempt has a new id', async () => {
  const simulation = await createSendSimulation();
  simulation.server.refusalCode = 'rate-limited';
  await simulation.runActions(['send']);
  simulation.addLine('first');
  await simulation.drainQueues();
  expect(getCartList(simulation.getQuoteCart())).toMatchObject({
    lines: [{ productId: 'first', quantity: 2 }],
    checkout: { errorCode: 'rate-limited' },
  });
  expect(simulation.getQuoteCart().guest).toEqual(GUEST);

  simulation.server.refusalCode = null;
  await simulation.runActions(['send']);
  await simulation.drainQueues();
  expect(simulation.getQuoteCart().receipts).toMatchObject([{ id: 'request-2', number: 'Q-1' }]);
});

test.each([
  ['before', [...SUBMISSION_STEPS, 'signIn', 'signOut']],
  ['after', ['signIn', 'store', 'send', 'store', 'upload', 'signOut']],
])('a refusal %s a sign-out leaves the next person only the lines', async (_, names) => {
  const simulation = await createSendSimulation();
  simulation.server.refusalCode = 'rate-limited';
  await simulation.runActions(names);
  await simulation.drainQueues();
  await simulation.runActions(['restart']);
  expect(getCartList(simulation.getQuoteCart()).lines).toHaveLength(1);
  expect(simulation.device.entry).not.toMatch(/rate-limited|01000000001/);
});

test("one user's unsettled submission is neither shown to nor sent by another", async () => {
  const simulation = await createSendSimulation();
  await simulation.runActions(['signIn', 'store', 'send', 'store', 'signInAsOther', 'restart']);
  await simulation.drainQueues();
  expect(findCartSubmission(simulation.getQuoteCart(), 'second-user')).toBeUndefined();
  expect(simulation.server.numbered).toEqual([]);

  await simulation.runActions(['signIn']);
  await simulation.drainQueues();
  expect(simulation.server.numbered).toMatchObject([{ userId: 'first-user' }]);
});

test("another browser tab's submission is shown as being sent, and settles without that tab", async () => {
  const simulation = await createSendSimulation();
  const submission = { id: 'external', userId: null, details: { guest: GUEST } };
  await simulation.storeExternally(enqueueSubmission(simulation.getQuoteCart(), submission));
  expect(simulation.getSendingIds()).toEqual(['external']);
  await simulation.drainQueues();
  expect(simulation.getQuoteCart()).toMatchObject({ outbox: [], receipts: [{ number: 'Q-1' }] });
});
