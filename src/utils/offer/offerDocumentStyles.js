/** The style sheet of the offer document, which is a part of its Mustache template. */
import { strings } from '../../i18n';
import { PRINT_PAGE } from '../../theme/printPage';
import { LIGHT_THEME } from '../../theme/tokens';

const { colors, fonts, tones } = LIGHT_THEME;
const { top, right, bottom, left } = PRINT_PAGE.margins;

// A margin box, even an empty one, replaces the browser's own header or footer on that edge.
export const OFFER_DOCUMENT_STYLES = `
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  font: 8pt '${fonts.regular}';
  color: ${colors.muted};
  @top-center { content: ''; }
  @bottom-right { content: '{{title}} {{number}}'; }
  @bottom-left { content: '${strings.offerDocument.page} ' counter(page) ' ${strings.offerDocument.pageOf} ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/1.55 '${fonts.regular}', sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
h1, h2, th, strong { font-family: '${fonts.semibold}', sans-serif; font-weight: normal; }
h2 { margin-bottom: 2pt; font-size: 9.5pt; color: ${colors.primary}; }
.caption { font-size: 8.5pt; color: ${colors.muted}; }
.multiline { white-space: pre-wrap; unicode-bidi: plaintext; text-align: right; }
.tag { padding: 0 5pt; border-radius: 4pt; font-size: 8pt; white-space: nowrap; color: ${colors.warning}; background: ${tones.warning}; }
.tag.choice { color: ${colors.primary}; background: ${colors.tint}; }
header { display: flex; gap: 14pt; align-items: center; padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.goldBorder}; }
h1 { font-size: 19pt; }
.logo { flex: none; max-width: 124pt; max-height: 64pt; }
.company { flex: 1; }
.company-name { font-size: 16pt; color: ${colors.primary}; }
.contacts { display: flex; flex-wrap: wrap; column-gap: 12pt; }
.reference { flex: none; padding-inline-end: 2pt; text-align: end; }
.reference strong { font-size: 12pt; color: ${colors.gold}; }
.state { margin-top: 12pt; padding: 6pt; border-radius: 6pt; text-align: center; color: ${colors.error}; background: ${tones.error}; }
.state.accepted { color: ${colors.success}; background: ${tones.success}; }
.summary { display: flex; gap: 16pt; align-items: flex-start; margin: 14pt 0; }
.summary section { flex: 1; }
.summary strong { font-size: 11pt; }
.summary dl { flex: none; width: 200pt; padding: 8pt 12pt; border-radius: 6pt; background: ${colors.tint}; }
dl div { display: flex; gap: 12pt; justify-content: space-between; align-items: baseline; }
dt { flex: none; color: ${colors.muted}; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr, footer section { break-inside: avoid; }
/* Chromium gives up break-inside to satisfy break-before, but never splits an inline block. */
.unbreakable { display: inline-block; width: 100%; vertical-align: top; }
h2, .group, .variants > p { break-after: avoid; }
/* The page that is signed always has a total. */
.alternative, .totals, footer, .signatures { break-before: avoid; }
th, td { padding: 4pt 6pt; text-align: start; vertical-align: top; }
thead tr { font-size: 8.5pt; color: ${colors.onPrimary}; background: ${colors.primary}; }
.group { font-size: 8.5pt; color: ${colors.primary}; background: ${colors.tint}; }
.service td, .group th { padding-block: 2pt; }
.excluded { background: ${colors.background}; }
.description { display: flex; gap: 7pt; }
.description > div { min-width: 0; }
.thumbnail { flex: none; width: 32pt; height: 32pt; overflow: hidden; border: 0.5pt solid ${colors.border}; border-radius: 4pt; background: ${colors.background}; }
.thumbnail img { display: block; width: 100%; height: 100%; object-fit: cover; }
td { border-bottom: 0.75pt solid ${colors.border}; }
/* A worktop's other cells have one line each, so its drawing extends under them. */
.worktop { display: flex; gap: 12pt; align-items: center; width: 440pt; }
.worktop svg { flex: none; }
.index { width: 24pt; padding-inline-end: 0; white-space: nowrap; }
.size { width: 76pt; }
.quantity { width: 76pt; }
.price { width: 68pt; white-space: nowrap; }
.amount { width: 86pt; white-space: nowrap; }
dd.amount { width: 74pt; }
.unpriced .size, .unpriced .quantity { width: 22%; }
.excluded .amount strong { font-family: inherit; }
td.index, .unavailable, .excluded .price, .excluded .amount { color: ${colors.muted}; }
.unavailable .tag { color: ${colors.error}; background: ${tones.error}; }
.total-columns { display: flex; gap: 24pt; justify-content: space-between; align-items: flex-end; padding-top: 10pt; }
.total-columns > div { flex: 1; padding-bottom: 6pt; }
.totals dl { flex: none; min-width: 226pt; }
.totals dl div { padding: 2pt 6pt; }
.totals dl .total { margin-top: 4pt; padding: 6pt; border-top: 1.5pt solid ${colors.goldBorder}; font-size: 13pt; background: ${tones.gold}; }
.total strong { color: ${colors.gold}; }
.words { padding: 5pt 6pt; text-align: center; background: ${tones.gold}; }
footer section, .variants { padding-top: 14pt; }
.variants > p { margin-bottom: 4pt; }
.variants .index { width: 46pt; color: inherit; }
.variants tbody tr:nth-child(-n + 4), .variants tbody tr:last-child { break-before: avoid; }
.checkbox { display: inline-block; width: 9pt; height: 9pt; margin-inline-end: 6pt; border: 0.75pt solid ${colors.fieldBorder}; border-radius: 2pt; vertical-align: -1pt; }
.selected { background: ${tones.gold}; }
.selected .checkbox { border: 3pt solid ${colors.primary}; }
.conditions { display: flex; gap: 24pt; }
.conditions div { flex: 1; }
.signatures { display: flex; justify-content: space-between; }
.signatures p { width: 36%; margin-top: 28pt; padding-top: 4pt; border-top: 0.75pt solid ${colors.fieldBorder}; text-align: center; }
`;
