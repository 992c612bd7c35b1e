/** The latest valid offer that awaits the customer's response. Loaded deferred. */
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useDueOfferCheck, usePendingOffers } from '../../hooks/requests/usePendingOffers';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDate, formatMoney, joinDetails } from '../../i18n/format';
import { formatNumber, isolateLtr } from '../../i18n/numbers';
import { AppButton, AppIcon, AppText, Caption, Card, Column, Row } from '../ui';

function LiveOfferCard({ check, isHidden }) {
  const router = useRouter();
  const styles = useThemedStyles(createStyles);
  const [request, ...otherRequests] = usePendingOffers(check);
  if (!request || isHidden) return null;
  const { id, number, offer } = request;
  return (
    <Column>
      <Card role="link" onPress={() => router.navigate(`/request/${id}`)} style={styles.card}>
        <Row gap="gutter">
          <AppIcon name="pricetag-outline" color="gold" />
          <Column isFlexible>
            <Row justify="space-between" isWrapping style={styles.titleRow}>
              <AppText variant="strong">{strings.home.offerTitle}</AppText>
              <AppText variant="strong" color="gold">
                {formatMoney(offer.total)}
              </AppText>
            </Row>
            <Caption>
              {joinDetails([
                isolateLtr(number),
                strings.offer.validUntil(formatDate(offer.validUntil)),
              ])}
            </Caption>
          </Column>
          <AppIcon name="chevron-back" size={18} color="gold" />
        </Row>
      </Card>
      {otherRequests.length > 0 && (
        <AppButton
          variant="text"
          isCompact
          label={strings.home.otherOffers(formatNumber(otherRequests.length))}
          onPress={() => router.navigate('/requests')}
        />
      )}
    </Column>
  );
}

/** `isHidden` keeps the listener, so a search costs no read. */
export function PendingOfferCard({ isHidden }) {
  const check = useDueOfferCheck();
  return check && <LiveOfferCard check={check} isHidden={isHidden} />;
}

const createStyles = ({ colors, spacing, tones }) =>
  StyleSheet.create({
    card: {
      paddingVertical: spacing.gutter,
      borderColor: colors.goldBorder,
      backgroundColor: tones.gold,
    },
    titleRow: { rowGap: 0 },
  });
