/** An optional image that a form's `useImageUploads` replaces. `children` is its preview. */
import { strings } from '../../../i18n';
import { AppButton, FieldFrame, RoundButton, Row } from '../../ui';
import { UploadStatus } from './UploadStatus';

export function SingleImageField({ label, hint, hasImage, uploads, onRemove, children }) {
  function replaceImage() {
    uploads.failures.forEach(({ photo }) => uploads.dismissFailure(photo));
    uploads.addPhotos(1);
  }

  return (
    <>
      <FieldFrame label={label} hint={hint} isOptional hasBorder={false}>
        <Row gap="gutter" isWrapping>
          {children}
          <AppButton
            variant="secondary"
            isCompact
            icon="image-outline"
            label={strings.imageAdmin.addOne}
            isLoading={uploads.progress !== null}
            onPress={replaceImage}
          />
          {hasImage && (
            <RoundButton
              variant="plain"
              icon="trash-outline"
              color="muted"
              label={strings.common.removeNamed(label)}
              onPress={onRemove}
            />
          )}
        </Row>
      </FieldFrame>
      <UploadStatus uploads={uploads} />
    </>
  );
}
