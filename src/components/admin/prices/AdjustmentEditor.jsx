/** The form of a price adjustment above its preview. Only the review reads all selected prices. */
import { priceAdjustmentFormSchema } from '@marmar/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCatalog } from '../../../context/CatalogContext';
import { useServices } from '../../../context/ServicesContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { usePriceCache } from '../../../hooks/catalogAdmin/useListPrices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { formatAppliedAdjustment } from '../../../i18n/priceText';
import { summarizePriceAdjustment } from '../../../utils/summarizePriceAdjustment';
import {
  ActionBar,
  Caption,
  Card,
  Column,
  ErrorNotice,
  Heading,
  Notice,
  OnlineButton,
  Row,
  Screen,
} from '../../ui';
import { RowList } from '../editing/RowList';
import { AdjustmentFields } from './AdjustmentFields';
import { AdjustmentReviewSheet } from './AdjustmentReviewSheet';
import { PricePreviewRow } from './PricePreviewRow';

const DEFAULT_VALUES = { direction: 'raise', percent: '', roundingStep: 5 };

export function AdjustmentEditor({
  products,
  scopeText,
  latestAdjustment,
  applyAction,
  ...screenProps
}) {
  const { priceApi } = useServices();
  const { spacing } = useAppTheme();
  const catalogRevision = useCatalog((catalog) => catalog.revision);
  const priceCache = usePriceCache();
  const { control, handleSubmit } = useSchemaForm(priceAdjustmentFormSchema, DEFAULT_VALUES);
  const typedAdjustment = priceAdjustmentFormSchema.safeParse(useWatch({ control })).data;
  const [review, setReview] = useState(null);

  // The prices are read after `catalogRevision`, so they are never older than it.
  const reviewAction = useAsyncAction(async (adjustment) => {
    const productIds = products.map((product) => product.id);
    const pricesById = await priceApi.fetchPrices(productIds);
    const summary = summarizePriceAdjustment(productIds, pricesById, adjustment);
    setReview({ adjustment, summary, catalogRevision });
  });
  const openReview = () => handleSubmit(reviewAction.run)();

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <ActionBar>
          <ErrorNotice error={reviewAction.error} />
          <OnlineButton
            label={strings.priceAdjustment.review}
            isLoading={reviewAction.isPending}
            onPress={openReview}
          />
        </ActionBar>
      }
    >
      <RowList
        screenOptions={{ hasFooter: true }}
        data={products}
        renderItem={({ item }) => (
          <PricePreviewRow product={item} adjustment={typedAdjustment} priceCache={priceCache} />
        )}
        ListHeaderComponent={
          <Column gap="gutter" style={{ paddingBottom: spacing.sm }}>
            <Card style={{ gap: spacing.gutter }}>
              <Column>
                <Heading>{formatProductCount(products.length)}</Heading>
                <Caption>{scopeText || strings.priceAdjustment.scopeHint}</Caption>
              </Column>
              <AdjustmentFields control={control} onSubmit={openReview} />
            </Card>
            {latestAdjustment && (
              <Notice
                icon="time-outline"
                message={strings.priceAdjustment.latest(formatAppliedAdjustment(latestAdjustment))}
              />
            )}
            <Row isWrapping justify="space-between">
              <Heading>{strings.priceAdjustment.preview}</Heading>
              <Caption>{strings.listPrices.basis}</Caption>
            </Row>
          </Column>
        }
      />
      {review && (
        <AdjustmentReviewSheet
          review={review}
          latestAdjustment={latestAdjustment}
          applyAction={applyAction}
          onClose={() => setReview(null)}
        />
      )}
    </Screen>
  );
}
