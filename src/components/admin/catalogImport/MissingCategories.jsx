/** The categories that the file names and the catalog lacks. An admin can create each one here. */
import { categorySchema } from '@marmar/domain';
import { getNameKey } from '@marmar/domain/tokenize';
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { groupByKey } from '../../../utils/groupByKey';
import { ErrorNotice, Notice } from '../../ui';
import { NameListNotice } from '../editing/NameListNotice';

// The next ones appear as these are created.
const MAX_SHOWN_COUNT = 6;

function CategoryCreation({ name, onCreated }) {
  const { adminApi } = useServices();
  // A retry after a lost reply addresses the same document.
  const [categoryId] = useState(() => adminApi.createDocumentId('categories'));
  const createAction = useAsyncAction(async () => {
    const category = { nameAr: name, active: true };
    await adminApi.saveCategory({ categoryId, expectedRevision: 0, category });
    onCreated({ ...categorySchema.parse(category), id: categoryId });
  });
  return (
    <>
      <Notice
        tone="warning"
        message={strings.importFill.missingCategory(name)}
        action={{
          label: strings.importFill.createCategory,
          'aria-label': `${strings.importFill.createCategory} ${name}`,
          isLoading: createAction.isPending,
          onPress: createAction.run,
        }}
      />
      <ErrorNotice error={createAction.error} />
    </>
  );
}

export function MissingCategories({ rows, onCreated }) {
  const { role } = useAccount();
  const cells = new Set(
    rows.flatMap(({ errors }) =>
      errors
        .filter(({ code }) => code === 'sheet-category-unknown')
        .map(({ cell }) => String(cell)),
    ),
  );
  const names = [...groupByKey(cells, getNameKey).values()].map(([name]) => name);
  if (role !== 'admin')
    return <NameListNotice names={names} formatMessage={strings.importFill.askAdmin} />;
  return names
    .slice(0, MAX_SHOWN_COUNT)
    .map((name) => <CategoryCreation key={name} name={name} onCreated={onCreated} />);
}
