/** The wordmark and the shortcuts at the top of Home. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useNotifications } from '../../context/NotificationsContext';
import { useQuoteCart } from '../../context/QuoteCartContext';
import { strings } from '../../i18n';
import { AppText, Column, RoundButton, Row } from '../ui';

export function HomeHeader() {
  const router = useRouter();
  const { user, isStaff } = useAccount();
  const { unreadCount } = useNotifications();
  const lineCount = useQuoteCart((cart) => cart.items.length);
  return (
    <Row>
      <Column isFlexible>
        <AppText role="heading" variant="display" color="primary">
          {strings.common.appName}
        </AppText>
      </Column>
      {isStaff && (
        <RoundButton
          icon="briefcase-outline"
          label={strings.common.dashboard}
          onPress={() => router.navigate('/admin')}
        />
      )}
      {user && (
        <RoundButton
          icon="notifications-outline"
          label={strings.notifications.title}
          badgeCount={unreadCount}
          onPress={() => router.navigate('/notifications')}
        />
      )}
      <RoundButton
        icon="cart-outline"
        label={strings.cart.title}
        badgeCount={lineCount}
        onPress={() => router.navigate('/cart')}
      />
    </Row>
  );
}
