import { SettingsScreen } from '../../components/admin/editing/SettingsScreen';
import { ServicePricesForm } from '../../components/admin/ServicePricesForm';
import { AsyncContent } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { useSubscription } from '../../state/useSubscription';

export function ServicePricesScreen() {
  const resource = useSubscription(useServices().priceApi.watchPricingSettings);
  if (resource.data) return <ServicePricesForm storedSettings={resource.data} />;
  return (
    <SettingsScreen title={strings.servicePrices.title}>
      <AsyncContent resource={resource} />
    </SettingsScreen>
  );
}
