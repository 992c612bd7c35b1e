/** The active categories in display order, with buttons that move them, and the archived ones. */
import { useMemo } from 'react';

import { useCatalog } from '../../../context/CatalogContext';
import { useServices } from '../../../context/ServicesContext';
import { useSearchIndex } from '../../../hooks/catalog/useSearchIndex';
import { useCatalogWrite } from '../../../hooks/catalogAdmin/useCatalogWrite';
import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { StoneImage } from '../../catalog/StoneImage';
import { AppText, Caption, Column, RoundButton, SectionHeader } from '../../ui';
import { ListRow } from '../editing/ListRow';
import { RestoreButton } from '../editing/RestoreButton';

function CategoryRow({ category, onEdit, children }) {
  const productCount = useSearchIndex().facetPostings.categoryId.get(category.id)?.length;
  return (
    <ListRow
      label={strings.common.editNamed(category.nameAr)}
      image={<StoneImage imageKey={category.imageKey} size={56} />}
      actions={children}
      onPress={() => onEdit(category.id)}
    >
      <AppText variant="strong" numberOfLines={2}>
        {category.nameAr}
      </AppText>
      <Caption>
        {productCount ? formatProductCount(productCount) : strings.categoryAdmin.noProducts}
      </Caption>
    </ListRow>
  );
}

export function CategoryList({ onEdit }) {
  const { adminApi } = useServices();
  const categories = useCatalog((catalog) => catalog.categories);
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const archivedCategories = useMemo(
    () => [...categoriesById.values()].filter((category) => !category.active),
    [categoriesById],
  );
  const { isPending, runWrite } = useCatalogWrite(adminApi.updateCategory);

  return (
    <Column gap="lg">
      <Column gap="sm">
        <AppText color="muted">{strings.categoryAdmin.hint}</AppText>
        {categories.map((category, index) => (
          <CategoryRow key={category.id} category={category} onEdit={onEdit}>
            <RoundButton
              variant="plain"
              icon="chevron-up"
              label={strings.imageAdmin.moveEarlier(category.nameAr)}
              isDisabled={isPending || index === 0}
              onPress={() => runWrite(category, { sortIndex: index - 1 })}
            />
            <RoundButton
              variant="plain"
              icon="chevron-down"
              label={strings.imageAdmin.moveLater(category.nameAr)}
              isDisabled={isPending || index === categories.length - 1}
              onPress={() => runWrite(category, { sortIndex: index + 1 })}
            />
          </CategoryRow>
        ))}
      </Column>
      {archivedCategories.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={strings.categoryAdmin.archivedTitle} />
          {archivedCategories.map((category) => (
            <CategoryRow key={category.id} category={category} onEdit={onEdit}>
              <RestoreButton
                name={category.nameAr}
                isDisabled={isPending}
                onPress={() => runWrite(category, { active: true })}
              />
            </CategoryRow>
          ))}
        </Column>
      )}
    </Column>
  );
}
