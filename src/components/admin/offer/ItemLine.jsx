/** The offer line of one requested item. */
import { parseDecimal } from '@marmar/domain';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import { useProduct } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatLineSize, formatQuantity, joinDetails } from '../../../i18n/format';
import { describeChange } from '../../../utils/offer/describeOffer';
import { StockTag } from '../../catalog/StockTag';
import { StoneImage } from '../../catalog/StoneImage';
import { LineMeasures } from '../../lines/LineMeasures';
import { AppText, Chip, Column, RoundButton, Row, Tag } from '../../ui';
import { LineFields, LineLayout } from './LineLayout';

/** The measures of the typed quantity, and what the customer requested if the line differs. */
function QuantityDetails({ control, index, line, item }) {
  const quantityText = useWatch({ control, name: `lines.${index}.quantity` });
  const typedLine = { ...line, quantity: Math.max(0, parseDecimal(quantityText) ?? 0) };
  const { requestedText } = describeChange(typedLine, item);
  return (
    <>
      <LineMeasures line={typedLine} />
      {Boolean(requestedText) && (
        <AppText variant="caption" color="warning">
          {requestedText}
        </AppText>
      )}
    </>
  );
}

export const ItemLine = memo(function ItemLine({
  control,
  index,
  line,
  item,
  onOpenOptions,
  onSubmitPrice,
}) {
  const product = useProduct(line.productId);
  const isAvailable = line.kind === 'item';
  const name = line.productName;
  return (
    <LineLayout
      description={
        <Row gap="gutter" align="flex-start">
          <StoneImage
            imageKey={product?.imageKeys[0]}
            size={48}
            style={!isAvailable && { opacity: 0.4 }}
          />
          <Column isFlexible>
            <Row isWrapping style={{ rowGap: 0 }}>
              <AppText
                variant="strong"
                color={isAvailable ? 'text' : 'muted'}
                isVerbatim
                style={{ flexShrink: 1 }}
              >
                {name}
              </AppText>
              {!isAvailable && <Tag tone="error" label={strings.offer.changes.unavailable} />}
              {isAvailable && product?.active === false && (
                <Tag tone="error" label={strings.offerEditor.archived} />
              )}
              {isAvailable && product?.inStock === false && <StockTag product={product} />}
            </Row>
            <AppText variant="caption" color="muted">
              {joinDetails([!isAvailable && formatQuantity(item), formatLineSize(line)])}
            </AppText>
            {Boolean(item.note) && (
              <AppText variant="caption" color="muted" isVerbatim>
                {item.note}
              </AppText>
            )}
            {isAvailable && <QuantityDetails {...{ control, index, line, item }} />}
            {isAvailable && !line.thicknessMm && product?.active && (
              <Row>
                <Chip
                  label={strings.offerEditor.chooseThickness}
                  aria-label={strings.offerEditor.lineField(
                    strings.offerEditor.chooseThickness,
                    name,
                  )}
                  endIcon="chevron-down"
                  onPress={() => onOpenOptions(index)}
                />
              </Row>
            )}
          </Column>
        </Row>
      }
      fields={
        isAvailable && (
          <LineFields {...{ control, index, onSubmitPrice }} lineName={name} unit={line.unit} />
        )
      }
      button={
        <RoundButton
          variant="plain"
          icon="ellipsis-vertical"
          color="muted"
          label={strings.offerEditor.lineField(strings.offerEditor.lineOptions, name)}
          onPress={() => onOpenOptions(index)}
        />
      }
    />
  );
});
