/** A seeded run of two staff members and a customer on one request, over a faulty network. */
import { offerSchema } from '@marmar/domain';
import { nat, noBias, sample } from 'fast-check';

import { createMember, readEditTarget } from './createMember.js';
import { createNetwork } from './createNetwork.js';

const STEP_COUNT = 120;
const MAX_CHOICE_COUNT = 2000;

const waitForMicrotasks = () => new Promise(setImmediate);

/**
 * `server` is `{ readDocuments, staffApis, respondToOffer, cancelRequest }`. Asserts that every edit
 * is stored or was reported to its author, and that every offer was confirmed as it was sent.
 * Returns what the run covered.
 */
async function runStaffModel(server, seed) {
  const choices = sample(noBias(nat()), { seed, numRuns: MAX_CHOICE_COUNT });
  const pickOne = (values) => values[choices.pop() % values.length];
  const network = createNetwork(pickOne);
  const history = [await server.readDocuments()];
  let lastToken = 100;

  const recordWrites = (call) => async (data) => {
    const result = await call(data);
    history.push(await server.readDocuments());
    return result;
  };
  const members = await Promise.all(
    server.staffApis.map((api) =>
      createMember({
        api: Object.fromEntries(
          Object.entries(api).map(([name, call]) => [name, recordWrites(call)]),
        ),
        history,
        network,
        pickOne,
        createToken: () => String((lastToken += 1)),
      }),
    ),
  );

  async function runCustomerAction() {
    const { status, offer } = history.at(-1).request;
    if (status === 'offer_sent') await recordWrites(server.respondToOffer)(offer.version);
    else if (status === 'submitted' && pickOne([true, ...Array(29).fill(false)]))
      await recordWrites(server.cancelRequest)();
  }

  const steps = [
    ...members.flatMap(({ runAction }) => Array(3).fill(runAction)),
    ...members.flatMap(({ receiveSnapshot }) => Array(3).fill(receiveSnapshot)),
    ...Array(12).fill(network.runNextEvent),
    runCustomerAction,
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickOne(steps)();
    await waitForMicrotasks();
  }

  network.stopFaults();
  do {
    while (network.hasPendingEvents()) {
      await network.runNextEvent();
      await waitForMicrotasks();
    }
    for (const member of members) {
      member.openScreen();
      member.resolveConflicts();
    }
  } while (network.hasPendingEvents());

  const { request, internal } = history.at(-1);
  const offers = [...(request.offerHistory ?? []), request.offer].filter(Boolean);
  const isStored = (edit) =>
    [internal[edit.field], ...(edit.field === 'offerDraft' ? offers : [])].some(
      (version) => version && readEditTarget(version, edit) === edit.text,
    );
  const edits = members.flatMap((member) => member.listEdits());
  const absentEdits = edits.filter((edit) => !isStored(edit));
  expect({ seed, lostEdits: absentEdits.filter((edit) => !edit.isReported) }).toEqual({
    seed,
    lostEdits: [],
  });
  const parseOffer = (offer) => offerSchema.parse(offer);
  expect({
    seed,
    offers: members.flatMap((member) => member.confirmedDrafts).map(parseOffer),
  }).toEqual({
    seed,
    offers: expect.arrayContaining(offers.map(parseOffer)),
  });
  return {
    storedEditCount: edits.length - absentEdits.length,
    reportedEditCount: absentEdits.length,
    offerCount: offers.length,
  };
}

/** Runs seeds 1 to `runCount`, and asserts that they stored, reported and sent something. */
export async function runStaffModels(createServer, runCount) {
  const results = [];
  for (let seed = 1; seed <= runCount; seed += 1)
    results.push(await runStaffModel(await createServer(), seed));
  for (const countName of Object.keys(results[0]))
    expect(results.filter((result) => result[countName] > 0).length).toBeGreaterThan(runCount / 5);
}
