/** Uploads many photos at once, matched to products by file name and reviewed first. */
import { useEffect, useState } from 'react';

import { CreateButton } from '../../components/admin/editing/CreateButton';
import { NameListNotice } from '../../components/admin/editing/NameListNotice';
import { RowList } from '../../components/admin/editing/RowList';
import { PhotoBatchActions } from '../../components/admin/photos/PhotoBatchActions';
import { PhotoRow } from '../../components/admin/photos/PhotoRow';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { ProductPickerSheet } from '../../components/catalog/ProductPickerSheet';
import { useUnsavedChangesGuard } from '../../components/form';
import { Caption, EmptyState, Screen } from '../../components/ui';
import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { createPhotoBatch, isFileRefused } from '../../services/createPhotoBatch';
import { useStoreSelector } from '../../state/useStoreSelector';

/** Failed files come first, then those that matched no single product, assigned since or not. */
const getReviewRank = ({ error, candidates }) => (error ? 0 : 1 + Number(candidates.length === 1));

export function PhotoUploadScreen() {
  const services = useServices();
  const { spacing } = useAppTheme();
  const { showError } = useToast();
  const products = useCatalog((catalog) => catalog.products);
  const [batch] = useState(() => createPhotoBatch(services));
  const { entries, progress } = useStoreSelector(batch);
  const [chosenEntry, setChosenEntry] = useState(null);
  const [skippedNames, setSkippedNames] = useState([]);
  const { confirmationDialog } = useUnsavedChangesGuard(
    entries.some(({ isAttached, error }) => !isAttached && !isFileRefused(error)),
  );
  const hasEntries = entries.length > 0;

  useEffect(() => batch.stopUpload, [batch]);

  const pickPhotos = () =>
    services.photoLibrary.pickNamedPhotos().then((selection) => {
      batch.addPhotos(selection.photos, products);
      setSkippedNames(selection.skippedNames);
    }, showError);

  return (
    <Screen
      title={strings.photoUpload.title}
      backHref="/admin/products"
      isScrollable={false}
      headerEnd={
        hasEntries && (
          <CreateButton variant="text" label={strings.imageAdmin.add} onPress={pickPhotos} />
        )
      }
      footer={
        hasEntries && (
          <PhotoBatchActions
            entries={entries}
            progress={progress}
            onStart={batch.startUpload}
            onCancel={batch.stopUpload}
          />
        )
      }
    >
      <RowList
        screenOptions={{ hasFooter: hasEntries }}
        data={[...entries].sort(
          (first, second) => getReviewRank(first) - getReviewRank(second) || first.id - second.id,
        )}
        renderItem={({ item }) => (
          <PhotoRow
            entry={item}
            isLocked={progress !== null}
            onChoose={setChosenEntry}
            onRemove={batch.removeEntry}
          />
        )}
        ListHeaderComponent={
          <NameListNotice
            isAlert
            names={skippedNames}
            formatMessage={strings.photoUpload.skippedFiles}
            style={{ marginBottom: spacing.sm }}
          />
        }
        ListEmptyComponent={
          <CatalogGate>
            <EmptyState
              icon="images-outline"
              title={strings.photoUpload.introTitle}
              hint={strings.photoUpload.introHint}
              action={{ label: strings.photoUpload.pick, onPress: pickPhotos }}
            >
              <Caption align="center">{strings.imageAdmin.limits}</Caption>
            </EmptyState>
          </CatalogGate>
        }
      />
      {chosenEntry && (
        <ProductPickerSheet
          title={strings.photoUpload.chooseProduct}
          suggestedProducts={chosenEntry.candidates}
          onSelect={(product) => {
            batch.assignProduct(chosenEntry, product.id);
            setChosenEntry(null);
          }}
          onClose={() => setChosenEntry(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}
