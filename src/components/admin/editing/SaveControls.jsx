/** The Save button of a `useRevisionedForm` form, under the reason that it cannot save, if any. */
import { getErrorText, strings } from '../../../i18n';
import { Notice, OnlineButton } from '../../ui';

function getNoticeProps({ form, fieldLabels, uploads }) {
  const action = form.isOutdated
    ? { label: strings.editForm.merge, onPress: form.mergeStoredValues }
    : undefined;
  if (form.hasFieldErrors) return { tone: 'error', message: strings.editForm.hasErrors };
  if (uploads?.failures.length) return { tone: 'warning', message: strings.imageAdmin.unresolved };
  if (form.saveError) return { tone: 'error', message: getErrorText(form.saveError), action };
  if (form.isOutdated) return { tone: 'warning', message: strings.editForm.outdated, action };
  if (!form.conflictingFields) return null;
  if (form.conflictingFields.length === 0)
    return { tone: 'info', message: strings.editForm.merged };
  const labels = form.conflictingFields.map((field) => fieldLabels[field]);
  return { tone: 'warning', message: strings.editForm.conflicts(labels) };
}

/** `uploads` is the form's `useImageUploads`, if it has images. */
export function SaveControls({ form, fieldLabels, uploads, onSaved }) {
  const noticeProps = getNoticeProps({ form, fieldLabels, uploads });
  return (
    <>
      {noticeProps && <Notice isAlert {...noticeProps} />}
      <OnlineButton
        label={strings.common.save}
        isLoading={form.isSaving}
        isDisabled={uploads?.isSettled === false}
        onPress={() => form.submitForm(onSaved)}
      />
    </>
  );
}
