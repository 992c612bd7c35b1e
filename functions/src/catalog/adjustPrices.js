/** Changes list prices by a percentage. `priceAdjustments/{id}` holds the progress between retries. */
import { createHash } from 'node:crypto';

import { adjustPricesSchema, DomainError, STAFF_ROLES } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { adjustPriceBatch } from './adjustPriceBatch.js';

/** Without an `adjustmentId`, a caller's identical call within this time is a retry. */
export const RETRY_WINDOW_MS = 60 * 60_000;

const hashCall = ({ caller, data: { productIds, percent, roundingStep, catalogRevision } }) =>
  createHash('sha256')
    .update(JSON.stringify([caller.uid, productIds, percent, roundingStep, catalogRevision]))
    .digest('hex');

function isRetry(adjustment, { adjustmentId }, now) {
  if (!adjustment) return false;
  if (adjustmentId || adjustment.pendingIds.length > 0) return true;
  return now.toMillis() - adjustment.createdAt.toMillis() < RETRY_WINDOW_MS;
}

function assertSameChange(adjustment, { adjustmentId, percent, roundingStep }) {
  if (adjustment.percent === percent && adjustment.roundingStep === roundingStep) return;
  throw new DomainError(
    'adjustment-id-taken',
    `adjustmentId ${adjustmentId} has percent ${adjustment.percent} and roundingStep ${adjustment.roundingStep}`,
  );
}

/** Stores the adjustment unless the call is a retry, and returns whether it did. */
async function createAdjustment(transaction, reference, { caller, data }, { getNow }) {
  const storedAdjustment = (await transaction.get(reference)).data();
  const createdAt = Timestamp.fromDate(getNow());
  if (isRetry(storedAdjustment, data, createdAt)) {
    assertSameChange(storedAdjustment, data);
    return false;
  }
  const { productIds, percent, roundingStep, catalogRevision = null } = data;
  transaction.set(reference, {
    percent,
    roundingStep,
    catalogRevision,
    createdAt,
    byStaffId: caller.uid,
    productCount: productIds.length,
    pendingIds: productIds,
    changedCount: 0,
    skippedIds: { outOfRange: [], stale: [], unknown: [] },
  });
  return true;
}

/** Returns `{ changedCount, skippedIds: { outOfRange, stale, unknown }, isRetry }`. */
export const adjustPrices = defineCallable({
  roles: STAFF_ROLES,
  schema: adjustPricesSchema,
  async execute(call, dependencies) {
    const { firestore } = dependencies;
    const reference = firestore.doc(`priceAdjustments/${call.data.adjustmentId ?? hashCall(call)}`);
    const isCreated = await firestore.runTransaction((transaction) =>
      createAdjustment(transaction, reference, call, dependencies),
    );
    let adjustment;
    do {
      adjustment = await adjustPriceBatch(reference, dependencies);
    } while (adjustment.pendingIds.length > 0);
    const { changedCount, skippedIds } = adjustment;
    return { changedCount, skippedIds, isRetry: !isCreated };
  },
});
