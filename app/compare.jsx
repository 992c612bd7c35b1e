export { CompareScreen as default } from '../src/screens/catalog/CompareScreen';
