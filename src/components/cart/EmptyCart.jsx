import { useRouter } from 'expo-router';

import { strings } from '../../i18n';
import { BillImportLink } from '../billImport/BillImportLink';
import { EmptyState } from '../ui';

export function EmptyCart() {
  const router = useRouter();
  return (
    <EmptyState
      icon="cart-outline"
      title={strings.cart.emptyTitle}
      hint={strings.cart.emptyHint}
      action={{ label: strings.common.browseCatalog, onPress: () => router.navigate('/catalog') }}
    >
      <BillImportLink />
    </EmptyState>
  );
}
