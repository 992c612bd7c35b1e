import { Asset } from 'expo-asset';

import { TEXT_FONT_ASSETS } from '../../theme/fontAssets';

/** Returns `html` with the bundled fonts declared at the URLs that `getFontUrl(asset)` gives. */
export async function addFontFaces(html, getFontUrl) {
  const rules = await Promise.all(
    Object.entries(TEXT_FONT_ASSETS).map(async ([family, assetModule]) => {
      const url = await getFontUrl(Asset.fromModule(assetModule));
      return `@font-face { font-family: '${family}'; src: url('${url}'); }`;
    }),
  );
  return html.replace('</head>', () => `<style>${rules.join('\n')}</style></head>`);
}
