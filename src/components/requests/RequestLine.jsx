/** A requested item, or a line of `describeOfferLines` with its price and what was changed. */
import { StyleSheet, View } from 'react-native';

import { useProduct } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatLineSize, formatMoney, formatQuantity, joinDetails } from '../../i18n/format';
import { formatAmount, formatNumber, isolateLtr } from '../../i18n/numbers';
import { StoneImage } from '../catalog/StoneImage';
import { AppIcon, AppText, Column, Row, Tag } from '../ui';

const THUMBNAIL_SIZE = 48;

function getDetailTexts(line) {
  const priceText = line.unitPrice !== undefined && formatMoney(line.unitPrice);
  if (line.kind === 'service') {
    return [
      line.quantity !== 1 && strings.offer.serviceQuantity(formatNumber(line.quantity), priceText),
    ];
  }
  return [
    joinDetails([formatQuantity(line), formatLineSize(line)]),
    priceText && strings.offer.pricePerUnit(priceText, isolateLtr(strings.units[line.unit])),
  ];
}

export function RequestLine({ line, children }) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(line.productId);
  const isService = line.kind === 'service';
  const isUnavailable = line.kind === 'unavailable';
  const name = line.productName ?? line.label;
  return (
    <Row
      role="listitem"
      aria-label={name}
      gap="gutter"
      align={isService ? 'center' : 'flex-start'}
      style={styles.line}
    >
      {isService ? (
        <View style={styles.serviceIcon}>
          <AppIcon name="construct-outline" color="primary" />
        </View>
      ) : (
        <StoneImage
          imageKey={product?.imageKeys[0]}
          size={THUMBNAIL_SIZE}
          style={isUnavailable && styles.unavailableImage}
        />
      )}
      <Column isFlexible>
        <Row align="flex-start">
          <AppText
            variant="strong"
            color={isUnavailable ? 'muted' : 'text'}
            isVerbatim
            style={styles.name}
          >
            {name}
          </AppText>
          {isUnavailable && <Tag tone="error" label={strings.offer.changes[line.change]} />}
          {line.amount !== undefined && (
            <AppText variant="strong">{formatAmount(line.amount)}</AppText>
          )}
        </Row>
        {getDetailTexts(line)
          .filter(Boolean)
          .map((text) => (
            <AppText key={text} variant="caption" color="muted">
              {text}
            </AppText>
          ))}
        {children}
        {Boolean(line.note) && (
          <AppText variant="caption" color="muted" isVerbatim style={styles.note}>
            {line.note}
          </AppText>
        )}
        {Boolean(line.requestedText) && (
          <Row isWrapping style={styles.change}>
            <Tag tone="warning" label={strings.offer.changes[line.change]} />
            <AppText variant="caption" color="warning" style={styles.requestedText}>
              {line.requestedText}
            </AppText>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    line: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
    serviceIcon: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
    unavailableImage: { opacity: 0.4 },
    name: { flex: 1 },
    note: {
      marginTop: spacing.xs,
      paddingStart: spacing.sm,
      borderStartWidth: 2,
      borderColor: colors.border,
    },
    change: { marginTop: spacing.xs, rowGap: spacing.xs },
    requestedText: { flexShrink: 1 },
  });
