/** The form that creates or edits the product `productId`. */
import { productFormSchema } from '@marmar/domain';

import { useCatalog } from '../../../context/CatalogContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useImageUploads } from '../../../hooks/catalogAdmin/useImageUploads';
import { useRevisionedForm } from '../../../hooks/catalogAdmin/useRevisionedForm';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { useGoBack } from '../../../hooks/navigation/useGoBack';
import { strings } from '../../../i18n';
import { createProductFormValues } from '../../../utils/createProductFormValues';
import { useUnsavedChangesGuard } from '../../form';
import { ActionBar, Column, Screen } from '../../ui';
import { SaveControls } from '../editing/SaveControls';
import { describeProductValue } from './describeProductValue';
import {
  PRODUCT_FIELD_LABELS,
  ProductBasics,
  ProductDetailFields,
  ProductState,
} from './ProductFields';
import { ProductImages } from './ProductImages';
import { ThicknessPrices } from './ThicknessPrices';

export function ProductForm({ title, productId, product, pricesPerM2 }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const isWide = useIsWideLayout();
  const width = isWide ? 'wide' : 'form';
  const goBack = useGoBack('/admin/products');
  const form = useRevisionedForm({
    schema: productFormSchema,
    storedValues: createProductFormValues(product, pricesPerM2),
    save: (data, expectedRevision) =>
      adminApi.saveProduct({ ...data, productId, expectedRevision }),
  });
  const { control, getValues, setValue } = form;
  const uploads = useImageUploads((_, insertImageKey) =>
    setValue('imageKeys', insertImageKey(getValues('imageKeys')), { shouldDirty: true }),
  );
  const { confirmationDialog, allowExit } = useUnsavedChangesGuard(
    form.isDirty || !uploads.isSettled,
  );

  function handleSaved() {
    showToast(strings.productAdmin.saved);
    allowExit();
    goBack();
  }

  return (
    <Screen
      title={title}
      backHref="/admin/products"
      width={width}
      footerWidth={width}
      footer={
        <ActionBar>
          <SaveControls
            form={form}
            fieldLabels={PRODUCT_FIELD_LABELS}
            describeValue={(values, path) => describeProductValue(values, path, categoriesById)}
            uploads={uploads}
            onSaved={handleSaved}
          />
        </ActionBar>
      }
    >
      <Column gap="gutter" style={isWide && { flexDirection: 'row' }}>
        <Column gap="gutter" isFlexible={isWide}>
          <ProductBasics control={control} productId={productId} />
          <ThicknessPrices control={control} />
          <ProductState control={control} />
        </Column>
        <Column gap="gutter" isFlexible={isWide}>
          <ProductImages control={control} uploads={uploads} />
          <ProductDetailFields control={control} />
        </Column>
      </Column>
      {confirmationDialog}
    </Screen>
  );
}
