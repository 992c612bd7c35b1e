/** One line of the quote cart. It renders again only when its own item or product changes. */
import { getLineErrorCode, getLineKey } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { memo, useState } from 'react';

import { useIsCatalogKnown, useProduct } from '../../context/CatalogContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { useLineRemoval } from '../../hooks/cart/useLineRemoval';
import { strings } from '../../i18n';
import { formatLineSize } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { LineMeasures } from '../lines/LineMeasures';
import { LineSheet } from '../lines/LineSheet';
import {
  AppButton,
  AppText,
  Card,
  Column,
  ErrorNotice,
  PressableScale,
  RoundButton,
  Row,
} from '../ui';
import { QuantityStepper } from './QuantityStepper';

export const CartLine = memo(function CartLine({ item }) {
  const router = useRouter();
  const product = useProduct(item.productId);
  const isCatalogKnown = useIsCatalogKnown();
  const { getItems, replaceItem } = useQuoteCartActions();
  const { showToast } = useToast();
  const removeLine = useLineRemoval();
  const [isEditing, setIsEditing] = useState(false);
  const lineKey = getLineKey(item);
  const name = product?.nameAr ?? item.snapshotName;
  const sizeText = formatLineSize(item);

  function saveLine(editedItem) {
    const previousLineCount = getItems().length;
    replaceItem(lineKey, editedItem);
    setIsEditing(false);
    if (getItems().length < previousLineCount) showToast(strings.cart.merged, { tone: 'info' });
  }

  return (
    <Card role="listitem" aria-label={name}>
      <Row gap="gutter" align="flex-start">
        <PressableScale
          role="link"
          aria-label={name}
          onPress={() => router.navigate(`/product/${item.productId}`)}
        >
          <StoneImage imageKey={product?.imageKeys[0] ?? item.snapshotImageKey} size={72} />
        </PressableScale>
        <Column isFlexible>
          <AppText variant="strong">{name}</AppText>
          {Boolean(sizeText) && (
            <AppText variant="caption" color="muted">
              {sizeText}
            </AppText>
          )}
          <LineMeasures line={item} />
          {Boolean(item.note) && (
            <AppText variant="caption" color="muted" isVerbatim>
              {item.note}
            </AppText>
          )}
        </Column>
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.cart.removeLine(name)}
          onPress={() => removeLine(item, name)}
        />
      </Row>
      <ErrorNotice error={isCatalogKnown && getLineErrorCode(item, product)} />
      {(product?.active || !isCatalogKnown) && (
        <Row justify="space-between" isWrapping>
          <QuantityStepper
            item={item}
            onChange={(quantity) => replaceItem(lineKey, { ...item, quantity })}
          />
          {product && (
            <AppButton
              variant="text"
              isCompact
              icon="create-outline"
              label={strings.common.edit}
              aria-label={strings.cart.editLine(name)}
              onPress={() => setIsEditing(true)}
            />
          )}
        </Row>
      )}
      {isEditing && product && (
        <LineSheet
          product={product}
          initialLine={item}
          submitLabel={strings.cart.saveLine}
          onSubmit={saveLine}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
});
