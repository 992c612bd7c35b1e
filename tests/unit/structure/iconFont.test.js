import { findUsedGlyphs } from '../../../scripts/lib/findUsedGlyphs.cjs';
import { readSource } from './sourceFiles.js';

test('the icon font has exactly the icons that the app names (npm run build:fonts)', () => {
  expect(JSON.parse(readSource('assets/fonts/IoniconsSubset.json'))).toEqual(findUsedGlyphs());
});

test('a tab icon is included with its outline variant', () => {
  expect(Object.keys(findUsedGlyphs())).toEqual(expect.arrayContaining(['home', 'home-outline']));
});
