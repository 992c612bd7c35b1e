/** The count and the sales of a customer's other requests, which opens their list. */
import { getDisplayStatus } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useCustomerHistory } from '../../../hooks/dashboard/useCustomerHistory';
import { useNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { formatDateTime, joinDetails } from '../../../i18n/format';
import { formatHistorySummary, formatSaleOutcome } from '../../../i18n/inboxText';
import { StatusTag } from '../../requests/StatusTag';
import { Sheet } from '../../sheet';
import { AppText, Caption, Card, Column, Notice, Row } from '../../ui';

function HistoryRow({ request, onOpen }) {
  const { id, number, createdAt, projectName, items, saleOutcome } = request;
  const stoneNames = new Set(items.map((line) => line.productName));
  return (
    <Card role="link" onPress={() => onOpen(id)}>
      <Column gap="xs">
        <Row isWrapping>
          <AppText variant="strong">{number}</AppText>
          <Column isFlexible>
            <Caption numberOfLines={1}>{formatDateTime(createdAt, useNow())}</Caption>
          </Column>
          <StatusTag status={getDisplayStatus(request)} isStaffView />
        </Row>
        <Caption numberOfLines={1} isVerbatim>
          {joinDetails([projectName, ...stoneNames])}
        </Caption>
        {saleOutcome && (
          <AppText variant="label" color={saleOutcome.result === 'won' ? 'success' : 'muted'}>
            {formatSaleOutcome(saleOutcome)}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

/** `history` is the result of `customerApi.fetchHistory`, with one request at least. */
export function HistoryNotice({ history, label }) {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = formatHistorySummary(history);
  const hasSale = history.requests.some(({ saleOutcome }) => saleOutcome?.result === 'won');

  function openRequest(id) {
    setIsSheetOpen(false);
    router.push(`/admin/requests/${id}`);
  }

  return (
    <>
      <Notice
        tone={hasSale ? 'success' : 'primary'}
        icon={hasSale ? 'trophy-outline' : 'receipt-outline'}
        message={joinDetails([label, summary])}
        action={{ label: strings.customerHistory.open, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          title={strings.customerHistory.title}
          subtitle={summary}
          onClose={() => setIsSheetOpen(false)}
        >
          {history.requests.map((request) => (
            <HistoryRow key={request.id} request={request} onOpen={openRequest} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function CustomerHistory({ request: { id, phoneKey, userId } }) {
  const { data: history, error, retry } = useCustomerHistory({ phoneKey, userId, excludedId: id });
  if (error) {
    const action = { label: strings.common.retry, onPress: retry };
    return <Notice tone="warning" message={strings.customerHistory.loadFailed} action={action} />;
  }
  if (!history?.requests.length) return null;
  return <HistoryNotice history={history} label={strings.customerHistory.returning} />;
}
