/** Proposes the active products' price tiers from their list prices. */
import { ProductNamesNotice } from '../../components/admin/prices/ProductNamesNotice';
import { TierProposalEditor } from '../../components/admin/tiers/TierProposalEditor';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { AsyncContent, EmptyState, Screen } from '../../components/ui';
import { useCatalogStore, useIsCatalogKnown } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useTierSave } from '../../hooks/catalogAdmin/useTierSave';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { useFetch } from '../../state/useFetch';
import { listReferencePrices } from '../../utils/priceTiers/listReferencePrices';
import { proposeTierLimits } from '../../utils/priceTiers/tierLimits';

const SCREEN_PROPS = { title: strings.tierProposal.title, backHref: '/admin/products' };

/** Fetched once, so that a colleague's edit never changes a preview that is being read. */
function useTierProposal() {
  const { priceApi } = useServices();
  const catalogStore = useCatalogStore();
  return useFetch(useIsCatalogKnown(), async () => {
    const pricesById = await priceApi.fetchAllPrices();
    const { products } = catalogStore.getState();
    const entries = listReferencePrices(products, pricesById);
    return {
      entries,
      unpricedCount: products.length - entries.length,
      limits: proposeTierLimits(entries.map(({ price }) => price)),
    };
  });
}

export function TierProposalScreen() {
  const resource = useTierProposal();
  const saveAction = useTierSave();
  const backAction = {
    label: strings.productAdmin.backToList,
    onPress: useGoBack(SCREEN_PROPS.backHref),
  };

  if (saveAction.isComplete) {
    const { savedCount, skippedIds } = saveAction.progress;
    return (
      <Screen {...SCREEN_PROPS}>
        <ProductNamesNotice productIds={skippedIds} formatMessage={strings.tierProposal.skipped} />
        <EmptyState
          icon={savedCount > 0 ? 'checkmark-circle' : 'warning-outline'}
          tone={savedCount > 0 ? 'success' : 'warning'}
          title={strings.tierProposal.complete(formatProductCount(savedCount))}
          action={backAction}
        />
      </Screen>
    );
  }
  if (resource.data?.entries.length > 0)
    return (
      <TierProposalEditor {...SCREEN_PROPS} proposal={resource.data} saveAction={saveAction} />
    );
  return (
    <Screen {...SCREEN_PROPS}>
      <CatalogGate>
        <AsyncContent resource={resource}>
          {() => (
            <EmptyState
              icon="pricetags-outline"
              title={strings.tierProposal.emptyTitle}
              hint={strings.tierProposal.emptyHint}
              action={backAction}
            />
          )}
        </AsyncContent>
      </CatalogGate>
    </Screen>
  );
}
