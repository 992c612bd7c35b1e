/** When and why an open request next needs someone. */
import {
  addCalendarDays,
  getCairoDate,
  getCurrentResponse,
  getDueHour,
  isFinalStatus,
} from '@marmar/domain';

// Due times are truncated to the hour, so a request has waited over 2 hours when it becomes due.
const WAITING_DELAY_MS = 3 * 60 * 60 * 1000;
const EXPIRY_WARNING_DAYS = 2;

/** A status change on or after the date completes the follow-up. */
function isPending({ date, setAt }, { statusHistory }) {
  const { at } = statusHistory.at(-1);
  return at.toMillis() <= setAt.toMillis() || getCairoDate(at.toDate()) < date;
}

/** Returns `{ reason, dueTime }` or null. A `followUp` replaces what was due when staff set it. */
function findAutomaticTask(request, followUp) {
  const { status, offer, createdAt } = request;
  if (status === 'submitted' && !followUp) {
    const dueTime = getDueHour(new Date(createdAt.toMillis() + WAITING_DELAY_MS));
    return { reason: 'waiting', dueTime };
  }
  if (status !== 'offer_sent') return null;
  const response = getCurrentResponse(request);
  if (response && !(followUp?.setAt.toMillis() >= response.at.toMillis()))
    return { reason: 'reply', dueTime: getDueHour(response.at.toDate()) };
  if (response && response.decision !== 'change_requested') return null;
  const dueTime = addCalendarDays(offer.validUntil, -EXPIRY_WARNING_DAYS);
  const isReplaced = followUp && getCairoDate(followUp.setAt.toDate()) >= dueTime;
  return isReplaced ? null : { reason: 'expiry', dueTime };
}

/** `dueKey` is a Cairo date or hour, made unique by the number so that it can be a page cursor. */
export function deriveFollowUp(request, storedFollowUp) {
  const isOpen = !isFinalStatus(request.status);
  const followUp =
    isOpen && storedFollowUp && isPending(storedFollowUp, request) ? storedFollowUp : null;
  let task = findAutomaticTask(request, followUp);
  if (followUp && !(task?.dueTime < followUp.date))
    task = { reason: 'date', dueTime: followUp.date };
  return {
    followUpDate: followUp?.date ?? null,
    dueReason: task?.reason ?? null,
    dueKey: task && `${task.dueTime}/${request.number}`,
  };
}
