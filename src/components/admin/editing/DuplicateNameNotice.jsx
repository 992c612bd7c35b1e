/** Warns when a form's `nameAr` is another product's or category's name, in any spelling. */
import { getNameKey } from '@marmar/domain/tokenize';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { groupByKey } from '../../../utils/groupByKey';
import { Notice } from '../../ui';

function NameCheck({ documentsById, documentId, name, formatMessage }) {
  const documentsByNameKey = useMemo(
    () => groupByKey(documentsById.values(), ({ nameAr }) => getNameKey(nameAr)),
    [documentsById],
  );
  const duplicate = documentsByNameKey.get(getNameKey(name))?.find(({ id }) => id !== documentId);
  if (!duplicate) return null;
  const duplicateText = joinDetails([
    duplicate.nameAr,
    strings.finishes[duplicate.finish],
    !duplicate.active && strings.editForm.inArchive,
  ]);
  return <Notice isAlert tone="warning" message={formatMessage(duplicateText)} />;
}

/** `catalogKey` is 'productsById' or 'categoriesById'. Names are indexed once the name is edited. */
export function DuplicateNameNotice({ control, catalogKey, documentId, formatMessage }) {
  const documentsById = useCatalog((catalog) => catalog[catalogKey]);
  const name = useWatch({ control, name: 'nameAr' });
  if (!name || name === documentsById.get(documentId)?.nameAr) return null;
  return <NameCheck {...{ documentsById, documentId, name, formatMessage }} />;
}
