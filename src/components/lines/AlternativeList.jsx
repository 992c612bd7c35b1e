/** The stones in which a line is also to be priced. With `onRemove`, each has a remove button. */
import { useProduct } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Column, RoundButton, Row } from '../ui';

function AlternativeRow({ productId, productName, onRemove }) {
  const product = useProduct(productId);
  const name = productName ?? product?.nameAr ?? productId;
  return (
    <Row>
      <StoneImage
        imageKey={product?.imageKeys[0]}
        size={onRemove ? 36 : 22}
        hasFallbackIcon={false}
      />
      <Column isFlexible>
        <AppText variant={onRemove ? 'label' : 'caption'} isVerbatim>
          {strings.lines.alternativeDetail([name])}
        </AppText>
      </Column>
      {onRemove && (
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.lines.removeAlternative(name)}
          onPress={() => onRemove(productId)}
        />
      )}
    </Row>
  );
}

export function AlternativeList({ productIds = [], productNames, onRemove }) {
  if (productIds.length === 0) return null;
  return (
    <Column gap="xs">
      {productIds.map((productId, index) => (
        <AlternativeRow
          key={productId}
          productId={productId}
          productName={productNames?.[index]}
          onRemove={onRemove}
        />
      ))}
    </Column>
  );
}
