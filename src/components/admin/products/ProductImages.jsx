/** A product's images in display order, the main one first: add, reorder, remove and mark. */
import { MAX_PRODUCT_IMAGE_COUNT } from '@marmar/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { insertElement } from '../../../utils/insertElement';
import { StoneImage } from '../../catalog/StoneImage';
import { Checkbox } from '../../form';
import { AppButton, Card, RoundButton, Row, Tag } from '../../ui';
import { FormSection } from '../editing/FormSection';
import { UploadStatus } from '../editing/UploadStatus';
import { TexturePreviews } from './TexturePreviews';

function ImageTile({ imageKeys, index, textureField, onChange }) {
  const styles = useThemedStyles(createStyles);
  const imageKey = imageKeys[index];
  const name = strings.imageAdmin.numbered(index + 1);
  const otherKeys = imageKeys.filter((key) => key !== imageKey);
  const moveTo = (targetIndex) => onChange(insertElement(otherKeys, targetIndex, imageKey));
  const isTexture = imageKey === textureField.value;

  function removeImage() {
    if (isTexture) textureField.onChange('');
    onChange(otherKeys);
  }

  return (
    <Card isPadded={false} style={styles.tile}>
      <StoneImage imageKey={imageKey} label={name} style={styles.image} />
      {index === 0 && <Tag label={strings.imageAdmin.main} style={styles.mainTag} />}
      <Row gap="none" justify="space-between">
        <RoundButton
          variant="plain"
          icon="chevron-forward"
          label={strings.imageAdmin.moveEarlier(name)}
          isDisabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.common.removeNamed(name)}
          onPress={removeImage}
        />
        <RoundButton
          variant="plain"
          icon="chevron-back"
          label={strings.imageAdmin.moveLater(name)}
          isDisabled={index === otherKeys.length}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
      <Checkbox
        isCompact
        label={strings.textureAdmin.mark}
        accessibleName={strings.textureAdmin.markImage(name)}
        isChecked={isTexture}
        onChange={(isChecked) => textureField.onChange(isChecked ? imageKey : '')}
        style={styles.textureCheckbox}
      />
    </Card>
  );
}

export function ProductImages({ control, uploads }) {
  const { value: imageKeys, onChange } = useController({ control, name: 'imageKeys' }).field;
  const textureField = useController({ control, name: 'textureImageKey' }).field;
  const freeSlotCount = MAX_PRODUCT_IMAGE_COUNT - imageKeys.length - uploads.failures.length;
  return (
    <FormSection title={strings.imageAdmin.title} hint={strings.imageAdmin.limits}>
      {imageKeys.length > 0 && (
        <Row gap="gutter" isWrapping>
          {imageKeys.map((imageKey, index) => (
            <ImageTile
              key={imageKey}
              imageKeys={imageKeys}
              index={index}
              textureField={textureField}
              onChange={onChange}
            />
          ))}
        </Row>
      )}
      <UploadStatus uploads={uploads} />
      <AppButton
        variant="secondary"
        icon="images-outline"
        label={strings.imageAdmin.add}
        isLoading={uploads.progress !== null}
        isDisabled={freeSlotCount <= 0}
        onPress={() => uploads.addPhotos(freeSlotCount)}
      />
      {imageKeys.length > 0 && (
        <TexturePreviews
          control={control}
          textureImageKey={imageKeys.find((imageKey) => imageKey === textureField.value)}
        />
      )}
    </FormSection>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    // The minimum holds three buttons and the border.
    tile: {
      width: '47.5%',
      minWidth: 3 * sizes.touchTarget + 2,
      maxWidth: 168,
      borderRadius: radii.md,
    },
    image: { aspectRatio: 4 / 3 },
    textureCheckbox: {
      paddingHorizontal: spacing.gutter,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    mainTag: { position: 'absolute', top: spacing.sm, start: spacing.sm },
  });
