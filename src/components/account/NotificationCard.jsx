/** One in-app notification. It opens its request. */
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatAge, joinDetails } from '../../i18n/format';
import { getNotificationPath } from '../../utils/appPaths';
import { AppIcon, AppText, Caption, Card, Column, Row } from '../ui';

// Keyed by a staff notification's type, or else by the request's step.
// Version 1.1.0 stored only its status.
const APPEARANCES = {
  new_request: { icon: 'file-tray-outline', tone: 'primary' },
  request_burst: { icon: 'warning-outline', tone: 'warning' },
  offer_response: { icon: 'chatbubble-ellipses-outline', tone: 'gold' },
  offer_discount: { icon: 'warning-outline', tone: 'warning' },
  submitted: { icon: 'paper-plane-outline', tone: 'primary' },
  under_review: { icon: 'search-outline', tone: 'info' },
  contacted: { icon: 'call-outline', tone: 'info' },
  offer_sent: { icon: 'pricetag-outline', tone: 'gold' },
  offer_withdrawn: { icon: 'create-outline', tone: 'warning' },
  offer_revised: { icon: 'pricetags-outline', tone: 'gold' },
  offer_extended: { icon: 'calendar-outline', tone: 'gold' },
  replaced: { icon: 'swap-horizontal-outline', tone: 'info' },
  closed: { icon: 'checkmark-done-outline', tone: 'success' },
  cancelled: { icon: 'close-outline', tone: 'error' },
};

export function NotificationCard({ notification, nowMs }) {
  const router = useRouter();
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { type, step, status, text, projectName, createdAt, readAt } = notification;
  const { icon, tone } = APPEARANCES[type] ?? APPEARANCES[step ?? status];
  const isUnread = readAt === null;
  const ageText = formatAge(createdAt, nowMs);
  return (
    <Card
      aria-label={joinDetails([
        text,
        projectName,
        ageText,
        isUnread && strings.notifications.unread,
      ])}
      onPress={() => router.navigate(getNotificationPath(notification))}
      style={styles.card}
    >
      <Row gap="gutter">
        <View style={[styles.icon, { backgroundColor: tones[tone] }]}>
          <AppIcon name={icon} color={tone} />
        </View>
        <Column isFlexible>
          <AppText variant={isUnread ? 'strong' : 'body'}>{text}</AppText>
          {Boolean(projectName) && (
            <AppText variant="caption" numberOfLines={1} isVerbatim>
              {projectName}
            </AppText>
          )}
          <Caption>{ageText}</Caption>
        </Column>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    card: { padding: spacing.gutter },
    icon: {
      width: sizes.touchTarget,
      aspectRatio: 1,
      borderRadius: radii.md,
      alignItems: 'center',
      justifyContent: 'center',
    },
    unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
  });
