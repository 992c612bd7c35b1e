/* global FONT_PATHS -- defined by finishWebExport */
/** The rules of the first view that an inline style cannot express. */
import { MIN_CARD_WIDTH, MIN_COLUMN_COUNT } from '../../src/theme/layoutMetrics';
import { colors, fonts, maxWidths, SCHEME_RULES } from './theme';

// Text that wraps differently in the fallback font is hidden until the fonts load, or this long.
const FONT_TIMEOUT_MS = 1500;

function declareFont(fontPath) {
  const family = fontPath.split('/').at(-1).split('.')[0];
  const display = Object.values(fonts).includes(family) ? 'swap' : 'block';
  return `@font-face{font-family:${family};src:url("${fontPath}");font-display:${display}}`;
}

/** A browser would otherwise request a font only after the first layout. */
export const FONT_PRELOAD_TAGS = FONT_PATHS.map(
  (fontPath) => `<link rel="preload" as="font" href="${fontPath}" crossorigin>`,
).join('');

const COLUMN_RULES = Array.from({ length: maxWidths.wide / MIN_CARD_WIDTH + 1 }, (_, count) => {
  const columnCount = Math.max(count, MIN_COLUMN_COUNT);
  return `@media (min-width:${count * MIN_CARD_WIDTH}px){#first-view{--column-count:${columnCount}}}`;
});

export const STYLE_SHEET = `${FONT_PATHS.map(declareFont).join('')}${SCHEME_RULES}${COLUMN_RULES.join('')}
#first-view{position:fixed;inset:0;z-index:1;background:${colors.background};-webkit-tap-highlight-color:transparent;-webkit-text-size-adjust:100%}
#first-view *{box-sizing:border-box;min-width:0;min-height:0;margin:0;padding:0;border:0 solid;background:none;text-align:inherit}
#first-view button{cursor:pointer}
#first-view button:active,#first-view button[aria-busy]{opacity:.6}
#first-view input::placeholder{color:${colors.muted}}
#first-view label:focus-within{outline:2px solid ${colors.primary};outline-offset:-1px}
#first-view img:not([src]){visibility:hidden}
#first-view:not([data-has-fonts]) [data-awaits-fonts]{animation:first-view-hidden ${FONT_TIMEOUT_MS}ms}
@keyframes first-view-hidden{from,to{visibility:hidden}}
#first-view[aria-busy]::after{content:"";position:absolute;inset:0 0 auto;z-index:2;height:4px;background:${colors.primary};transform-origin:right;animation:first-view-progress 12s cubic-bezier(0,.7,.2,1)}
@keyframes first-view-progress{from{transform:scaleX(0)}}
@media (prefers-reduced-motion){#first-view[aria-busy]::after{animation:none}}`;
