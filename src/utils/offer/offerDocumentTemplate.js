/** The Mustache template of the offer document. Double braces escape every typed value. */
import { strings } from '../../i18n';
import { PRINT_PAGE } from '../../theme/printPage';
import { LIGHT_THEME } from '../../theme/tokens';

const { colors, fonts, tones } = LIGHT_THEME;
const { top, right, bottom, left } = PRINT_PAGE.margins;

// A margin box, even an empty one, replaces the browser's own header or footer on that edge.
const STYLES = `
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
header { display: flex; gap: 24pt; justify-content: space-between; padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.goldBorder}; }
header h1, .company-name { font-size: 19pt; }
.company-name { color: ${colors.primary}; }
.contacts { display: flex; flex-wrap: wrap; column-gap: 12pt; }
.reference { flex: none; text-align: end; }
.reference strong { font-size: 12pt; color: ${colors.gold}; }
.state { margin-top: 12pt; padding: 6pt; border-radius: 6pt; text-align: center; color: ${colors.error}; background: ${tones.error}; }
.state.accepted { color: ${colors.success}; background: ${tones.success}; }
.summary { display: flex; gap: 16pt; align-items: flex-start; margin: 14pt 0; }
.summary section { flex: 1; }
.summary strong { font-size: 11pt; }
.summary dl { flex: none; min-width: 186pt; padding: 8pt 12pt; border-radius: 6pt; background: ${colors.tint}; }
dl div { display: flex; gap: 12pt; justify-content: space-between; align-items: baseline; }
dt { color: ${colors.muted}; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr, footer section, .totals { break-inside: avoid; }
th, td { padding: 5pt 6pt; text-align: start; vertical-align: baseline; }
thead tr { font-size: 8.5pt; color: ${colors.onPrimary}; background: ${colors.primary}; }
tbody tr:nth-of-type(even) { background: ${colors.background}; }
td { border-bottom: 0.75pt solid ${colors.border}; }
td svg { display: block; max-width: 100%; height: auto; margin-top: 2pt; }
.index { width: 5%; }
.size { width: 17%; }
.quantity { width: 14%; }
.price { width: 68pt; white-space: nowrap; }
.amount { width: 86pt; white-space: nowrap; }
dd.amount { width: 74pt; }
.unpriced .size, .unpriced .quantity { width: 22%; }
td.index, .unavailable { color: ${colors.muted}; }
.unavailable .tag { color: ${colors.error}; background: ${tones.error}; }
.totals { display: flex; gap: 24pt; justify-content: space-between; align-items: flex-end; padding-top: 10pt; }
.totals dl { flex: none; min-width: 226pt; }
.totals dl div { padding: 2pt 6pt; }
.totals dl .total { margin-top: 4pt; padding: 6pt; border-top: 1.5pt solid ${colors.goldBorder}; font-size: 13pt; background: ${tones.gold}; }
.total strong { color: ${colors.gold}; }
footer section { padding-top: 14pt; }
.signatures { display: flex; justify-content: space-between; }
.signatures p { width: 36%; margin-top: 40pt; padding-top: 4pt; border-top: 0.75pt solid ${colors.fieldBorder}; text-align: center; }
`;

const HEADER = `
<header>
  <div>
    <strong class="company-name"><bdi>{{companyName}}</bdi></strong>
    <p class="caption multiline">{{companyAddress}}</p>
    <p class="caption contacts">{{#companyContacts}}<span>{{label}} <bdi dir="ltr">{{value}}</bdi></span>{{/companyContacts}}</p>
    {{#taxNumber}}<p class="caption">${strings.offerDocument.taxNumber} <bdi dir="ltr">{{.}}</bdi></p>{{/taxNumber}}
  </div>
  <div class="reference">
    <h1>{{title}}</h1><strong dir="ltr">{{number}}</strong>
    {{#replacesNumber}}<p class="caption">${strings.replacement.replaces('<bdi>{{.}}</bdi>')}</p>{{/replacesNumber}}
    {{#replacedByNumber}}<p class="caption">${strings.replacement.replacedBy('<bdi>{{.}}</bdi>')}</p>{{/replacedByNumber}}
  </div>
</header>
{{#voidReason}}<p class="state"><strong>${strings.offerDocument.notValid}: {{.}}</strong></p>{{/voidReason}}
{{#isAccepted}}<p class="state accepted"><strong>${strings.offer.decisions.accepted}</strong></p>{{/isAccepted}}
<div class="summary">
  <section>
    {{#contact}}
    <h2>${strings.offerDocument.recipient}</h2>
    <p><strong><bdi>{{name}}</bdi></strong></p>
    <p><bdi>{{company}}</bdi></p>
    <p class="caption"><bdi dir="ltr">{{phone}}</bdi></p>
    <p class="caption"><bdi dir="ltr">{{email}}</bdi></p>
    {{/contact}}
  </section>
  {{#project}}
  <section>
    <h2>${strings.offerDocument.project}</h2>
    <p><strong><bdi>{{name}}</bdi></strong></p>
    <p><bdi>{{city}}</bdi></p>
  </section>
  {{/project}}
  <dl>
    <div><dt>${strings.offerDocument.date}</dt><dd>{{sentDate}}</dd></div>
    <div><dt>{{#voidReason}}${strings.offerDocument.endDate}{{/voidReason}}{{^voidReason}}${strings.offerDocument.validUntil}{{/voidReason}}</dt><dd>{{validUntil}}</dd></div>
    <div><dt>${strings.offer.total}</dt><dd><strong>{{total}}</strong></dd></div>
  </dl>
</div>`;

const LINE_TABLE = `
<table class="{{^isItemized}}unpriced{{/isItemized}}">
  <thead>
    <tr>
      <th class="index">${strings.offerDocument.lineNumber}</th>
      <th>${strings.offerDocument.description}</th>
      <th class="size">${strings.offerDocument.size}</th>
      <th class="quantity">${strings.cart.quantity}</th>
      {{#isItemized}}
      <th class="price">${strings.offerDocument.unitPrice}</th>
      <th class="amount">${strings.offerDocument.amount} (${strings.common.currency})</th>
      {{/isItemized}}
    </tr>
  </thead>
  <tbody>
    {{#lines}}
    <tr class="{{kind}}">
      <td class="index">{{lineNumber}}</td>
      <td>
        <strong><bdi>{{name}}</bdi></strong>
        {{#details}}<p class="caption">{{.}}</p>{{/details}}
        {{{drawingSvg}}}
        {{#note}}<p class="caption multiline">{{.}}</p>{{/note}}
        {{#changeText}}<p class="caption"><span class="tag">{{.}}</span> {{requestedText}}</p>{{/changeText}}
      </td>
      <td class="size"><p>{{size}}</p><p class="caption">{{thickness}}</p></td>
      <td class="quantity">{{quantity}}{{#areaText}}<p class="caption">{{.}}</p>{{/areaText}}</td>
      {{#isItemized}}
      <td class="price">{{unitPrice}}</td>
      <td class="amount"><strong>{{amount}}</strong></td>
      {{/isItemized}}
    </tr>
    {{/lines}}
  </tbody>
</table>`;

const FOOTER = `
<div class="totals">
  <p class="caption">{{^voidReason}}${strings.offerDocument.validityNote('{{validUntil}}')}{{/voidReason}}</p>
  <dl>
    {{#totalRows}}<div><dt>{{label}}</dt><dd class="amount"><bdi dir="ltr">{{amount}}</bdi></dd></div>{{/totalRows}}
    <div class="total"><dt><strong>${strings.offer.total}</strong></dt><dd><strong>{{total}}</strong></dd></div>
  </dl>
</div>
<footer>
  {{#notes}}<section><h2>${strings.common.fields.notes}</h2><p class="multiline">{{.}}</p></section>{{/notes}}
  {{#terms}}<section><h2>${strings.offerDocument.terms}</h2><p class="multiline">{{.}}</p></section>{{/terms}}
  <section class="signatures caption">
    <p>${strings.offerDocument.companySignature}</p>
    <p>${strings.offerDocument.customerSignature}</p>
  </section>
</footer>`;

export const OFFER_DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="ar" dir="rtl">
<head>
<meta charset="utf-8">
<title>{{title}} {{number}}</title>
<style>${STYLES}</style>
</head>
<body>${HEADER}{{#lines.length}}${LINE_TABLE}{{/lines.length}}${FOOTER}</body>
</html>`;
