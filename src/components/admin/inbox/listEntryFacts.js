/** The `{ icon, text, color? }` facts of an inbox row. One with a `color` calls for action. */
import { getDueHour, isFinalStatus, isOfferExpired } from '@marmar/domain';

import { strings } from '../../../i18n';
import { formatCount, formatLineCount } from '../../../i18n/format';
import { formatDay } from '../../../i18n/inboxText';
import { DECISION_ICONS } from '../../requests/OfferResponseNotice';

function listTaskFacts({ status, offer, dueKey, dueReason, followUpDate }, nowMs) {
  const dueLimit = `${getDueHour(new Date(nowMs))}~`;
  const isDue = (reason) => dueReason === reason && dueKey < dueLimit;
  const decision = status === 'offer_sent' && offer.decision;
  const isExpired = status === 'offer_sent' && !decision && isOfferExpired(offer, nowMs);
  return [
    decision && {
      icon: DECISION_ICONS[decision].name,
      color: DECISION_ICONS[decision].color,
      text: strings.inboxRow.customerReply(strings.offer.decisions[decision]),
    },
    isDue('waiting') && { icon: 'time-outline', color: 'warning', text: strings.inboxRow.waiting },
    (isExpired || isDue('expiry')) && {
      icon: 'hourglass-outline',
      color: isExpired ? 'error' : 'warning',
      text: isExpired
        ? strings.inboxRow.offerExpired
        : strings.inboxRow.offerEnds(formatDay(offer.validUntil, nowMs)),
    },
    followUpDate && {
      icon: 'time-outline',
      color: followUpDate < dueLimit ? 'warning' : undefined,
      text: strings.followUp.date(formatDay(followUpDate, nowMs)),
    },
  ];
}

export function listEntryFacts(entry, { nowMs, assigneeName }) {
  const { status, offer, estimate, neededByDate, attachmentCount, isSold } = entry;
  const isOpen = !isFinalStatus(status);
  const unpricedLineCount = offer || isSold ? 0 : estimate?.unpricedLineCount;
  return [
    ...listTaskFacts(entry, nowMs),
    isSold && { icon: 'trophy-outline', text: strings.staffRequest.outcomes.won },
    unpricedLineCount > 0 && {
      icon: 'pricetag-outline',
      text: strings.offerEditor.unpricedLines(formatLineCount(unpricedLineCount)),
    },
    neededByDate && {
      icon: 'calendar-outline',
      text: strings.inboxRow.neededBy(formatDay(neededByDate, nowMs)),
    },
    attachmentCount > 0 && {
      icon: 'attach',
      text: formatCount(attachmentCount, strings.attachments.count),
    },
    isOpen &&
      assigneeName && { icon: 'person-outline', text: strings.staffRequest.assignee(assigneeName) },
  ].filter(Boolean);
}
