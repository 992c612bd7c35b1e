/** One row of a bill beside the stone that it matched, with the actions that fix or skip it. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveProducts, useProduct } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatQuantity, joinDetails } from '../../i18n/format';
import { formatLineDetails, formatLineSize, formatLineTitle } from '../../i18n/lineText';
import { resolveBillRow, ROW_CONFIRMATION } from '../../utils/quantityTable';
import { StoneImage } from '../catalog/StoneImage';
import { Checkbox } from '../form';
import { AppButton, AppText, Card, Column, ErrorNotice, PressableScale, Row, Tag } from '../ui';
import { BillSourceText } from './BillSourceText';

const STATUS_TONES = {
  included: 'success',
  inCart: 'warning',
  invalid: 'error',
  postponed: 'warning',
  skipped: 'muted',
  ignored: 'muted',
};

/** The values that were read from a row that is not ready. */
function formatPartialLine(line) {
  const { quantity, lengthCm, widthCm, thicknessMm } = line;
  const hasText = [lengthCm, widthCm, thicknessMm].some((value) => typeof value === 'string');
  return joinDetails([
    typeof quantity === 'number' && formatQuantity(line),
    !hasText && formatLineSize(line),
  ]);
}

function StoneCandidates({ candidateIds, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const candidates = useActiveProducts(candidateIds);
  return (
    <Row isWrapping>
      {candidates.map(({ id, nameAr, imageKeys }) => (
        <PressableScale
          key={id}
          aria-label={nameAr}
          onPress={() => onSelect(id)}
          style={styles.candidate}
        >
          <Row>
            <StoneImage imageKey={imageKeys[0]} size={40} />
            <AppText variant="label" color="primary" style={styles.candidateName}>
              {nameAr}
            </AppText>
          </Row>
        </PressableScale>
      ))}
    </Row>
  );
}

export const BillRowCard = memo(function BillRowCard({
  row,
  status,
  errorCode,
  isConfirmable,
  isInCart,
  isSelectable,
  onUpdate,
  onSetIncluded,
  onOpenSheet,
  onRestore,
}) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(row.productId);
  const rowLabel = joinDetails([row.sheetName, strings.common.rowNumber(row.rowNumber)]);
  const isValid = status === 'included' || status === 'postponed';
  const tagStatus = isInCart ? 'inCart' : status;
  const title = product ? formatLineTitle({ ...row.line, productName: product.nameAr }) : rowLabel;
  const details = isValid
    ? formatLineDetails(resolveBillRow(row, product).item)
    : formatPartialLine(row.line ?? {});
  const renderAction = (label, onPress) => (
    <AppButton variant="text" isCompact label={label} onPress={onPress} />
  );

  return (
    <Card role="group" aria-label={rowLabel}>
      <Row gap="gutter" align="flex-start">
        {status !== 'ignored' && <StoneImage imageKey={product?.imageKeys[0]} size={56} />}
        <Column isFlexible>
          <Row justify="space-between" align="flex-start">
            <Column isFlexible>
              <AppText variant="strong">{title}</AppText>
            </Column>
            <Tag label={strings.billImport.statuses[tagStatus]} tone={STATUS_TONES[tagStatus]} />
          </Row>
          {details !== '' && <AppText variant="label">{details}</AppText>}
          <BillSourceText
            row={row}
            label={product && rowLabel}
            numberOfLines={isValid ? 2 : undefined}
          />
        </Column>
      </Row>
      <ErrorNotice error={errorCode} isAlert={false} />
      {isConfirmable && (
        <AppButton
          variant="secondary"
          isCompact
          label={strings.billImport.acceptRow}
          onPress={() => onUpdate(row.id, ROW_CONFIRMATION)}
        />
      )}
      {status === 'invalid' && !product && row.candidateIds.length > 0 && (
        <StoneCandidates
          candidateIds={row.candidateIds}
          onSelect={(productId) => onUpdate(row.id, { productId })}
        />
      )}
      <Row gap="none" justify="flex-end" isWrapping style={styles.actions}>
        {isValid && isSelectable && (
          <Checkbox
            isCompact
            label={strings.billImport.includeRow}
            isChecked={status === 'included'}
            onChange={(isIncluded) => onSetIncluded(row.id, isIncluded)}
            style={{ flexGrow: 1 }}
          />
        )}
        {status === 'ignored' &&
          renderAction(strings.billImport.restoreIgnored, () => onRestore(row))}
        {status === 'skipped' &&
          renderAction(strings.common.restore, () => onUpdate(row.id, { decision: 'include' }))}
        {(isValid || status === 'invalid') && (
          <>
            {renderAction(
              product ? strings.billImport.changeStone : strings.billImport.chooseStone,
              () => onOpenSheet({ row }),
            )}
            {product?.active &&
              renderAction(strings.common.edit, () => onOpenSheet({ row, product }))}
            {renderAction(strings.billImport.skip, () => onUpdate(row.id, { decision: 'skip' }))}
          </>
        )}
      </Row>
    </Card>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    candidate: {
      maxWidth: '100%',
      padding: spacing.xs,
      paddingEnd: spacing.gutter,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.primary,
    },
    candidateName: { flexShrink: 1 },
    // The strip extends through the card's padding to its edges.
    actions: {
      marginTop: spacing.xs,
      marginHorizontal: -spacing.md,
      marginBottom: -spacing.md,
      paddingStart: spacing.md,
      paddingEnd: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
