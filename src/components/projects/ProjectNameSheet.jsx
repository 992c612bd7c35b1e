/** Names a new project, or renames `list`. */
import { createLineId, listNameSchema } from '@marmar/domain';

import { useListUpdate } from '../../hooks/cart/useListUpdate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { createList, getListName, renameList } from '../../utils/quoteCart/projects';
import { FormTextField } from '../form';
import { Sheet } from '../sheet';
import { AppButton, ErrorNotice } from '../ui';

export function ProjectNameSheet({ list, onClose }) {
  const applyUpdate = useListUpdate();
  const form = useSchemaForm(listNameSchema, { name: (list && getListName(list)) ?? '' });
  const saveAction = useAsyncAction(({ name }) => {
    if (list) applyUpdate(renameList, list.id, name);
    else applyUpdate(createList, { id: createLineId(), name });
    onClose();
  });
  const submitForm = form.handleSubmit(saveAction.run);

  return (
    <Sheet
      title={list ? strings.projects.rename : strings.projects.create}
      subtitle={!list && strings.projects.createHint}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saveAction.error} />
          <AppButton
            label={list ? strings.common.save : strings.projects.confirmCreation}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={strings.common.fields.projectName}
        placeholder={strings.projects.namePlaceholder}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
