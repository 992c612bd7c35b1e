import { useFavoriteToggle } from '../../hooks/catalog/useProductLists';
import { strings } from '../../i18n';
import { RoundButton } from '../ui';

export function FavoriteButton({ product, ...buttonProps }) {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(product.id);
  return (
    <RoundButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'error' : 'text'}
      label={
        isFavorite
          ? strings.favorites.remove(product.nameAr)
          : strings.favorites.add(product.nameAr)
      }
      onPress={toggleFavorite}
      {...buttonProps}
    />
  );
}
