/** An admin's steps after the catalog. */
import { useRouter } from 'expo-router';

import { useServices } from '../../../context/ServicesContext';
import { useStaffProfiles } from '../../../hooks/dashboard/useStaffProfiles';
import { strings } from '../../../i18n';
import { useFetch } from '../../../state/useFetch';
import { useSubscription } from '../../../state/useSubscription';
import { Card, SectionHeader } from '../../ui';
import { SetupStep } from './SetupStep';

export function LaunchSteps() {
  const router = useRouter();
  const { inboxEntryApi, priceApi } = useServices();
  const pricingSettings = useSubscription(priceApi.watchPricingSettings).data;
  const members = useStaffProfiles().data;
  const entries = useFetch(true, () => inboxEntryApi.fetchEntries({ includesSpam: true }, 1)).data;
  return (
    <>
      <SectionHeader title={strings.launchSteps.title} />
      <Card isDivided>
        <SetupStep
          icon="construct-outline"
          label={strings.launchSteps.services}
          hint={strings.launchSteps.servicesHint}
          href="/admin/services"
          isDone={Object.keys(pricingSettings?.servicePrices ?? {}).length > 0}
        />
        <SetupStep
          icon="people-outline"
          label={strings.launchSteps.team}
          hint={strings.launchSteps.teamHint}
          href="/admin/team"
          isDone={members?.length > 1}
        />
        <SetupStep
          icon="paper-plane-outline"
          label={strings.launchSteps.request}
          hint={strings.launchSteps.requestHint}
          onPress={() => router.dismissTo('/')}
          isDone={entries?.length > 0}
        />
      </Card>
    </>
  );
}
