/** One row of a bill beside the stone that it matched, with the actions that fix or skip it. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveProducts, useProduct } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatLineDetails } from '../../i18n/lineText';
import { resolveBillRow } from '../../utils/quantityTable';
import { StoneImage } from '../catalog/StoneImage';
import { Checkbox } from '../form';
import {
  AppButton,
  AppText,
  Caption,
  Card,
  Column,
  ErrorNotice,
  PressableScale,
  Row,
  Tag,
} from '../ui';

const STATUS_TONES = {
  included: 'success',
  invalid: 'error',
  postponed: 'warning',
  skipped: 'muted',
  ignored: 'muted',
};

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
  isSelectable,
  onUpdate,
  onSetIncluded,
  onOpenSheet,
}) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(row.productId);
  const rowLabel = joinDetails([row.sheetName, strings.billImport.rowLabel(row.rowNumber)]);
  // U+200F between cells keeps a Latin cell from reordering the numbers after it.
  const cellsText = row.sourceText.replaceAll('\t', ' \u200F| ');
  const isValid = status === 'included' || status === 'postponed';
  const line = isValid ? resolveBillRow(row, product).item : null;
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
              <AppText variant="strong">{product?.nameAr ?? rowLabel}</AppText>
            </Column>
            <Tag label={strings.billImport.statuses[status]} tone={STATUS_TONES[status]} />
          </Row>
          {line && <AppText variant="label">{formatLineDetails(line)}</AppText>}
          <Caption numberOfLines={isValid ? 2 : undefined} isVerbatim>
            {product ? `${rowLabel}: ${cellsText}` : cellsText}
          </Caption>
        </Column>
      </Row>
      <ErrorNotice error={errorCode} isAlert={false} />
      {status === 'invalid' && !product && row.candidateIds.length > 0 && (
        <StoneCandidates
          candidateIds={row.candidateIds}
          onSelect={(productId) => onUpdate(row.id, { productId })}
        />
      )}
      {status !== 'ignored' && (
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
          {status === 'skipped' ? (
            renderAction(strings.billImport.restore, () =>
              onUpdate(row.id, { decision: 'include' }),
            )
          ) : (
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
      )}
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
