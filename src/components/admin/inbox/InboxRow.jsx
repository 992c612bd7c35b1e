/** One request in the inbox. */
import { getDisplayStatus, getRequestContact, isFinalStatus } from '@marmar/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerNow } from '../../../hooks/useNow';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatAge, formatMoney, formatRequestContent, joinDetails } from '../../../i18n/format';
import { getCurrentDecision, getOfferState } from '../../../utils/offer/describeOffer';
import { DECISION_ICONS } from '../../requests/OfferResponseNotice';
import { StatusTag } from '../../requests/StatusTag';
import { AppIcon, AppText, Caption, Card, Row } from '../../ui';

function OfferSummary({ request }) {
  const nowMs = useServerNow();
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

export const InboxRow = memo(function InboxRow({
  request,
  nowMs,
  assigneeName,
  isUnread,
  isSelected,
  onOpen,
}) {
  const styles = useThemedStyles(createStyles);
  const { id, number, status, projectName, createdAt, offer } = request;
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
        {isUnread && (
          <View role="img" aria-label={strings.notifications.unread} style={styles.unreadMark} />
        )}
        <AppText variant="strong">{number}</AppText>
        <Caption style={styles.lineCount}>{formatRequestContent(request)}</Caption>
        <StatusTag status={getDisplayStatus(request)} isStaffView />
      </Row>
      <Row>
        <Caption numberOfLines={1} isVerbatim style={styles.flexibleText}>
          {joinDetails([customerName, projectName])}
        </Caption>
        <Caption>{formatAge(createdAt, nowMs)}</Caption>
      </Row>
      {Boolean(assigneeName) && !isFinalStatus(status) && (
        <Row gap="xs">
          <AppIcon name="person-outline" size={14} color="muted" />
          <Caption numberOfLines={1} isVerbatim style={styles.flexibleText}>
            {strings.staffRequest.assignee(assigneeName)}
          </Caption>
        </Row>
      )}
      {offer && status === 'offer_sent' && <OfferSummary request={request} />}
    </Card>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.gutter },
    flexibleText: { flex: 1 },
    lineCount: { flexGrow: 1 },
    unreadMark: {
      width: spacing.sm,
      aspectRatio: 1,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  });
