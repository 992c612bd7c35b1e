/** Offers to reopen each line form that a restart interrupted. */
import { useState } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useUnfinishedDrafts } from '../../hooks/lines/useUnfinishedDrafts';
import { strings } from '../../i18n';
import { AddToQuoteSheet } from '../cart/AddToQuoteSheet';
import { Notice } from '../ui';
import { EditLineSheet } from './EditLineSheet';

export function UnfinishedLineNotices() {
  const drafts = useUnfinishedDrafts();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const [openDraft, setOpenDraft] = useState(null);
  const sheetProps = {
    product: productsById.get(openDraft?.productId),
    onClose: () => setOpenDraft(null),
  };
  return (
    <>
      {drafts.map((draft, index) => (
        <Notice
          key={index}
          icon="create-outline"
          message={strings.lines.unfinished(productsById.get(draft.productId).nameAr)}
          action={{ label: strings.lines.resume, onPress: () => setOpenDraft(draft) }}
        />
      ))}
      {openDraft?.isNew && <AddToQuoteSheet template={openDraft.initialLine} {...sheetProps} />}
      {openDraft?.isNew === false && <EditLineSheet line={openDraft.initialLine} {...sheetProps} />}
    </>
  );
}
