/** The thumbnails, line count and area of the request being sent. */
import { sumLineMeasures } from '@marmar/domain';

import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { formatMeasure, formatRequestContent, joinDetails } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { Caption, Card, Column, Row } from '../ui';

const MAX_THUMBNAIL_COUNT = 4;

export function LinesSummary({ lines, attachmentIds }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const { areaM2 } = sumLineMeasures(lines, productsById);
  const contentText = formatRequestContent({ items: lines, attachmentIds });
  if (!contentText) return null;
  return (
    <Card>
      <Row>
        {lines.slice(0, MAX_THUMBNAIL_COUNT).map((line) => (
          <StoneImage
            key={line.id}
            imageKey={productsById.get(line.productId)?.imageKeys[0]}
            size={36}
          />
        ))}
        <Column isFlexible>
          <Caption align="end">
            {joinDetails([
              contentText,
              areaM2.total > 0 &&
                areaM2.omittedLineCount === 0 &&
                formatMeasure(areaM2.total, strings.units.m2),
            ])}
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}
