/** The quote cart: the lines of the current project. */
import { Fragment } from 'react';

import { CartAttachments } from '../../components/attachments/CartAttachments';
import { BillImportLink } from '../../components/billImport/BillImportLink';
import { CartActionBar } from '../../components/cart/CartActionBar';
import { CartLineGroups } from '../../components/cart/CartLineGroups';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { SubmissionStatus } from '../../components/cart/SubmissionStatus';
import { MeasureTotals } from '../../components/lines/MeasureTotals';
import { UnfinishedLineNotices } from '../../components/lines/UnfinishedLineNotices';
import { ProjectSwitcher } from '../../components/projects/ProjectSwitcher';
import { RefusedProjectNotice } from '../../components/projects/RefusedProjectNotice';
import { Caption, Screen, SkeletonList } from '../../components/ui';
import { useCartList, useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { isListEmpty } from '../../utils/quoteCart/lists';

export function QuoteCartScreen() {
  const listId = useCartList((list) => list.id);
  const lines = useCartList((list) => list.lines);
  const isEmpty = useCartList(isListEmpty);
  const isLoaded = useIsQuoteCartLoaded();
  const { submission } = useSubmission();
  const emptyContent = isLoaded ? (
    !submission && <EmptyCart isTab />
  ) : (
    <SkeletonList rowCount={4} rowHeight={124} />
  );

  return (
    <Screen
      isTab
      title={strings.cart.title}
      headerEnd={isLoaded && <ProjectSwitcher />}
      footer={!isEmpty && <CartActionBar lines={lines} />}
    >
      {isLoaded && <RefusedProjectNotice />}
      <SubmissionStatus isCartEmpty={isEmpty} />
      <UnfinishedLineNotices />
      {isEmpty ? (
        emptyContent
      ) : (
        <Fragment key={listId}>
          <CartLineGroups lines={lines} />
          <MeasureTotals lines={lines} />
          <Caption align="center">
            {lines.length > 0 && strings.cart.lineUsage(formatLineCount(lines.length))}
          </Caption>
          <CartAttachments collapsedLabel={strings.attachments.attach} />
          <BillImportLink />
        </Fragment>
      )}
    </Screen>
  );
}
