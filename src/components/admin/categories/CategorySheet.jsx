/** Creates, edits, archives or restores the category `categoryId`. */
import { categorySchema } from '@marmar/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCatalog } from '../../../context/CatalogContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useImageUploads } from '../../../hooks/catalogAdmin/useImageUploads';
import { useRevisionedForm } from '../../../hooks/catalogAdmin/useRevisionedForm';
import { strings } from '../../../i18n';
import { StoneImage } from '../../catalog/StoneImage';
import { FormTextField, useUnsavedChangesGuard } from '../../form';
import { Sheet } from '../../sheet';
import { DuplicateNameNotice } from '../editing/DuplicateNameNotice';
import { FormCheckbox } from '../editing/FormCheckbox';
import { SaveControls } from '../editing/SaveControls';
import { SingleImageField } from '../editing/SingleImageField';

const FIELD_LABELS = {
  nameAr: strings.categoryAdmin.name,
  imageKey: strings.categoryAdmin.image,
  active: strings.categoryAdmin.active,
};

const describeValue = ({ imageKey }, [field]) => (field === 'imageKey' ? { imageKey } : {});

function createFormValues({ revision = 0, nameAr = '', imageKey = '', active = true } = {}) {
  return { revision, nameAr, imageKey, active };
}

export function CategorySheet({ categoryId, onClose }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const storedCategory = useCatalog((catalog) => catalog.categoriesById.get(categoryId));
  const [isNew] = useState(!storedCategory);
  const form = useRevisionedForm({
    schema: categorySchema,
    storedValues: createFormValues(storedCategory),
    save: (category, expectedRevision) =>
      adminApi.saveCategory({ categoryId, expectedRevision, category }),
  });
  const { control } = form;
  const imageKey = useWatch({ control, name: 'imageKey' });
  const setImageKey = (key) => form.setValue('imageKey', key, { shouldDirty: true });
  const uploads = useImageUploads(setImageKey);
  const isDirty = form.isDirty || !uploads.isSettled;
  const { confirmationDialog } = useUnsavedChangesGuard(isDirty);

  function handleSaved() {
    showToast(strings.categoryAdmin.saved);
    onClose();
  }

  return (
    <Sheet
      title={isNew ? strings.categoryAdmin.create : strings.categoryAdmin.editTitle}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <SaveControls
          form={form}
          fieldLabels={FIELD_LABELS}
          describeValue={describeValue}
          uploads={uploads}
          onSaved={handleSaved}
        />
      }
    >
      <FormTextField control={control} name="nameAr" label={FIELD_LABELS.nameAr} />
      <DuplicateNameNotice
        control={control}
        catalogKey="categoriesById"
        documentId={categoryId}
        formatMessage={strings.categoryAdmin.duplicateName}
      />
      <SingleImageField
        label={FIELD_LABELS.imageKey}
        hasImage={Boolean(imageKey)}
        uploads={uploads}
        onRemove={() => setImageKey('')}
      >
        <StoneImage imageKey={imageKey} size={88} />
      </SingleImageField>
      {!isNew && (
        <FormCheckbox
          control={control}
          name="active"
          label={FIELD_LABELS.active}
          archivedHint={strings.categoryAdmin.archivedHint}
        />
      )}
      {confirmationDialog}
    </Sheet>
  );
}
