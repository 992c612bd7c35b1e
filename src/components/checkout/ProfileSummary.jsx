/** The contact details that a signed-in customer's request carries. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import { AppButton, AppText, Card, Column, ErrorNotice, Row, SkeletonList } from '../ui';

export function ProfileSummary() {
  const router = useRouter();
  const { profile, isProfileLoading } = useAccount();
  const openProfileForm = () => router.navigate('/account/edit');

  if (!profile?.phone) {
    if (isProfileLoading) return <SkeletonList rowCount={1} />;
    return (
      <ErrorNotice
        error="profile-incomplete"
        action={{ label: strings.checkout.completeProfile, onPress: openProfileForm }}
      />
    );
  }
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="strong" isVerbatim>
            {joinDetails([profile.name, profile.company])}
          </AppText>
          <AppText variant="caption" color="muted">
            {isolateLtr(profile.phone)}
          </AppText>
          <AppText variant="caption" color="muted" isVerbatim>
            {isolateLtr(profile.email)}
          </AppText>
        </Column>
        <AppButton
          variant="text"
          isCompact
          icon="create-outline"
          label={strings.common.edit}
          aria-label={strings.checkout.editProfile}
          onPress={openProfileForm}
        />
      </Row>
    </Card>
  );
}
