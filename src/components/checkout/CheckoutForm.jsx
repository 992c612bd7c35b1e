/** The contact and project details of a request, for a guest or a signed-in customer. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useAttachmentStatus } from '../../hooks/attachments/useAttachmentStatus';
import { useCartAttachments } from '../../hooks/attachments/useCartAttachments';
import { useListErrorCode } from '../../hooks/cart/useLineErrors';
import { useCheckoutForm } from '../../hooks/checkout/useCheckoutForm';
import { strings } from '../../i18n';
import { AttachmentNotice } from '../attachments/AttachmentNotice';
import { CartAttachments } from '../attachments/CartAttachments';
import { ReceiptNotice } from '../cart/ReceiptNotice';
import { createNextFieldProps, FormTextField } from '../form';
import { ActionBar, AppButton, ErrorNotice, Notice, OfflineNotice, Screen } from '../ui';
import { EMPTY_GUEST, GuestFields } from './GuestFields';
import { LinesSummary } from './LinesSummary';
import { ProfileSummary } from './ProfileSummary';
import { EMPTY_PROJECT, ProjectFields } from './ProjectFields';
import { RefusalNotice } from './RefusalNotice';

const EMPTY_VALUES = { ...EMPTY_PROJECT, guest: EMPTY_GUEST, projectCity: '' };

export function CheckoutForm({ lines, errorCode }) {
  const router = useRouter();
  const { user, profile } = useAccount();
  const isOnline = useIsOnline();
  const listErrorCode = useListErrorCode(lines);
  const attachmentErrorCode = useAttachmentStatus(useCartAttachments().attachments).errorCode;
  const { form, contactOverrides, submitForm } = useCheckoutForm(EMPTY_VALUES);
  const canSend =
    isOnline && !listErrorCode && !attachmentErrorCode && (!user || Boolean(profile?.phone));

  return (
    <Screen
      title={strings.checkout.title}
      backHref="/cart"
      footer={
        <ActionBar>
          <OfflineNotice />
          {listErrorCode ? (
            <ErrorNotice
              error={listErrorCode}
              action={{
                label: strings.checkout.reviewCart,
                onPress: () => router.dismissTo('/cart'),
              }}
            />
          ) : (
            <RefusalNotice errorCode={errorCode} />
          )}
          {!errorCode && <AttachmentNotice errorCode={attachmentErrorCode} />}
          <AppButton label={strings.checkout.send} isDisabled={!canSend} onPress={submitForm} />
        </ActionBar>
      }
    >
      <ReceiptNotice />
      {user ? (
        <>
          <ProfileSummary contactOverrides={contactOverrides} />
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
      <CartAttachments collapsedLabel={strings.attachments.attach} />
      <LinesSummary lines={lines} />
    </Screen>
  );
}
