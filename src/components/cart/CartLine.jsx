/** One editable line of a list. It renders again only when its own line or product changes. */
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProduct } from '../../context/CatalogContext';
import { useLineList } from '../../context/LineListContext';
import { useLineErrorCode } from '../../hooks/cart/useLineErrors';
import { useLineRemoval } from '../../hooks/cart/useLineRemoval';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { formatLineTitle } from '../../i18n/lineText';
import { getInvalidQuantityText, setTypedQuantity } from '../../utils/quoteCart/lineEdits';
import { EditLineSheet } from '../lines/EditLineSheet';
import { LineSummary } from '../lines/LineSummary';
import { AppText, Column, ErrorNotice, RoundButton, Row } from '../ui';
import { LineActionsSheet } from './LineActionsSheet';
import { QuantityField } from './QuantityField';

export const CartLine = memo(function CartLine({ line: storedLine }) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(storedLine.productId);
  const line = { ...storedLine, productName: product?.nameAr ?? storedLine.productName };
  const invalidText = getInvalidQuantityText(line);
  // QuantityField shows the error of `invalidText`, so this is that of the other fields.
  const errorCode = useLineErrorCode(
    invalidText === undefined ? storedLine : { ...storedLine, quantity: 1 },
  );
  const { updateLines } = useLineList();
  const openProduct = useOpenProduct();
  const removeWithUndo = useLineRemoval();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const title = formatLineTitle(line);

  const buttons = product?.active && (
    <Row gap="none">
      <RoundButton
        variant="plain"
        icon="create-outline"
        color="primary"
        label={strings.common.editNamed(title)}
        onPress={() => setSheetName('edit')}
      />
      {!errorCode && (
        <RoundButton
          variant="plain"
          icon="ellipsis-vertical"
          color="muted"
          label={strings.cart.lineActions(title)}
          onPress={() => setSheetName('actions')}
        />
      )}
    </Row>
  );

  return (
    <Column gap="sm" role="listitem" aria-label={title} style={styles.line}>
      <Row gap="none" align="flex-start">
        <LineSummary
          line={line}
          hasQuantity={false}
          hasWorktopText={false}
          onPressImage={() => openProduct({ id: line.productId })}
        />
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.common.deleteNamed(title)}
          onPress={() => removeWithUndo(line.id, title)}
        />
      </Row>
      <ErrorNotice error={errorCode} style={styles.notice} />
      {errorCode || line.worktop ? (
        <Row justify="space-between">
          <AppText variant="strong">{formatQuantity(line)}</AppText>
          {buttons}
        </Row>
      ) : (
        <QuantityField
          line={line}
          onChangeText={(text) => updateLines((lines) => setTypedQuantity(lines, line.id, text))}
        >
          {buttons}
        </QuantityField>
      )}
      {sheetName === 'edit' && product && (
        <EditLineSheet
          line={{ ...line, quantity: invalidText ?? line.quantity }}
          product={product}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'actions' && product && (
        <LineActionsSheet line={line} product={product} onClose={closeSheet} />
      )}
    </Column>
  );
});

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    line: {
      paddingTop: spacing.gutter,
      paddingBottom: spacing.sm,
      paddingStart: spacing.gutter,
      paddingEnd: spacing.xs,
    },
    notice: { marginEnd: spacing.sm },
  });
