/** The columns of an offer line: one table row in a wide pane, two rows on a phone, and a stack with large text. */
import { parseDecimal } from '@marmar/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatAmount } from '../../../i18n/numbers';
import { changeLine } from '../../../utils/offer/draftLines';
import { previewLineAmount } from '../../../utils/offer/previewDraft';
import { FormTextField } from '../../form';
import { AppText, Caption, Column, RoundButton, Row, Tag } from '../../ui';

const WIDE_FIELDS_WIDTH = 340;

function getPriceFlag(unitPrice) {
  if (!unitPrice) return strings.listPrices.unpriced;
  return parseDecimal(unitPrice) === 0 ? strings.offerLines.zeroPrice : null;
}

function LineAmount({ control, index, isCounted }) {
  const flag = useWatch({ control, name: `lines.${index}.unitPrice`, compute: getPriceFlag });
  const amount = useWatch({ control, name: `lines.${index}`, compute: previewLineAmount });
  if (flag)
    return (
      <Row justify="flex-end">
        <Tag tone="warning" label={flag} />
      </Row>
    );
  return (
    <AppText
      variant={isCounted ? 'strong' : 'body'}
      align="end"
      color={amount !== null && isCounted ? 'text' : 'muted'}
    >
      {amount === null ? '—' : formatAmount(amount)}
    </AppText>
  );
}

export function LinePriceFields({ control, editor, index, line, lineName, onSubmitPrice }) {
  const { id, kind, unit, baseLineId, isOptional } = line;
  // A stone's quantity also moves its alternatives and services.
  const quantityProps = kind === 'item' && {
    onChangeText: (quantity) => editor.editLines((lines) => changeLine(lines, id, { quantity })),
  };
  const isStacked = useIsSingleColumn();
  const styles = useThemedStyles(createStyles);
  const getFieldProps = (fieldName, label) => ({
    control,
    name: `lines.${index}.${fieldName}`,
    label: strings.offerEditor.lineField(label, lineName),
    kind: 'decimal',
    isLabelHidden: !isStacked,
    style: isStacked ? styles.fullWidth : styles[fieldName],
  });
  return (
    <Row align="flex-start" isWrapping>
      <FormTextField
        {...getFieldProps('quantity', strings.cart.quantity)}
        {...quantityProps}
        suffix={unit === 'linear_m' ? strings.offerEditor.linearMetre : strings.units[unit]}
      />
      <FormTextField
        {...getFieldProps('unitPrice', strings.offerDocument.unitPrice)}
        placeholder={strings.offerEditor.pricePlaceholder}
        enterKeyHint="next"
        inputAccessoryViewButtonLabel={strings.offerEditor.nextPrice}
        submitBehavior="submit"
        onSubmitEditing={() => onSubmitPrice(index)}
      />
      <View style={styles.amount}>
        <LineAmount control={control} index={index} isCounted={!baseLineId && !isOptional} />
      </View>
    </Row>
  );
}

export function LineLayout({ description, fields, button, isOutsideTotal = false }) {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" style={[styles.line, isOutsideTotal && styles.outsideTotal]}>
      <Row align="flex-start">
        <Column isFlexible>{description}</Column>
        {isWidePane && <View style={{ width: WIDE_FIELDS_WIDTH * fontScale }}>{fields}</View>}
        {button}
      </Row>
      {!isWidePane && fields}
    </Column>
  );
}

export function LineOptionsButton({ lineName, onPress }) {
  return (
    <RoundButton
      variant="plain"
      icon="ellipsis-vertical"
      color="muted"
      label={strings.offerEditor.lineField(strings.offerEditor.lineOptions, lineName)}
      onPress={onPress}
    />
  );
}

export function LineHeader() {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const fieldTitles = (
    <Row>
      <Caption style={styles.quantity}>{strings.cart.quantity}</Caption>
      <Caption style={styles.unitPrice}>{strings.offerDocument.unitPrice}</Caption>
      <Caption align="end" style={styles.amountTitle}>
        {strings.offerEditor.amountColumn}
      </Caption>
    </Row>
  );
  if (!isWidePane) return <View style={styles.line}>{fieldTitles}</View>;
  return (
    <LineLayout
      description={<Caption>{strings.offerDocument.description}</Caption>}
      fields={fieldTitles}
      button={<View style={styles.buttonSpacer} />}
    />
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    line: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    outsideTotal: { backgroundColor: colors.background },
    fullWidth: { width: '100%' },
    quantity: { width: '40%' },
    unitPrice: { width: '28%' },
    // Never shrinks: an amount wider than its column moves below the fields, unbroken.
    amount: { flexGrow: 1, alignSelf: 'center' },
    amountTitle: { flex: 1 },
    buttonSpacer: { width: sizes.touchTarget },
  });
