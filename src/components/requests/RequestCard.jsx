/** A row of My Requests, with the offer's total once there is one. */
import { getDisplayStatus, getEffectiveSelection } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useServerNow } from '../../hooks/useNow';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime, formatMoney, formatRequestContent, joinDetails } from '../../i18n/format';
import { getCurrentDecision, getOfferState, isVoidState } from '../../utils/offer/describeOffer';
import { StoneImage } from '../catalog/StoneImage';
import { AppIcon, AppText, Caption, Card, Column, Row } from '../ui';
import { StatusTag } from './StatusTag';

const MAX_SWATCH_COUNT = 3;

function StoneSwatches({ lines }) {
  const styles = useThemedStyles(createStyles);
  const productsById = useCatalog((catalog) => catalog.productsById);
  const productIds = [...new Set(lines.map((line) => line.productId))];
  if (lines.length === 0) {
    return (
      <View style={[styles.swatches, styles.fileIcon]}>
        <AppIcon name="attach" size={30} color="primary" />
      </View>
    );
  }
  return (
    <View style={styles.swatches}>
      {productIds.slice(0, MAX_SWATCH_COUNT).map((productId) => (
        <StoneImage
          key={productId}
          imageKey={productsById.get(productId)?.imageKeys[0]}
          style={styles.swatch}
        />
      ))}
    </View>
  );
}

function OfferSummary({ request }) {
  const styles = useThemedStyles(createStyles);
  const state = getOfferState(request, request.offer, useServerNow());
  const outcomeText =
    strings.offer.states[state] ?? strings.offer.decisions[getCurrentDecision(request)];
  return (
    <Row justify="space-between" isWrapping style={styles.offer}>
      {outcomeText ? (
        <Caption>{outcomeText}</Caption>
      ) : (
        <AppText variant="label" color="gold">
          {strings.offer.awaitingResponse}
        </AppText>
      )}
      <AppText variant="heading" color={isVoidState(state) ? 'muted' : 'gold'}>
        {formatMoney(getEffectiveSelection(request).total)}
      </AppText>
    </Row>
  );
}

export const RequestCard = memo(function RequestCard({ request, nowMs }) {
  const router = useRouter();
  const { id, number, status, projectName, items, createdAt, offer } = request;
  const productNames = [...new Set(items.map((line) => line.productName))];
  return (
    <Card role="link" onPress={() => router.navigate(`/request/${id}`)}>
      <Row gap="gutter">
        <StoneSwatches lines={items} />
        <Column isFlexible>
          <Row justify="space-between" isWrapping>
            <AppText variant="strong">{number}</AppText>
            <StatusTag status={getDisplayStatus(request)} />
          </Row>
          <AppText variant="caption" numberOfLines={1} isVerbatim>
            {projectName ?? (productNames.join('، ') || request.attachments?.[0].fileName)}
          </AppText>
          <Caption>
            {joinDetails([formatRequestContent(request), formatDateTime(createdAt, nowMs)])}
          </Caption>
        </Column>
      </Row>
      {offer && status !== 'cancelled' && <OfferSummary request={request} />}
    </Card>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    swatches: {
      width: 68,
      height: 68,
      flexDirection: 'row',
      gap: 2,
      overflow: 'hidden',
      borderRadius: radii.sm,
    },
    swatch: { flex: 1 },
    fileIcon: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
    offer: {
      marginTop: spacing.xs,
      marginBottom: -spacing.xs,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
