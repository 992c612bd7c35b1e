/** The quote cart. */
import { getLineKey } from '@marmar/domain';
import { useRouter } from 'expo-router';

import { BillImportLink } from '../../components/billImport/BillImportLink';
import { CartLine } from '../../components/cart/CartLine';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { SubmissionNotice } from '../../components/cart/SubmissionNotice';
import { MeasureTotals } from '../../components/lines/MeasureTotals';
import {
  ActionBar,
  AppButton,
  AppText,
  Column,
  Notice,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useIsQuoteCartLoaded, useQuoteCart } from '../../context/QuoteCartContext';
import { useHasBlockedLines } from '../../hooks/cart/useHasBlockedLines';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';

export function QuoteCartScreen() {
  const router = useRouter();
  const items = useQuoteCart();
  const isLoaded = useIsQuoteCartLoaded();
  const hasBlockedLines = useHasBlockedLines(items);
  // Under large text the totals scroll with the lines, because in the footer they would hide them.
  const isSingleColumn = useIsSingleColumn();

  if (items.length === 0) {
    return (
      <Screen isTab title={strings.cart.title}>
        <SubmissionNotice isCartEmpty />
        {isLoaded ? <EmptyCart isTab /> : <SkeletonList rowCount={3} rowHeight={148} />}
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      title={strings.cart.title}
      headerEnd={
        <AppText variant="caption" color="muted">
          {strings.cart.lineUsage(formatCount(items.length, strings.counts.line))}
        </AppText>
      }
      footer={
        <ActionBar>
          {hasBlockedLines ? (
            <Notice tone="error" message={strings.cart.blockedLines} />
          ) : (
            !isSingleColumn && <MeasureTotals lines={items} />
          )}
          <AppButton
            label={strings.cart.goToCheckout}
            isDisabled={hasBlockedLines}
            onPress={() => router.navigate('/checkout')}
          />
        </ActionBar>
      }
    >
      <SubmissionNotice isCartEmpty={false} />
      <Column gap="gutter" role="list">
        {items.map((item) => (
          <CartLine key={getLineKey(item)} item={item} />
        ))}
      </Column>
      {isSingleColumn && <MeasureTotals lines={items} />}
      <BillImportLink />
    </Screen>
  );
}
