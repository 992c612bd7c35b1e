/** A line's quantity, typed in place or stepped by one. */
import { MAX_QUANTITY, roundToHundredths } from '@marmar/domain';
import { useId, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSettledErrorCode } from '../../hooks/cart/useSettledErrorCode';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../i18n';
import { formatLineTitle } from '../../i18n/lineText';
import { getInvalidQuantityText, parseQuantity } from '../../utils/quoteCart/lineEdits';
import { Column, RoundButton, Row } from '../ui';
import { FieldError } from '../ui/FieldFrame';
import { QuantityInput } from './QuantityInput';

const MIN_STEPPER_WINDOW_WIDTH = 360;

/** `children` end the row, so that the error under it has the full width. */
export function QuantityField({ line, onChangeText, children }) {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const hasStepButtons = width / fontScale >= MIN_STEPPER_WINDOW_WIDTH;
  const errorId = useId();
  // While it has the line's value, "12.50" or "١٢" is shown as it was typed.
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = parseQuantity(typedText, line.unit).quantity === line.quantity;
  const text = isTypedTextCurrent
    ? typedText
    : (getInvalidQuantityText(line) ?? String(line.quantity));
  const errorCode = useSettledErrorCode(parseQuantity(text, line.unit).errorCode);
  const title = formatLineTitle(line);

  function renderStepButton(step, icon, label) {
    if (!hasStepButtons) return null;
    const quantity = roundToHundredths(line.quantity + step);
    return (
      <RoundButton
        variant="plain"
        icon={icon}
        color="primary"
        label={label}
        isDisabled={quantity <= 0 || quantity > MAX_QUANTITY}
        onPress={() => onChangeText(String(quantity))}
      />
    );
  }

  return (
    <Column gap="xs">
      <Row gap="none" justify="space-between" isWrapping>
        <Row gap="none" style={hasStepButtons && styles.stepper}>
          {renderStepButton(1, 'add', strings.cart.increase(title))}
          <QuantityInput
            aria-label={strings.cart.lineQuantity(title)}
            unit={line.unit}
            value={text}
            isInvalid={Boolean(errorCode)}
            aria-describedby={errorCode && errorId}
            onChangeText={(nextText) => {
              setTypedText(nextText);
              onChangeText(nextText);
            }}
            onBlur={() => setTypedText('')}
          />
          {renderStepButton(-1, 'remove', strings.cart.decrease(title))}
        </Row>
        {children}
      </Row>
      <FieldError id={errorId} text={errorCode && getErrorText(errorCode)} />
    </Column>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    stepper: { borderRadius: radii.md, backgroundColor: colors.tint },
  });
