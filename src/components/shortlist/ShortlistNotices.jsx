/** Accounts for the ids of a shortlist that are not among its `products`. */
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Caption, Card, Column, Notice, PressableScale, RoundButton, Row } from '../ui';

// More rows would push the available stones off a small screen.
const MAX_ARCHIVED_ROW_COUNT = 3;

function ArchivedProductRow({ product, onRemove }) {
  const styles = useThemedStyles(createStyles);
  const openProduct = useOpenProduct();
  return (
    <Row gap="none">
      <PressableScale
        aria-label={strings.product.archivedTitle(product.nameAr)}
        onPress={() => openProduct(product)}
        style={styles.link}
      >
        <StoneImage imageKey={product.imageKeys[0]} size={44} style={styles.image} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {product.nameAr}
          </AppText>
          <Caption color="warning">{strings.shortlist.archivedHint}</Caption>
        </Column>
      </PressableScale>
      <RoundButton
        variant="plain"
        icon="close"
        color="muted"
        label={strings.shortlist.removeArchived(product.nameAr)}
        onPress={() => onRemove(product.id)}
      />
    </Row>
  );
}

export function ShortlistNotices({ shortlist }) {
  const { products, archivedProducts, unknownCount, omittedCount, removeProduct } = shortlist;
  const styles = useThemedStyles(createStyles);
  const isSynced = useCatalog((catalog) => catalog.isSynced);
  const isOnline = useIsOnline();
  const hiddenRowCount = archivedProducts.length - MAX_ARCHIVED_ROW_COUNT;
  const messages = [
    hiddenRowCount > 0 && strings.shortlist.moreArchived(hiddenRowCount),
    unknownCount > 0 && isOnline && isSynced && strings.shortlist.unknown(unknownCount),
    unknownCount > 0 && !isOnline && strings.shortlist.unknownOffline(unknownCount),
    omittedCount > 0 &&
      strings.shortlist.omitted(
        formatProductCount(products.length),
        products.length + omittedCount,
      ),
  ].filter(Boolean);
  return (
    <>
      {archivedProducts.length > 0 && (
        <Card isDivided style={styles.section}>
          {archivedProducts.slice(0, MAX_ARCHIVED_ROW_COUNT).map((product) => (
            <ArchivedProductRow key={product.id} product={product} onRemove={removeProduct} />
          ))}
        </Card>
      )}
      {messages.length > 0 && (
        <Notice tone="info" message={messages.join('\n')} style={styles.section} />
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    section: { marginBottom: spacing.gutter },
    link: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      padding: spacing.sm,
      outlineOffset: -2,
    },
    image: { opacity: 0.5 },
  });
