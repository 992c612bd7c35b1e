/** The quote cart. */
import { useRouter } from 'expo-router';

import { BillImportLink } from '../../components/billImport/BillImportLink';
import { CartLine } from '../../components/cart/CartLine';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { SubmissionStatus } from '../../components/cart/SubmissionStatus';
import { MeasureTotals } from '../../components/lines/MeasureTotals';
import {
  ActionBar,
  AppButton,
  Caption,
  Column,
  ErrorNotice,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useCartList, useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useListErrorCode } from '../../hooks/cart/useLineErrors';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';

export function QuoteCartScreen() {
  const router = useRouter();
  const lines = useCartList((list) => list.lines);
  const isLoaded = useIsQuoteCartLoaded();
  const listErrorCode = useListErrorCode(lines);
  const { submission } = useSubmission();
  // Under large text the totals scroll with the lines, because in the footer they would hide them.
  const isSingleColumn = useIsSingleColumn();

  if (lines.length === 0) {
    return (
      <Screen isTab title={strings.cart.title}>
        <SubmissionStatus isCartEmpty />
        {isLoaded ? (
          !submission && <EmptyCart isTab />
        ) : (
          <SkeletonList rowCount={3} rowHeight={148} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      title={strings.cart.title}
      headerEnd={
        <Caption>{strings.cart.lineUsage(formatCount(lines.length, strings.counts.line))}</Caption>
      }
      footer={
        <ActionBar>
          {listErrorCode ? (
            <ErrorNotice error={listErrorCode} />
          ) : (
            !isSingleColumn && <MeasureTotals lines={lines} />
          )}
          <AppButton
            label={strings.cart.goToCheckout}
            isDisabled={Boolean(listErrorCode)}
            onPress={() => router.navigate('/checkout')}
          />
        </ActionBar>
      }
    >
      <SubmissionStatus isCartEmpty={false} />
      <Column gap="gutter" role="list">
        {lines.map((line) => (
          <CartLine key={line.id} line={line} />
        ))}
      </Column>
      {isSingleColumn && <MeasureTotals lines={lines} />}
      <BillImportLink />
    </Screen>
  );
}
