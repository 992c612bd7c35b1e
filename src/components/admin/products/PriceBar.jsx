/** Leads to the price adjustment of `criteria`, or to an unfinished one. */
import { useRouter } from 'expo-router';

import { useServices } from '../../../context/ServicesContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { strings } from '../../../i18n';
import { useSubscription } from '../../../state/useSubscription';
import { AppButton, Caption, Notice, Row } from '../../ui';

export function PriceBar({ criteria }) {
  const router = useRouter();
  const { spacing } = useAppTheme();
  const { data: latestAdjustment } = useSubscription(useServices().priceApi.watchLatestAdjustment);
  const openAdjustment = () =>
    router.push({ pathname: '/admin/products/prices', params: criteria });

  if (latestAdjustment?.pendingIds.length > 0) {
    return (
      <Notice
        tone="warning"
        message={strings.priceAdjustment.unfinished}
        action={{ label: strings.priceAdjustment.resume, onPress: openAdjustment }}
        style={{ marginBottom: spacing.sm }}
      />
    );
  }
  return (
    <Row isWrapping justify="space-between" style={{ marginBottom: spacing.xs }}>
      <Caption>{strings.listPrices.basis}</Caption>
      <AppButton
        variant="text"
        isCompact
        icon="pricetags-outline"
        label={strings.priceAdjustment.title}
        onPress={openAdjustment}
      />
    </Row>
  );
}
