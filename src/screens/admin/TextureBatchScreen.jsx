/** Marks the surface photo of many products at once, which gives each its room previews. */
import { ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';
import { useDeferredValue, useState } from 'react';

import { RowList } from '../../components/admin/editing/RowList';
import { TextureBatchActions } from '../../components/admin/textures/TextureBatchActions';
import { TextureRow } from '../../components/admin/textures/TextureRow';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { useUnsavedChangesGuard } from '../../components/form';
import { PreviewViewer } from '../../components/previews/PreviewViewer';
import { AppButton, Caption, Column, EmptyState, Screen, SearchField } from '../../components/ui';
import {
  DEFAULT_PRODUCT_CRITERIA,
  useAdminProducts,
} from '../../hooks/catalogAdmin/useAdminProducts';
import { useTextureBatch } from '../../hooks/catalogAdmin/useTextureBatch';
import { strings } from '../../i18n';

function ListHeader({ products, batch }) {
  const unselectedProducts = products.filter(({ id }) => !batch.selections.has(id));
  const buttonProps = { variant: 'text', isCompact: true, isDisabled: batch.progress !== null };
  return (
    <Column align="flex-start">
      <Caption>{strings.textureAdmin.batchHint}</Caption>
      {unselectedProducts.length > 0 ? (
        <AppButton
          {...buttonProps}
          icon="checkmark-done-outline"
          label={strings.textureAdmin.selectFirstImages}
          onPress={() =>
            batch.selectImages(unselectedProducts.map(({ id, imageKeys }) => [id, imageKeys[0]]))
          }
        />
      ) : (
        <AppButton
          {...buttonProps}
          icon="close"
          label={strings.common.clearSelection}
          isDisabled={buttonProps.isDisabled || batch.pendingCount === 0}
          onPress={batch.clearSelections}
        />
      )}
    </Column>
  );
}

export function TextureBatchScreen() {
  const batch = useTextureBatch();
  const [query, setQuery] = useState('');
  const [openPreview, setOpenPreview] = useState(null);
  const { confirmationDialog } = useUnsavedChangesGuard(batch.pendingCount > 0);
  const criteria = { ...DEFAULT_PRODUCT_CRITERIA, query: useDeferredValue(query) };
  // A product that was marked here stays listed, with its previews.
  const products = useAdminProducts(criteria).active.filter(
    ({ id, imageKeys, textureImageKey }) =>
      batch.selections.has(id) || (imageKeys.length > 0 && !textureImageKey),
  );
  const hasFooter = batch.selections.size > 0;

  return (
    <Screen
      title={strings.textureAdmin.title}
      backHref="/admin/products"
      isScrollable={false}
      header={
        <SearchField label={strings.productAdmin.search} value={query} onChangeText={setQuery} />
      }
      footer={hasFooter && <TextureBatchActions batch={batch} />}
    >
      <RowList
        screenOptions={{ hasFooter }}
        data={products}
        renderItem={({ item }) => (
          <TextureRow
            product={item}
            selectedKey={batch.selections.get(item.id)?.imageKey}
            isLocked={batch.progress !== null}
            onSelect={batch.selectImages}
            onOpenPreview={setOpenPreview}
            {...batch.getOutcome(item.id)}
          />
        )}
        ListHeaderComponent={
          products.length > 0 ? <ListHeader products={products} batch={batch} /> : null
        }
        ListEmptyComponent={
          <CatalogGate>
            <EmptyState
              icon={query ? 'search-outline' : 'checkmark-done-outline'}
              title={query ? strings.productAdmin.noMatches : strings.textureAdmin.emptyTitle}
              hint={strings.textureAdmin.emptyHint}
            />
          </CatalogGate>
        }
      />
      {openPreview && (
        <PreviewViewer
          {...openPreview}
          scenes={ROOM_SCENES}
          onChange={(scene) => setOpenPreview({ ...openPreview, scene })}
          onClose={() => setOpenPreview(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}
