/** The offer line of one stone. One that staff added has no `requestedLine`. */
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import { useProduct } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatLineTitle } from '../../../i18n/lineText';
import { describeChange } from '../../../utils/offer/describeOffer';
import { parseLineQuantity } from '../../../utils/offer/previewDraft';
import { StockTag } from '../../catalog/StockTag';
import { LineMeasures } from '../../lines/LineMeasures';
import { LineSummary } from '../../lines/LineSummary';
import { ChoiceTag } from '../../requests/ChoiceTag';
import { AppText, Chip, Row, Tag } from '../../ui';
import { LineLayout, LineOptionsButton, LinePriceFields } from './LineLayout';

/** The measures of the typed quantity, and what the customer requested if the line differs. */
function QuantityDetails({ control, index, line, requestedLine }) {
  const quantityText = useWatch({ control, name: `lines.${index}.quantity` });
  const typedLine = parseLineQuantity({ ...line, quantity: quantityText });
  const { requestedText } = describeChange(typedLine, requestedLine);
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

function AvailabilityTag({ product }) {
  if (product?.active === false) return <Tag tone="error" label={strings.offerEditor.archived} />;
  return product?.inStock === false ? <StockTag product={product} /> : null;
}

// Compared by value, because a change to the list copies every line.
export const StoneLine = memo(function StoneLine({
  control,
  editor,
  index,
  line,
  requestedLine,
  onOpenOptions,
  onSubmitPrice,
}) {
  const product = useProduct(line.productId);
  const isAvailable = line.kind === 'item';
  const name = formatLineTitle(line);
  return (
    <LineLayout
      isOutsideTotal={Boolean(line.baseLineId || line.isOptional)}
      description={
        <LineSummary
          line={{ note: requestedLine?.note, ...line, quantity: requestedLine?.quantity }}
          hasQuantity={!isAvailable}
          titleEnd={
            isAvailable && (
              <Row gap="xs">
                <AvailabilityTag product={product} />
                <ChoiceTag line={line} />
              </Row>
            )
          }
        >
          {isAvailable && <QuantityDetails {...{ control, index, line, requestedLine }} />}
          {isAvailable && !line.thicknessMm && line.purpose !== 'sample' && product?.active && (
            <Row>
              <Chip
                label={strings.offerEditor.chooseThickness}
                aria-label={strings.offerEditor.lineField(
                  strings.offerEditor.chooseThickness,
                  name,
                )}
                endIcon="chevron-down"
                onPress={() => onOpenOptions(line.id)}
              />
            </Row>
          )}
        </LineSummary>
      }
      fields={
        isAvailable && (
          <LinePriceFields {...{ control, editor, index, line, onSubmitPrice }} lineName={name} />
        )
      }
      button={<LineOptionsButton lineName={name} onPress={() => onOpenOptions(line.id)} />}
    />
  );
}, isEqual);
