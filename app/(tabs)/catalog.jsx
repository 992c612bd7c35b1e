export { CatalogScreen as default } from '../../src/screens/catalog/CatalogScreen';
