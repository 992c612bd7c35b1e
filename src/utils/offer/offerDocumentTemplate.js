/** The Mustache template of the offer document. Double braces escape every typed value. */
import { strings } from '../../i18n';
import { OFFER_DOCUMENT_STYLES } from './offerDocumentStyles';

const HEADER = `
<header>
  {{#logoUrl}}<img class="logo" src="{{.}}" alt="">{{/logoUrl}}
  <div class="company">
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
{{#isAccepted}}<p class="state accepted"><strong>${strings.offer.decisions.accepted}</strong>{{#selectionText}}<br>{{.}}{{/selectionText}}</p>{{/isAccepted}}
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
    <p class="caption multiline">{{address}}</p>
  </section>
  {{/project}}
  <dl>
    <div><dt>${strings.offerDocument.date}</dt><dd>{{sentDate}}</dd></div>
    <div><dt>{{#voidReason}}${strings.offerDocument.endDate}{{/voidReason}}{{^voidReason}}${strings.offerDocument.validUntil}{{/voidReason}}</dt><dd>{{validUntil}}</dd></div>
    {{#salesperson}}<div><dt>${strings.offerDocument.salesperson}</dt><dd><bdi>{{name}}</bdi></dd></div>{{/salesperson}}
    <div><dt>${strings.offer.total}</dt><dd><strong>{{total}}</strong></dd></div>
    {{#variants}}<div class="caption"><dd>${strings.offerVariants.totalNote}</dd></div>{{/variants}}
  </dl>
</div>`;

const LINE_DESCRIPTION = `
<div class="description">
  {{#hasThumbnail}}<div class="thumbnail">{{#imageUrl}}<img src="{{.}}" alt="">{{/imageUrl}}</div>{{/hasThumbnail}}
  <div>
    <strong><bdi>{{name}}</bdi></strong>
    {{#choiceText}}<span class="tag choice">{{.}}</span>{{/choiceText}}
    {{#details}}<p class="caption">{{.}}</p>{{/details}}
    {{#note}}<p class="caption multiline">{{.}}</p>{{/note}}
    {{#changeText}}<p class="caption"><span class="tag">{{.}}</span> {{requestedText}}</p>{{/changeText}}
  </div>
</div>
{{#worktop}}<div class="worktop">{{{svg}}}<p class="caption">{{text}}</p></div>{{/worktop}}`;

const LINE_TABLE = `
<table class="lines{{^isItemized}} unpriced{{/isItemized}}">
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
    {{#isFirstService}}<tr class="group"><th colspan="6">${strings.offerLines.services}</th></tr>{{/isFirstService}}
    <tr class="{{kind}}{{#isAlternative}} alternative{{/isAlternative}}{{#isExcluded}} excluded{{/isExcluded}}">
      <td class="index">{{lineNumber}}</td>
      <td{{#isService}} colspan="2"{{/isService}}>${LINE_DESCRIPTION}</td>
      {{^isService}}<td class="size"><p>{{size}}</p><p class="caption">{{thickness}}</p></td>{{/isService}}
      <td class="quantity">{{quantity}}{{#areaText}}<p class="caption">{{.}}</p>{{/areaText}}</td>
      {{#isItemized}}
      <td class="price">{{unitPrice}}</td>
      <td class="amount"><strong>{{amount}}</strong></td>
      {{/isItemized}}
    </tr>
    {{/lines}}
  </tbody>
</table>`;

const TOTALS = `
<div class="totals"><div class="unbreakable">
  <div class="total-columns">
    <div>
      <p>{{selectionText}}</p>
      <p class="caption">{{^voidReason}}${strings.offerDocument.validityNote('{{validUntil}}')}{{/voidReason}}</p>
    </div>
    <dl>
      {{#totalRows}}<div><dt>{{label}}</dt><dd class="amount"><bdi dir="ltr">{{amount}}</bdi></dd></div>{{/totalRows}}
      <div class="total"><dt><strong>${strings.offer.total}</strong></dt><dd><strong>{{total}}</strong></dd></div>
    </dl>
  </div>
  <p class="words">{{totalInWords}}</p>
</div></div>`;

const VARIANT_TABLE = `
<section class="variants">
  <h2>${strings.offerVariants.title}</h2>
  {{^voidReason}}<p class="caption">{{instruction}}</p>{{/voidReason}}
  <table>
    <thead>
      <tr>
        <th class="index">${strings.offerVariants.variant}</th>
        <th>${strings.offerVariants.content}</th>
        <th class="amount">${strings.offerVariants.difference}</th>
        <th class="amount">${strings.offer.total} (${strings.common.currency})</th>
      </tr>
    </thead>
    <tbody>
      {{#rows}}
      <tr class="{{#isSelected}}selected{{/isSelected}}">
        <td class="index"><span class="checkbox"></span><strong>{{number}}</strong></td>
        <td>{{label}}</td>
        <td class="amount"><bdi dir="ltr">{{difference}}</bdi></td>
        <td class="amount"><strong>{{amount}}</strong></td>
      </tr>
      {{/rows}}
    </tbody>
  </table>
</section>`;

const FOOTER = `
<footer>
  <section class="conditions">
    {{#notes}}<div><h2>${strings.common.fields.notes}</h2><p class="multiline">{{.}}</p></div>{{/notes}}
    {{#terms}}<div><h2>${strings.offerDocument.terms}</h2><p class="multiline">{{.}}</p></div>{{/terms}}
  </section>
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
<style>${OFFER_DOCUMENT_STYLES}</style>
</head>
<body>
${HEADER}
{{#lines.length}}${LINE_TABLE}{{/lines.length}}
${TOTALS}
{{#variants}}${VARIANT_TABLE}{{/variants}}
${FOOTER}
</body>
</html>`;
