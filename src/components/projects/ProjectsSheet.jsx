/** The device's projects. Choosing one makes it the cart. */
import { MAX_LIST_COUNT } from '@marmar/domain';

import { useQuoteCart } from '../../context/QuoteCartContext';
import { useListUpdate } from '../../hooks/cart/useListUpdate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText, strings } from '../../i18n';
import { isListEmpty } from '../../utils/quoteCart/lists';
import { deleteList, formatListName, selectList } from '../../utils/quoteCart/projects';
import { Sheet } from '../sheet';
import { AppButton, Card, ErrorNotice, Notice, useConfirmation } from '../ui';
import { ProjectRow } from './ProjectRow';

export function ProjectsSheet({ onCreate, onRename, onClose }) {
  const lists = useQuoteCart((quoteCart) => quoteCart.lists);
  const applyUpdate = useListUpdate();
  const { confirmAction, confirmationDialog } = useConfirmation();

  const deleteAction = useAsyncAction(async (list) => {
    const isConfirmed = await confirmAction({
      title: strings.projects.deleteTitle(formatListName(list)),
      message: !isListEmpty(list) && strings.projects.deleteMessage,
      confirmLabel: strings.projects.confirmDeletion,
      isDestructive: true,
    });
    if (isConfirmed) applyUpdate(deleteList, list.id);
  });

  function selectProject(list) {
    applyUpdate(selectList, list.id);
    onClose();
  }

  return (
    <Sheet
      title={strings.projects.title}
      subtitle={strings.projects.usage(lists.length)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={deleteAction.error} />
          {lists.length < MAX_LIST_COUNT ? (
            <AppButton icon="add" label={strings.projects.create} onPress={onCreate} />
          ) : (
            <Notice tone="info" message={getErrorText('list-count-limit')} />
          )}
        </>
      }
    >
      <Card isDivided role="list">
        {lists.map((list) => (
          <ProjectRow
            key={list.id}
            list={list}
            onSelect={() => selectProject(list)}
            onRename={() => onRename(list)}
            onDelete={() => deleteAction.run(list)}
          />
        ))}
      </Card>
      {confirmationDialog}
    </Sheet>
  );
}
