/** The columns of an offer line: one table row in a wide pane, two rows on a phone, and a stack with large text. */
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatAmount } from '../../../i18n/numbers';
import { previewLineAmount } from '../../../utils/offer/previewDraft';
import { FormTextField } from '../../form';
import { AppText, Caption, Column, Row } from '../../ui';

const MAX_FULL_SIZE_AMOUNT_LENGTH = 10;
const WIDE_FIELDS_WIDTH = 390;

function LineAmount({ control, index, isNarrow }) {
  const amount = useWatch({ control, name: `lines.${index}`, compute: previewLineAmount });
  const amountText = amount === null ? '—' : formatAmount(amount);
  const isCompact = isNarrow && amountText.length > MAX_FULL_SIZE_AMOUNT_LENGTH;
  return (
    <AppText
      variant={isCompact ? 'micro' : 'strong'}
      align="end"
      color={amount === null ? 'muted' : 'text'}
    >
      {amountText}
    </AppText>
  );
}

export function LineFields({ control, index, lineName, unit, onSubmitPrice }) {
  const isStacked = useIsSingleColumn();
  const isWidePane = useIsWideRequestPane();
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
    <Row align="flex-start" isWrapping={isStacked}>
      <FormTextField
        {...getFieldProps('quantity', strings.cart.quantity)}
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
      <View style={[isStacked ? styles.fullWidth : styles.amount, styles.amountValue]}>
        <LineAmount control={control} index={index} isNarrow={!isStacked && !isWidePane} />
      </View>
    </Row>
  );
}

export function LineLayout({ description, fields, button }) {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" style={styles.line}>
      <Row align="flex-start">
        <Column isFlexible>{description}</Column>
        {isWidePane && <View style={{ width: WIDE_FIELDS_WIDTH * fontScale }}>{fields}</View>}
        {button}
      </Row>
      {!isWidePane && fields}
    </Column>
  );
}

export function LineHeader() {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const fieldTitles = (
    <Row>
      <Caption style={styles.quantity}>{strings.cart.quantity}</Caption>
      <Caption style={styles.unitPrice}>{strings.offerDocument.unitPrice}</Caption>
      <Caption align="end" style={styles.amount}>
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

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    line: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    fullWidth: { width: '100%' },
    quantity: { flex: 11 },
    unitPrice: { flex: 8.5 },
    amount: { flex: 8 },
    amountValue: { minHeight: sizes.control, justifyContent: 'center' },
    buttonSpacer: { width: sizes.touchTarget },
  });
