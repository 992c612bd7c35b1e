/** The Save button of a `useRevisionedForm` form, under the reason that it cannot save, if any. */
import { useWatch } from 'react-hook-form';

import { getErrorText, strings } from '../../../i18n';
import { formatEditValue } from '../../../i18n/editText';
import { getPathValue, listDifferences } from '../../../utils/valuePaths';
import { Notice, OnlineButton } from '../../ui';
import { ConflictCard } from './ConflictCard';

function getNoticeProps({ form, uploads }) {
  const action = form.isOutdated
    ? { label: strings.editForm.merge, onPress: form.mergeStoredValues }
    : undefined;
  if (form.hasFieldErrors) return { tone: 'error', message: strings.editForm.hasErrors };
  if (uploads?.failures.length) return { tone: 'warning', message: strings.imageAdmin.unresolved };
  if (form.saveError) return { tone: 'error', message: getErrorText(form.saveError), action };
  if (form.isOutdated) return { tone: 'warning', message: strings.editForm.outdated, action };
  return null;
}

function MergeResult({ form, fieldLabels, describeValue }) {
  const values = useWatch({ control: form.control });
  const conflicts = listDifferences(form.conflictPaths, values, form.baseValues);
  if (conflicts.length === 0)
    return <Notice isAlert tone="info" message={strings.editForm.merged} />;
  const labels = new Set(conflicts.map(({ path }) => fieldLabels[path[0]]));
  return (
    <ConflictCard
      title={strings.editForm.conflicts([...labels])}
      conflicts={conflicts}
      describeValue={(version, path) => ({
        label: labels.size > 1 && fieldLabels[path[0]],
        text: formatEditValue(getPathValue(version, path)),
        ...describeValue?.(version, path),
      })}
      onResolve={form.resolveConflicts}
    />
  );
}

/**
 * `uploads` is the form's `useImageUploads`, if it has images. A conflicting value is shown as
 * typed, unless `describeValue(values, path)` returns a `text` or an `imageKey` for it.
 */
export function SaveControls({ form, fieldLabels, describeValue, uploads, onSaved }) {
  const noticeProps = getNoticeProps({ form, uploads });
  return (
    <>
      {noticeProps && <Notice isAlert {...noticeProps} />}
      {!noticeProps && form.conflictPaths && (
        <MergeResult {...{ form, fieldLabels, describeValue }} />
      )}
      <OnlineButton
        label={strings.common.save}
        isLoading={form.isSaving}
        isDisabled={uploads?.isSettled === false}
        onPress={() => form.submitForm(onSaved)}
      />
    </>
  );
}
