export { FavoriteProductsScreen as default } from '../src/screens/catalog/FavoriteProductsScreen';
