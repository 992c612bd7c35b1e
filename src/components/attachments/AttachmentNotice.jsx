import { ErrorNotice } from '../ui';

/** Explains a Send button that the `errorCode` of `useAttachmentStatus` disables. */
export function AttachmentNotice({ errorCode }) {
  return (
    <ErrorNotice
      error={errorCode}
      tone={errorCode === 'attachments-uploading' ? 'info' : 'error'}
    />
  );
}
