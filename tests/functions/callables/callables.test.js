/** Checks that hold for every callable, run on the functions that an entry point deploys. */
import * as fc from 'fast-check';
import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { createFunctions } from '../../../functions/src/createFunctions.js';
import { getRefusalCode, setUpWorkflow } from '../requests/setUpWorkflow.js';
import { CALLABLE_CASES, CALLER_NAMES } from './callableCases.js';
import { generateMalformedArguments } from './generateMalformedArguments.js';

jest.mock('firebase-functions/logger');

const SUBCOLLECTION_IDS = ['chunks', 'formerContacts', 'internal', 'notifications', 'renditions'];

const workflow = setUpWorkflow();
const { backend, users } = workflow;

process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: backend.projectId });
process.env.GCLOUD_PROJECT = backend.projectId;
const functions = createFunctions({
  sendPush: backend.sendPush,
  pushSecrets: ['PUSH_SECRET'],
  region: 'europe-west1',
});

const listFunctionNames = (matchesEndpoint) =>
  Object.keys(functions)
    .filter((name) => matchesEndpoint(functions[name].__endpoint))
    .sort();

const callFunction = (name, user, data) => backend.callHandler(functions[name].run, user, data);

/** Returns a snapshot of every document, without its fields. */
async function listDocuments() {
  const { firestore } = backend;
  const collectionIds = [
    ...(await firestore.listCollections()).map(({ id }) => id),
    ...SUBCOLLECTION_IDS,
  ];
  const results = await Promise.all(
    collectionIds.map((id) => firestore.collectionGroup(id).select().get()),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Returns the update time of every document, and the claims of every account. */
async function readBackendState() {
  const [documents, accounts] = await Promise.all([listDocuments(), backend.auth.listUsers()]);
  return Object.fromEntries([
    ...documents.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
    ...accounts.users.map(({ uid, customClaims }) => [uid, customClaims ?? null]),
  ]);
}

async function deleteDocumentsAddedSince(backendState) {
  const batch = backend.firestore.batch();
  for (const { ref } of await listDocuments()) {
    if (!(ref.path in backendState)) batch.delete(ref);
  }
  await batch.commit();
}

let seededState;

beforeAll(async () => {
  seededState = await readBackendState();
});
afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});

test('has a case for every deployed callable', () => {
  expect(Object.keys(CALLABLE_CASES).sort()).toEqual(
    listFunctionNames((endpoint) => endpoint.callableTrigger),
  );
});

test('binds the push secret to exactly the functions that push', () => {
  expect(listFunctionNames((endpoint) => endpoint.secretEnvironmentVariables?.length)).toEqual([
    'changeRequestStatus',
    'createStaffRequest',
    'extendOffer',
    'notifyNewRequest',
    'notifyRequestChange',
    'respondToOffer',
    'sendTestNotification',
  ]);
});

test('every function, of either generation, has the region and an instance limit', () => {
  expect(
    listFunctionNames(
      ({ region, maxInstances }) => region?.[0] === 'europe-west1' && maxInstances > 0,
    ),
  ).toEqual(Object.keys(functions).sort());
});

test('schedules the removal of unused images', () => {
  expect(listFunctionNames((endpoint) => endpoint.scheduleTrigger)).toEqual(['removeUnusedImages']);
});

test('the notification triggers are redelivered after a failure', () => {
  expect(listFunctionNames(({ eventTrigger }) => eventTrigger?.retry)).toEqual(
    expect.arrayContaining(['notifyNewRequest', 'notifyRequestChange']),
  );
});

describe.each(Object.entries(CALLABLE_CASES))(
  '%s',
  (name, { allowedCallers, refusalCodes, isReadOnly, buildArguments }) => {
    const expectedCodes = { guest: 'unauthenticated', ...refusalCodes };

    // Every test reads the whole database twice, so its size decides the file's duration.
    afterAll(() => deleteDocumentsAddedSince(seededState));

    test.each(
      CALLER_NAMES.map((callerName) => [
        callerName,
        allowedCallers.includes(callerName)
          ? null
          : (expectedCodes[callerName] ?? 'permission-denied'),
      ]),
    )(
      'as %s has the refusal code %s and writes only when allowed',
      async (callerName, expectedCode) => {
        const data = await buildArguments(workflow);
        const initialState = await readBackendState();
        expect(await getRefusalCode(callFunction(name, users[callerName], data))).toBe(
          expectedCode,
        );
        if (expectedCode || isReadOnly) expect(await readBackendState()).toEqual(initialState);
        else expect(await readBackendState()).not.toEqual(initialState);
      },
    );

    test('refuses malformed arguments with a stable code and writes nothing', async () => {
      const malformedArguments = generateMalformedArguments(await buildArguments(workflow));
      const initialState = await readBackendState();
      await fc.assert(
        fc.asyncProperty(malformedArguments, async (data) => {
          const call = callFunction(name, users[allowedCallers.at(-1)], data);
          await expect(call).rejects.toBeInstanceOf(HttpsError);
          expect(await getRefusalCode(call)).toMatch(/^[a-z]+(-[a-z]+)*$/);
        }),
        { seed: 8001, numRuns: 60, endOnFailure: true },
      );
      expect(await readBackendState()).toEqual(initialState);
    });
  },
);
