/** A stone line as the cart, a request, the offer editor and an offer all show it. */
import { StyleSheet } from 'react-native';

import { useProduct } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import {
  formatLineDetails,
  formatLineTitle,
  formatSlabWarning,
  formatWorktop,
} from '../../i18n/lineText';
import { createWorktopDrawing } from '../../utils/drawings/createWorktopDrawing';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Caption, Column, PressableScale, Row, Tag } from '../ui';
import { AlternativeList } from './AlternativeList';
import { Drawing } from './Drawing';

/**
 * `titleEnd` follows the title and `children` the details. `hasQuantity` is false beside its input.
 * When `hasWorktopText` is false, only the drawing and its label describe a worktop.
 */
export function LineSummary({
  line,
  hasQuantity,
  hasWorktopText,
  imageSize = 48,
  titleEnd,
  onPressImage,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(line.productId);
  const isUnavailable = line.kind === 'unavailable';
  const title = formatLineTitle(line);
  const detailsText = formatLineDetails(line, {
    hasQuantity,
    hasWorktopText,
    hasAlternatives: false,
  });
  const image = (
    <StoneImage
      imageKey={product?.imageKeys[0] ?? line.snapshotImageKey}
      size={imageSize}
      style={isUnavailable && styles.unavailableImage}
    />
  );
  return (
    <Row gap="gutter" align="flex-start" style={styles.summary}>
      {onPressImage ? (
        <PressableScale role="link" aria-label={title} onPress={onPressImage}>
          {image}
        </PressableScale>
      ) : (
        image
      )}
      <Column isFlexible>
        <Row isWrapping justify="space-between" style={styles.titleRow}>
          <AppText
            variant="strong"
            color={isUnavailable ? 'muted' : 'text'}
            isVerbatim
            style={styles.title}
          >
            {title}
          </AppText>
          {isUnavailable && <Tag tone="error" label={strings.offer.changes.unavailable} />}
          {titleEnd}
        </Row>
        <Caption>{detailsText}</Caption>
        {children}
        {line.worktop && (
          // The drawing also takes the room under the image, which keeps its figures readable.
          <Column style={{ marginStart: -imageSize }}>
            <Drawing
              createDrawing={createWorktopDrawing}
              subject={line.worktop}
              label={joinDetails([strings.worktop.drawing, formatWorktop(line.worktop)])}
            />
          </Column>
        )}
        <Caption color="warning">{product && formatSlabWarning(line, product)}</Caption>
        <AlternativeList
          productIds={line.alternativeProductIds}
          productNames={line.alternativeProductNames}
        />
        <Caption isVerbatim style={styles.note}>
          {line.note}
        </Caption>
      </Column>
    </Row>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    summary: { flexGrow: 1, flexShrink: 1 },
    unavailableImage: { opacity: 0.4 },
    titleRow: { rowGap: 0 },
    title: { flexShrink: 1 },
    note: {
      marginTop: spacing.xs,
      paddingStart: spacing.sm,
      borderStartWidth: 2,
      borderColor: colors.border,
    },
  });
