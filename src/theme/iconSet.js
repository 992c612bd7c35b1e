/** The Ionicons that the app uses. After naming a new one, run `npm run build:fonts`. */
import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/fonts/IoniconsSubset.json';
import { ICON_FONT_ASSET } from './fontAssets';

export const IconSet = createIconSet(glyphMap, 'IoniconsSubset', ICON_FONT_ASSET);
