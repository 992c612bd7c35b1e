/** Thumbnails and the line count of the request being sent. */
import { getLineKey } from '@marmar/domain';

import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Card, Column, Row } from '../ui';

const MAX_THUMBNAIL_COUNT = 4;

export function ItemsSummary({ items }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  return (
    <Card>
      <Row>
        {items.slice(0, MAX_THUMBNAIL_COUNT).map((item) => (
          <StoneImage
            key={getLineKey(item)}
            imageKey={productsById.get(item.productId)?.imageKeys[0]}
            size={36}
          />
        ))}
        <Column isFlexible>
          <AppText variant="caption" color="muted" align="end">
            {formatCount(items.length, strings.counts.line)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
