/** The line forms that were neither saved nor discarded, as after a restart. */
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useCatalog, useIsCatalogKnown } from '../../context/CatalogContext';
import { useLineDraftStores } from '../../context/LineDraftsContext';
import { useCartList, useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';
import { isDraftOfSheet } from './useLineDraft';

/** An edit counts only while the cart holds its line as the edit found it. */
export function useUnfinishedDrafts() {
  const { draftStore, sheetStore } = useLineDraftStores();
  const drafts = useStoreSelector(draftStore, (state) => state.value);
  const { openSheet } = useStoreSelector(sheetStore);
  const lines = useCartList((list) => list.lines);
  const productsById = useCatalog((catalog) => catalog.productsById);
  return drafts.filter(
    (draft) =>
      !(openSheet && isDraftOfSheet(draft, openSheet)) &&
      productsById.get(draft.productId)?.active &&
      (draft.isNew ||
        lines.some((initialLine) => isDraftOfSheet(draft, { ...draft, initialLine }))),
  );
}

/** Points to the cart once after a start, since that is where an unfinished form is resumed. */
export function useUnfinishedDraftReminder() {
  const router = useRouter();
  const pathname = usePathname();
  const { showToast } = useToast();
  const hasDrafts = useUnfinishedDrafts().length > 0;
  const isLoaded = [
    useStoreSelector(useLineDraftStores().draftStore, (state) => state.isLoaded),
    useIsQuoteCartLoaded(),
    useIsCatalogKnown(),
  ].every(Boolean);

  const showReminder = useEffectEvent(() => {
    if (!hasDrafts || pathname === '/cart') return;
    showToast(strings.lines.unfinishedReminder, {
      tone: 'info',
      action: { label: strings.lines.showCart, onPress: () => router.navigate('/cart') },
    });
  });

  useEffect(() => {
    if (isLoaded) showReminder();
  }, [isLoaded]);
}
