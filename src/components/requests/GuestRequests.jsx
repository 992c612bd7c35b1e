/** The requests sent from this device as a guest, under the next step towards tracking them. */
import { MAX_CLAIM_COUNT } from '@marmar/domain';
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useRequestClaim } from '../../hooks/requests/useRequestClaim';
import { strings } from '../../i18n';
import { FieldRow } from '../form';
import {
  AppButton,
  Caption,
  Card,
  Column,
  ErrorNotice,
  Heading,
  OfflineNotice,
  OnlineButton,
  SectionHeader,
} from '../ui';
import { GuestRequestCard } from './GuestRequestCard';

const PROFILE_ERROR_CODES = ['claim-phone-mismatch', 'profile-incomplete'];

function SignInCard({ canClaim }) {
  const router = useRouter();
  return (
    <Card>
      <Heading variant="strong">{strings.checkout.trackingNeedsAccount}</Heading>
      <Caption>{canClaim ? strings.guestRequests.signInHint : strings.requests.guestHint}</Caption>
      <FieldRow>
        <AppButton
          isCompact
          label={strings.common.register}
          onPress={() => router.navigate('/account/register?returnTo=/requests')}
        />
        <AppButton
          variant="secondary"
          isCompact
          label={strings.common.signIn}
          onPress={() => router.navigate('/account/sign-in?returnTo=/requests')}
        />
      </FieldRow>
    </Card>
  );
}

function ClaimCard({ guestRequests }) {
  const router = useRouter();
  const { run, isPending, error } = useRequestClaim();
  return (
    <Card isSelected>
      <Heading variant="strong">{strings.guestRequests.claimTitle}</Heading>
      <Caption>{strings.guestRequests.claimHint}</Caption>
      <OfflineNotice />
      <ErrorNotice error={error} />
      {PROFILE_ERROR_CODES.includes(error?.code) && (
        <AppButton
          variant="secondary"
          label={strings.checkout.editProfile}
          onPress={() => router.navigate('/account/edit')}
        />
      )}
      <OnlineButton
        label={strings.guestRequests.claim}
        isLoading={isPending}
        onPress={() => run(guestRequests)}
      />
    </Card>
  );
}

export function GuestRequests({ guestRequests }) {
  const { user } = useAccount();
  const claimableRequests = guestRequests.filter(({ claimToken }) => claimToken);
  const canClaim = claimableRequests.length > 0;
  return (
    <Column gap="gutter">
      {user ? (
        canClaim && <ClaimCard guestRequests={claimableRequests} />
      ) : (
        <SignInCard canClaim={canClaim} />
      )}
      <SectionHeader title={strings.guestRequests.title} />
      {guestRequests.map((guestRequest, index) => (
        <GuestRequestCard
          key={guestRequest.id}
          guestRequest={guestRequest}
          isInitiallyOpen={!user && index === 0}
        />
      ))}
      {guestRequests.length === MAX_CLAIM_COUNT && (
        <Caption align="center">{strings.guestRequests.limitHint}</Caption>
      )}
    </Column>
  );
}
