/**
 * Announces what a write appended to a request's `statusHistory`, `offerResponses` and
 * `offer.extensions`. The callable does so after its commit, and the request's update trigger
 * repeats it until it succeeds.
 */
import { getStepName, migrateRequest, STATUS_LABELS } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { getInternalPath } from '../requests/requestDocuments.js';
import { notifyAdmins, notifyCustomer, notifyStaff } from './notifyUsers.js';

const DECISION_LABELS = {
  accepted: 'قبل العميل العرض',
  change_requested: 'طلب العميل تعديل العرض',
  declined: 'رفض العميل العرض',
};

function notifyStatusChange(request, dependencies) {
  const index = request.statusHistory.length - 1;
  const { at, byStaffId } = request.statusHistory[index];
  const step = getStepName(request, index);
  const event = { request, key: `status-${index}`, step, at };
  const label = step === 'replaced' ? `حلّ محله ${request.replacedByNumber}` : STATUS_LABELS[step];
  const cancellation = { request, key: 'cancelled', type: 'customer_cancelled', at };
  return awaitAll([
    notifyCustomer({ ...event, label }, dependencies),
    !byStaffId && notifyStaff({ ...cancellation, label: 'ألغاه العميل' }, dependencies),
  ]);
}

function notifyResponse(request, dependencies) {
  const index = request.offerResponses.length - 1;
  const { decision, at } = request.offerResponses[index];
  const event = { request, key: `response-${index}`, type: 'offer_response', at };
  return notifyStaff({ ...event, label: DECISION_LABELS[decision] }, dependencies);
}

async function notifyListDiscount(request, dependencies) {
  const { version, sentAt: at } = request.offer;
  const snapshot = await dependencies.firestore.doc(getInternalPath(request.id)).get();
  const listDiscount = snapshot.get('listDiscountsByVersion')?.[version];
  if (!listDiscount?.isOverThreshold) return;
  const label = `عرض أقل من أسعار القائمة بنسبة تصل إلى ${listDiscount.maxPercent}%`;
  const event = { request, key: `discount-${version}`, type: 'offer_discount', label, at };
  await notifyAdmins(event, dependencies);
}

function notifyExtension(request, dependencies) {
  const { version, extensions } = request.offer;
  const key = `extension-${version}-${extensions.length - 1}`;
  const event = { request, key, step: 'offer_extended', at: extensions.at(-1).at };
  return notifyCustomer({ ...event, label: STATUS_LABELS.offer_extended }, dependencies);
}

/** `before` and `after` are the request around one write, which appends one entry at most. */
export async function notifyRequestChange({ before, after }, dependencies) {
  const hasNewEntry = (fieldName) => after[fieldName]?.length > (before[fieldName]?.length ?? 0);
  if (hasNewEntry('statusHistory')) await notifyStatusChange(after, dependencies);
  if (hasNewEntry('offerResponses')) await notifyResponse(after, dependencies);
  if (after.offer && !before.offer) await notifyListDiscount(after, dependencies);
  if (after.offer?.extensions?.length > (before.offer?.extensions?.length ?? 0))
    await notifyExtension(after, dependencies);
}

async function isSpam(snapshot, { firestore }) {
  if (snapshot.get('status') !== 'cancelled') return false;
  return (await firestore.doc(getInternalPath(snapshot.id)).get()).get('isSpam');
}

/** Handler of the update trigger of `requests/{requestId}`. Numbering has `notifyNewRequest`. */
export async function handleRequestUpdate({ data: { before, after } }, dependencies) {
  if (!before.get('number') || (await isSpam(after, dependencies))) return;
  const convertSnapshot = (snapshot) => migrateRequest({ ...snapshot.data(), id: snapshot.id });
  const change = { before: convertSnapshot(before), after: convertSnapshot(after) };
  await notifyRequestChange(change, dependencies);
}
