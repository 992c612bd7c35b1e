/** The contact and project details of a request, for a guest or a signed-in customer. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useHasBlockedLines } from '../../hooks/cart/useHasBlockedLines';
import { useCheckoutForm } from '../../hooks/checkout/useCheckoutForm';
import { strings } from '../../i18n';
import { createNextFieldProps, FormTextField } from '../form';
import { ActionBar, AppButton, ErrorNotice, Notice, Screen } from '../ui';
import { EMPTY_GUEST, GuestFields } from './GuestFields';
import { ItemsSummary } from './ItemsSummary';
import { ProfileSummary } from './ProfileSummary';
import { EMPTY_PROJECT, ProjectFields } from './ProjectFields';

const EMPTY_VALUES = { ...EMPTY_PROJECT, guest: EMPTY_GUEST, projectCity: '' };

export function CheckoutForm({ items, errorCode }) {
  const router = useRouter();
  const { user, profile } = useAccount();
  const isOnline = useIsOnline();
  const hasBlockedLines = useHasBlockedLines(items);
  const { form, submitForm } = useCheckoutForm(EMPTY_VALUES);
  const canSend = isOnline && !hasBlockedLines && (!user || Boolean(profile?.phone));

  return (
    <Screen
      title={strings.checkout.title}
      backHref="/cart"
      footer={
        <ActionBar>
          {!isOnline && <Notice tone="warning" message={strings.common.offline} />}
          {hasBlockedLines ? (
            <Notice
              tone="error"
              message={strings.cart.blockedLines}
              action={{
                label: strings.checkout.reviewCart,
                onPress: () => router.dismissTo('/cart'),
              }}
            />
          ) : (
            <ErrorNotice error={errorCode} />
          )}
          <AppButton label={strings.checkout.send} isDisabled={!canSend} onPress={submitForm} />
        </ActionBar>
      }
    >
      {user ? (
        <>
          <ProfileSummary />
          <FormTextField
            control={form.control}
            name="projectCity"
            {...createNextFieldProps(form, 'projectName')}
            label={strings.common.fields.city}
          />
        </>
      ) : (
        <>
          <Notice
            message={strings.checkout.signInPrompt}
            action={{
              label: strings.common.signIn,
              onPress: () => router.navigate('/account/sign-in?returnTo=/checkout'),
            }}
          />
          <GuestFields form={form} />
        </>
      )}
      <ProjectFields form={form} />
      <ItemsSummary items={items} />
    </Screen>
  );
}
