import { REQUEST_FORMAT_VERSION } from '@marmar/domain';

import { createStaffRequest } from '../../functions/src/requests/createStaffRequest.js';
import { SAMPLE_REQUESTS } from './sampleRequests.js';
import { seedAttachment } from './seedAttachment.js';
import { seedNumberedRequest } from './seedNumberedRequest.js';
import { TEST_LOGINS } from './testLogins.js';
import { callAsUser } from './workflowSteps.js';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

async function readPricing({ firestore }) {
  const [products, prices, companySnapshot] = await Promise.all([
    firestore.collection('products').get(),
    firestore.collection('prices').get(),
    firestore.doc('settings/company').get(),
  ]);
  const productsById = new Map();
  for (const snapshot of [...products.docs, ...prices.docs]) {
    productsById.set(snapshot.id, { ...productsById.get(snapshot.id), ...snapshot.data() });
  }
  return { productsById, companySettings: companySnapshot.data() };
}

async function createRequest({ id, isTakenByPhone, hasPlan, ...fields }, dependencies) {
  const submission = { userId: null, guest: null, contactMethod: 'whatsapp', ...fields };
  if (hasPlan) submission.attachmentIds = [await seedAttachment(dependencies)];
  if (!isTakenByPhone) return seedNumberedRequest(dependencies, id, submission);
  const data = { requestId: id, checkout: submission, items: submission.items };
  return callAsUser(createStaffRequest, TEST_LOGINS.staff, data, dependencies);
}

/** Replays each sample request through the real handlers on a clock set to its past. */
export async function seedRequests(dependencies) {
  const pricing = await readPricing(dependencies);
  for (const [index, { ageHours, steps = [], ...request }] of SAMPLE_REQUESTS.entries()) {
    let timeMs = dependencies.getNow() - ageHours * HOUR_MS;
    const pastDependencies = { ...dependencies, pricing, getNow: () => new Date(timeMs) };
    await createRequest(request, pastDependencies);
    for (const runStep of steps) {
      timeMs += (20 + (index % 5) * 12) * MINUTE_MS;
      await runStep(request, pastDependencies);
    }
  }
  // They are in the current format, so the first dashboard has nothing to rewrite.
  await dependencies.firestore
    .doc(`migrations/${REQUEST_FORMAT_VERSION}`)
    .set({ isComplete: true });
}
