/** The contact details that a signed-in customer's request carries. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useCheckoutValues } from '../../hooks/checkout/useCheckoutValues';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import {
  AppButton,
  AppText,
  Caption,
  Card,
  Column,
  ErrorNotice,
  Notice,
  Row,
  SkeletonList,
} from '../ui';

export function ProfileSummary({ contactOverrides }) {
  const router = useRouter();
  const { profile, isProfileLoading } = useAccount();
  const { discardTypedContact } = useCheckoutValues();
  const contact = { ...profile, ...contactOverrides };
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
            {joinDetails([contact.name, contact.company])}
          </AppText>
          <Caption>{isolateLtr(contact.phone)}</Caption>
          <Caption isVerbatim>{isolateLtr(contact.email)}</Caption>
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
      {contactOverrides && (
        <Notice
          message={strings.checkout.contactOverridden}
          action={{
            label: strings.checkout.useProfile,
            onPress: () => discardTypedContact(Object.keys(contactOverrides)),
          }}
        />
      )}
    </Card>
  );
}
