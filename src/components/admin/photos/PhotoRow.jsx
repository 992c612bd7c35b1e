/** One file of a bulk upload, beside the product that it will be added to. */
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useProduct } from '../../../context/CatalogContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../../i18n';
import { useErrorReport } from '../../../state/errorReporting';
import { AppText, RoundButton, Tag } from '../../ui';
import { ListRow } from '../editing/ListRow';
import { getPhotoName, PhotoName } from '../editing/UploadStatus';

export const PhotoRow = memo(function PhotoRow({ entry, isLocked, onChoose, onRemove }) {
  const styles = useThemedStyles(createStyles);
  const { photo, candidates, error, isAttached } = entry;
  const product = useProduct(entry.productId);
  useErrorReport(error);
  const photoName = getPhotoName(photo);
  const title = product?.nameAr ?? strings.photoUpload.chooseProduct;
  const matchText =
    candidates.length > 1 ? strings.photoUpload.ambiguous : strings.photoUpload.unmatched;
  const errorText = product ? error && getErrorText(error) : matchText;
  return (
    <ListRow
      label={[photoName, title, errorText].filter(Boolean).join('، ')}
      image={
        <Image
          source={photo.width > 0 ? photo.uri : null}
          accessibilityLabel=""
          style={styles.preview}
        />
      }
      isDisabled={isLocked || isAttached}
      onPress={() => onChoose(entry)}
      actions={
        isAttached ? (
          <Tag tone="success" label={strings.common.uploaded} style={styles.tag} />
        ) : (
          <RoundButton
            variant="plain"
            icon="close"
            color="muted"
            label={strings.common.removeNamed(photoName)}
            isDisabled={isLocked}
            onPress={() => onRemove(entry)}
          />
        )
      }
    >
      <AppText variant="strong" color={product ? 'text' : 'primary'} numberOfLines={2}>
        {title}
      </AppText>
      <PhotoName photo={photo} variant="caption" color="muted" />
      {Boolean(errorText) && (
        <AppText variant="caption" color={product ? 'error' : 'warning'}>
          {errorText}
        </AppText>
      )}
    </ListRow>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    preview: { width: 72, height: 72, borderRadius: radii.sm, backgroundColor: colors.tint },
    tag: { marginEnd: spacing.sm },
  });
