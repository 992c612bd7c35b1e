/** Adds shared `products` to the favorites. Once they are all there, it opens the favorites. */
import { useRouter } from 'expo-router';

import { useToast } from '../../context/ToastContext';
import { useFavoriteSave } from '../../hooks/catalog/useProductLists';
import { strings } from '../../i18n';
import { AppButton } from '../ui';

export function SaveShortlistButton({ products, variant = 'secondary' }) {
  const router = useRouter();
  const { showToast } = useToast();
  const { isSaved, saveProducts } = useFavoriteSave(products.map(({ id }) => id));

  function saveAndConfirm() {
    saveProducts();
    showToast(strings.shortlist.savedAll);
  }

  return (
    <AppButton
      variant={variant}
      isCompact
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? strings.shortlist.saved : strings.shortlist.save}
      aria-label={isSaved ? strings.shortlist.savedAll : strings.shortlist.saveAll}
      onPress={isSaved ? () => router.navigate('/favorites') : saveAndConfirm}
    />
  );
}
