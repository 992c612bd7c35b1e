/** The wordmark, the search field (`children`) and the shortcuts at the top of Home. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useUnreadCount } from '../../context/NotificationsContext';
import { useCartList } from '../../context/QuoteCartContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { strings } from '../../i18n';
import { AppText, Column, RoundButton, Row } from '../ui';

export function HomeHeader({ children }) {
  const router = useRouter();
  const { maxWidths } = useAppTheme();
  const isWide = useIsWideLayout();
  const { user, isStaff } = useAccount();
  const unreadCount = useUnreadCount();
  const lineCount = useCartList((list) => list.lines.length);
  const favoritesButton = (
    <RoundButton
      icon="heart-outline"
      label={strings.favorites.title}
      onPress={() => router.navigate('/favorites')}
    />
  );
  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="display" color="primary">
            {strings.common.appName}
          </AppText>
        </Column>
        {isWide && <Column style={{ width: maxWidths.sheet }}>{children}</Column>}
        <Row isFlexible={isWide} justify="flex-end">
          {isWide && favoritesButton}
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
      </Row>
      {!isWide && (
        <Row>
          <Column isFlexible>{children}</Column>
          {favoritesButton}
        </Row>
      )}
    </>
  );
}
