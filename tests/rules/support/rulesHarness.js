/**
 * Runs rules cases on a private project of the Firestore emulator. A case is
 * `{ caller, operation, path, data?, constraints?, isAllowed }`. Cases are data, so that
 * scripts/mutateRules.mjs can replay them against weakened rules.
 */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { EMULATOR_HOST, getEmulatorPort } from '../../../dev/emulatorSettings.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { CALLER_CLAIMS, getEmail, STORED_DOCUMENTS } from './fixtures.js';

const READ_OPERATIONS = {
  get: (firestore, { path }) => getDocFromServer(doc(firestore, path)),
  list: (firestore, { path, constraints = [] }) =>
    getDocsFromServer(query(collection(firestore, path), ...constraints)),
  listGroup: (firestore, { path }) => getDocsFromServer(collectionGroup(firestore, path)),
};

const WRITE_OPERATIONS = {
  set: (firestore, { path, data }) => setDoc(doc(firestore, path), data),
  update: (firestore, { path, data }) => updateDoc(doc(firestore, path), data),
  delete: (firestore, { path }) => deleteDoc(doc(firestore, path)),
};

async function isOperationAllowed(firestore, testCase) {
  try {
    await { ...READ_OPERATIONS, ...WRITE_OPERATIONS }[testCase.operation](firestore, testCase);
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export async function createRulesHarness(rules) {
  setLogLevel('silent');
  const backend = createIsolatedBackend();
  const environment = await initializeTestEnvironment({
    projectId: backend.projectId,
    firestore: { rules, host: EMULATOR_HOST, port: getEmulatorPort('firestore') },
  });
  const clientsByCaller = new Map(
    Object.entries(CALLER_CLAIMS).map(([uid, claims]) => {
      const context = claims
        ? environment.authenticatedContext(uid, { email: getEmail(uid), ...claims })
        : environment.unauthenticatedContext();
      return [uid, context.firestore()];
    }),
  );

  function restoreDocuments(paths) {
    const batch = backend.firestore.batch();
    for (const path of paths) {
      if (STORED_DOCUMENTS[path]) batch.set(backend.firestore.doc(path), STORED_DOCUMENTS[path]);
      else batch.delete(backend.firestore.doc(path));
    }
    return batch.commit();
  }

  /** `create` is a `set` on a path that is emptied first. Stored documents are restored afterwards. */
  async function runCase({ caller, operation, ...target }) {
    const isCreate = operation === 'create';
    if (isCreate) await backend.firestore.doc(target.path).delete();
    const isAllowed = await isOperationAllowed(clientsByCaller.get(caller), {
      ...target,
      operation: isCreate ? 'set' : operation,
    });
    if (isCreate || (isAllowed && operation in WRITE_OPERATIONS)) {
      await restoreDocuments([target.path]);
    }
    return isAllowed;
  }

  await restoreDocuments(Object.keys(STORED_DOCUMENTS));
  return { runCase, close: () => Promise.all([environment.cleanup(), backend.close()]) };
}
