export { ProductScreen as default } from '../../src/screens/catalog/ProductScreen';
