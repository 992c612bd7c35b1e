/** The line forms that were open when the app last stopped. */
import { createLineFormValues } from '@marmar/domain';
import { useRouter } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';

import { useCatalog, useIsCatalogKnown } from '../../context/CatalogContext';
import { useLineDraftStore } from '../../context/LineDraftsContext';
import { useCartList, useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';
import { LAUNCH_ID } from './useLineDraft';

const isSameLine = (line, otherLine) =>
  line.id === otherLine.id && isEqual(createLineFormValues(line), createLineFormValues(otherLine));

/** An edit counts only while the cart holds its line as the edit found it. */
export function useUnfinishedDrafts() {
  const drafts = useStoreSelector(useLineDraftStore(), (state) => state.value);
  const lines = useCartList((list) => list.lines);
  const productsById = useCatalog((catalog) => catalog.productsById);
  return drafts.filter(
    ({ launchId, productId, isNew, initialLine }) =>
      launchId !== LAUNCH_ID &&
      productsById.get(productId)?.active &&
      (isNew || lines.some((line) => isSameLine(line, initialLine))),
  );
}

/** Points to the cart once after a start, since that is where an unfinished form is resumed. */
export function useUnfinishedDraftReminder() {
  const router = useRouter();
  const { showToast } = useToast();
  const hasDrafts = useUnfinishedDrafts().length > 0;
  const isLoaded = [
    useStoreSelector(useLineDraftStore(), (state) => state.isLoaded),
    useIsQuoteCartLoaded(),
    useIsCatalogKnown(),
  ].every(Boolean);

  const showReminder = useEffectEvent(() => {
    if (!hasDrafts) return;
    showToast(strings.lines.unfinishedReminder, {
      tone: 'info',
      action: { label: strings.lines.showCart, onPress: () => router.navigate('/cart') },
    });
  });

  useEffect(() => {
    if (isLoaded) showReminder();
  }, [isLoaded]);
}
