/** Entry of a request that a customer gives staff by phone. */
import { createGuestCheckoutSchema } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CallerNotice } from '../../components/admin/CallerNotice';
import { PhoneRequestLines } from '../../components/admin/PhoneRequestLines';
import { AttachmentEditor } from '../../components/attachments/AttachmentEditor';
import { AttachmentNotice } from '../../components/attachments/AttachmentNotice';
import { EMPTY_GUEST, GuestFields } from '../../components/checkout/GuestFields';
import { EMPTY_PROJECT, ProjectFields } from '../../components/checkout/ProjectFields';
import { useUnsavedChangesGuard } from '../../components/form';
import {
  ActionBar,
  Column,
  ErrorNotice,
  OfflineNotice,
  OnlineButton,
  Row,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { LineListContext } from '../../context/LineListContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAttachmentStatus } from '../../hooks/attachments/useAttachmentStatus';
import { useListErrorCode } from '../../hooks/cart/useLineErrors';
import { useTemporaryLineList } from '../../hooks/cart/useTemporaryLineList';
import { usePhoneRequestCreation } from '../../hooks/dashboard/usePhoneRequestCreation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';

const EMPTY_VALUES = { ...EMPTY_PROJECT, guest: EMPTY_GUEST };

export function PhoneRequestScreen() {
  const router = useRouter();
  const { lineList, lines } = useTemporaryLineList(strings.phoneRequest.listTexts);
  const listErrorCode = useListErrorCode(lines);
  const [attachments, setAttachments] = useState([]);
  const attachmentErrorCode = useAttachmentStatus(attachments).errorCode;
  const { showToast } = useToast();
  const { serverClock } = useServices();
  const [schema] = useState(() => createGuestCheckoutSchema(serverClock.getNow));
  const form = useSchemaForm(schema, EMPTY_VALUES);
  const { formState, handleSubmit } = form;
  const isListEmpty = lines.length + attachments.length === 0;
  const { confirmationDialog, allowExit } = useUnsavedChangesGuard(
    formState.isDirty || !isListEmpty,
  );
  const createAction = usePhoneRequestCreation(({ requestId, number }) => {
    showToast(strings.phoneRequest.created(isolateLtr(number)));
    allowExit();
    router.replace(`/admin/requests/${requestId}`);
  });
  const submitForm = handleSubmit(
    (checkout) => !isListEmpty && createAction.run(checkout, lines, attachments),
  );

  return (
    <Screen
      title={strings.phoneRequest.title}
      backHref="/admin"
      width="wide"
      footerWidth="wide"
      footer={
        <ActionBar>
          <OfflineNotice />
          <ErrorNotice
            error={
              formState.isSubmitted && isListEmpty
                ? 'cart-empty'
                : (listErrorCode ?? createAction.error)
            }
          />
          <AttachmentNotice errorCode={attachmentErrorCode} />
          <OnlineButton
            label={strings.phoneRequest.create}
            isDisabled={Boolean(listErrorCode || attachmentErrorCode)}
            isLoading={createAction.isPending}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <Row gap="lg" align="flex-start" isWrapping>
        <Column gap="gutter" style={styles.section}>
          <SectionHeader title={strings.phoneRequest.customer} />
          <GuestFields form={form} phoneLookup={<CallerNotice form={form} />} />
        </Column>
        <Column gap="gutter" style={styles.section}>
          <SectionHeader title={strings.requests.lines} />
          <LineListContext value={lineList}>
            <PhoneRequestLines lines={lines} />
          </LineListContext>
          <AttachmentEditor
            attachments={attachments}
            updateAttachments={setAttachments}
            collapsedLabel={strings.attachments.staffAttach}
          />
          <ProjectFields form={form} />
        </Column>
      </Row>
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, flexShrink: 1, flexBasis: 328 } });
