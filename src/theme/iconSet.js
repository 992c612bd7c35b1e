/** The Ionicons that the app uses. After naming a new one, run `npm run build:icons`. */
import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/fonts/IoniconsSubset.json';

export const IconSet = createIconSet(
  glyphMap,
  'IoniconsSubset',
  require('../../assets/fonts/IoniconsSubset.ttf'),
);
