export { SharedShortlistScreen as default } from '../src/screens/catalog/SharedShortlistScreen';
