/** One product of the staff list, with its archive or restore button. */
import { useRouter } from 'expo-router';
import { memo } from 'react';

import { useCatalog } from '../../../context/CatalogContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useCatalogWrite } from '../../../hooks/catalogAdmin/useCatalogWrite';
import { useListPrices } from '../../../hooks/catalogAdmin/useListPrices';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { formatAvailability, formatProductSummary } from '../../../i18n/productText';
import { StoneImage } from '../../catalog/StoneImage';
import { AppText, Caption, RoundButton, useConfirmation } from '../../ui';
import { ListRow } from '../editing/ListRow';
import { RestoreButton } from '../editing/RestoreButton';
import { ProductPrices } from './ProductPrices';

function ArchiveButton({ product }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const { isPending, runWrite } = useCatalogWrite(adminApi.updateProduct);
  const { active, nameAr } = product;

  const confirmArchiving = () =>
    confirmAction({
      title: strings.productAdmin.archiveTitle(nameAr),
      message: strings.productAdmin.archiveMessage,
      confirmLabel: strings.productAdmin.archive,
      isDestructive: true,
    });

  async function toggleArchived() {
    if (active && !(await confirmArchiving())) return;
    if (await runWrite(product, { active: !active })) {
      showToast(active ? strings.productAdmin.archived : strings.productAdmin.restored);
    }
  }

  return (
    <>
      {active ? (
        <RoundButton
          variant="plain"
          icon="archive-outline"
          color="muted"
          label={strings.productAdmin.archiveNamed(nameAr)}
          isDisabled={isPending}
          onPress={toggleArchived}
        />
      ) : (
        <RestoreButton name={nameAr} isLoading={isPending} onPress={toggleArchived} />
      )}
      {confirmationDialog}
    </>
  );
}

export const ProductRow = memo(function ProductRow({ product, priceCache, style }) {
  const router = useRouter();
  const prices = useListPrices(product, priceCache);
  const categoryName = useCatalog(
    (catalog) => catalog.categoriesById.get(product.categoryId)?.nameAr,
  );
  const stateText = joinDetails([
    !product.active && strings.productAdmin.archivedTag,
    !product.inStock && formatAvailability(product),
  ]);
  return (
    <ListRow
      label={strings.common.editNamed(product.nameAr)}
      image={<StoneImage imageKey={product.imageKeys[0]} size={72} />}
      actions={<ArchiveButton product={product} />}
      onPress={() => router.push(`/admin/products/${product.id}`)}
      style={style}
    >
      <AppText variant="strong" numberOfLines={2}>
        {product.nameAr}
      </AppText>
      <Caption numberOfLines={1}>{formatProductSummary(product)}</Caption>
      <AppText variant="caption" color={stateText ? 'warning' : 'muted'} numberOfLines={1}>
        {joinDetails([stateText, categoryName])}
      </AppText>
      <ProductPrices product={product} {...prices} />
    </ListRow>
  );
});
