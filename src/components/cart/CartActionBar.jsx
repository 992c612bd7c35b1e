import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useListErrorCode } from '../../hooks/cart/useLineErrors';
import { useSettledErrorCode } from '../../hooks/cart/useSettledErrorCode';
import { strings } from '../../i18n';
import { ActionBar, AppButton, ErrorNotice, Row } from '../ui';
import { AddLineButton } from './AddLineButton';

export function CartActionBar({ lines }) {
  const router = useRouter();
  const listErrorCode = useListErrorCode(lines);
  return (
    <ActionBar>
      <ErrorNotice error={useSettledErrorCode(listErrorCode)} />
      <Row align="stretch">
        <AddLineButton label={strings.cart.addLine} isCompact style={styles.addButton} />
        <AppButton
          label={strings.cart.goToCheckout}
          isDisabled={Boolean(listErrorCode)}
          onPress={() => router.navigate('/checkout')}
          style={styles.checkoutButton}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ addButton: { maxWidth: '45%' }, checkoutButton: { flex: 1 } });
