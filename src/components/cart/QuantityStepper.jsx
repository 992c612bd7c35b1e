/** Changes a cart line's quantity by one unit at a time. */
import { MAX_QUANTITY, roundToHundredths } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { formatLineTitle } from '../../i18n/lineText';
import { AppText, RoundButton, Row } from '../ui';

export function QuantityStepper({ line, onChange }) {
  const styles = useThemedStyles(createStyles);
  const increasedQuantity = roundToHundredths(line.quantity + 1);
  const decreasedQuantity = roundToHundredths(line.quantity - 1);
  return (
    <Row gap="xs" style={styles.stepper}>
      <RoundButton
        variant="plain"
        icon="add"
        label={strings.cart.increase(formatLineTitle(line))}
        isDisabled={increasedQuantity > MAX_QUANTITY}
        onPress={() => onChange(increasedQuantity)}
      />
      <AppText variant="strong" aria-live="polite">
        {formatQuantity(line)}
      </AppText>
      <RoundButton
        variant="plain"
        icon="remove"
        label={strings.cart.decrease(formatLineTitle(line))}
        isDisabled={decreasedQuantity <= 0}
        onPress={() => onChange(decreasedQuantity)}
      />
    </Row>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({ stepper: { borderRadius: radii.md, backgroundColor: colors.tint } });
