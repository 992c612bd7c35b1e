/** The thumbnails, line count and area of the request being sent. */
import { getLineKey, sumLineMeasures } from '@marmar/domain';

import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { formatCount, formatMeasure, joinDetails } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Card, Column, Row } from '../ui';

const MAX_THUMBNAIL_COUNT = 4;

export function ItemsSummary({ items }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const { areaM2 } = sumLineMeasures(items, productsById);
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
            {joinDetails([
              formatCount(items.length, strings.counts.line),
              areaM2.omittedLineCount === 0 && formatMeasure(areaM2.total, strings.units.m2),
            ])}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
