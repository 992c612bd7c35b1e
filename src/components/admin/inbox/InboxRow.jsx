/** One request in the inbox. */
import { getRequestContact } from '@marmar/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatAge, formatCount, formatMoney, joinDetails } from '../../../i18n/format';
import { getCurrentDecision, getOfferState } from '../../../utils/offer/describeOffer';
import { DECISION_ICONS } from '../../requests/OfferResponseNotice';
import { StatusTag } from '../../requests/StatusTag';
import { AppIcon, AppText, Card, Row } from '../../ui';

function OfferSummary({ request, nowMs }) {
  const styles = useThemedStyles(createStyles);
  const decision = getCurrentDecision(request);
  const icon = DECISION_ICONS[decision];
  return (
    <Row gap="xs">
      {icon && <AppIcon {...icon} size={16} />}
      <AppText variant="label" color={icon?.color ?? 'error'} style={styles.flexibleText}>
        {decision
          ? strings.inbox.customerReply(strings.offer.decisions[decision])
          : strings.offer.states[getOfferState(request, request.offer, nowMs)]}
      </AppText>
      <AppText variant="label" color="gold">
        {formatMoney(request.offer.total)}
      </AppText>
    </Row>
  );
}

export const InboxRow = memo(function InboxRow({ request, nowMs, isSelected, onOpen }) {
  const styles = useThemedStyles(createStyles);
  const { id, number, status, projectName, items, createdAt, offer } = request;
  const customerName = getRequestContact(request)?.name ?? strings.staffRequest.deletedCustomer;
  return (
    <Card
      role="link"
      aria-current={isSelected ? 'page' : undefined}
      isSelected={isSelected}
      onPress={() => onOpen(id)}
      style={styles.card}
    >
      <Row isWrapping>
        <AppText variant="strong">{number}</AppText>
        <AppText variant="caption" color="muted" style={styles.flexibleText}>
          {formatCount(items.length, strings.counts.line)}
        </AppText>
        <StatusTag status={status} isStaffView />
      </Row>
      <Row>
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={1}
          isVerbatim
          style={styles.flexibleText}
        >
          {joinDetails([customerName, projectName])}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatAge(createdAt, nowMs)}
        </AppText>
      </Row>
      {offer && status === 'offer_sent' && <OfferSummary request={request} nowMs={nowMs} />}
    </Card>
  );
});

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.gutter },
    flexibleText: { flex: 1 },
  });
