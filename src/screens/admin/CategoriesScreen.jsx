import { useState } from 'react';

import { CategoryList } from '../../components/admin/categories/CategoryList';
import { CategorySheet } from '../../components/admin/categories/CategorySheet';
import { NoCategories } from '../../components/admin/categories/NoCategories';
import { CreateButton } from '../../components/admin/editing/CreateButton';
import { SettingsScreen } from '../../components/admin/editing/SettingsScreen';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';

export function CategoriesScreen() {
  const { adminApi } = useServices();
  const hasCategories = useCatalog((catalog) => catalog.categoriesById.size > 0);
  const [editedId, setEditedId] = useState(null);
  const createCategory = () => setEditedId(adminApi.createDocumentId('categories'));
  return (
    <SettingsScreen
      title={strings.dashboard.categories}
      headerEnd={<CreateButton label={strings.categoryAdmin.create} onPress={createCategory} />}
    >
      <CatalogGate>
        {hasCategories ? (
          <CategoryList onEdit={setEditedId} />
        ) : (
          <NoCategories onCreate={createCategory} />
        )}
      </CatalogGate>
      {editedId && <CategorySheet categoryId={editedId} onClose={() => setEditedId(null)} />}
    </SettingsScreen>
  );
}
