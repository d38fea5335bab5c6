import {format, parseISO} from 'date-fns';
import type {TFunction} from 'i18next';

import type {Company} from '../api/types';
import {formatDecimal} from '../domain/decimal';
import {findDiscountedUnitPrice, hasLineDiscount, isZero} from '../domain/discounts';
import {joinDetails} from '../domain/joinDetails';
import {formatAmount} from '../domain/money';
import {calculateOrderTotals} from '../domain/pricing';
import {formatQuantity} from '../domain/quantity';
import type {LocalLine, LocalQuotation} from '../domain/quotation';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {i18n} from '../i18n/i18n';
import {createThemeColors} from '../theme/createThemeColors';
import {html, type SafeHtml} from './html';
import {renderQuotationStyles} from './quotationStyles';

type QuotationDocument = {
  quotation: LocalQuotation;
  company: Company;
  logoDataUri: string | null;
  signatureDataUri: string | null;
  /** Keyed by a line's imageUrl. A line without an entry gets an empty tile. */
  photoDataUris: ReadonlyMap<string, string>;
};

type TemplateContext = QuotationDocument & Formatters & {t: TFunction};

const LANGUAGE_TAGS = {en: 'en', zh: 'zh-Hans'};

function renderHeader({quotation, company, logoDataUri, t}: TemplateContext): SafeHtml {
  return html`
    <header>
      ${logoDataUri && html`<img class="logo" alt="" src="${logoDataUri}" />`}
      <div class="fill">
        <p class="company-name">${company.name}</p>
        <p class="muted multiline">${company.address}</p>
        <p class="muted multiline">${company.contact}</p>
      </div>
      <div class="title">
        <h1>${t('pdf.title')}</h1>
        <p>${quotation.number}</p>
      </div>
    </header>
    ${quotation.status === 'draft' && html`<p class="draft-notice">${t('pdf.draftNotice')}</p>`}
  `;
}

function renderSection(title: string, text: string): SafeHtml {
  return html`
    <section>
      <h2>${title}</h2>
      <p class="multiline">${text}</p>
    </section>
  `;
}

function renderSummary({quotation, t, formatDate, formatFieldValue}: TemplateContext): SafeHtml {
  const client = quotation.clientSnapshot;
  const clientDetails =
    client &&
    html`
      <h2>${t('pdf.preparedFor')}</h2>
      <p class="client-name">${client.name}</p>
      <p>${client.contact}</p>
      <dl>
        ${client.fields.map(
          ({label, value}) =>
            html`<dt>${label}</dt>
              <dd>${formatFieldValue(value)}</dd>`,
        )}
      </dl>
    `;
  return html`
    <div class="summary">
      <section class="fill">${clientDetails}</section>
      <div class="facts">
        ${renderSection(t('pdf.date'), formatDate(quotation.signedAt ?? quotation.updatedAt))}
        ${renderSection(t('pdf.validUntil'), formatDate(quotation.validUntil))}
        ${renderSection(t('pdf.salesperson'), quotation.ownerName)}
        ${renderSection(t('pdf.currency'), quotation.currency)}
      </div>
    </div>
  `;
}

function formatLineDiscount(line: LocalLine, {quotation, t}: TemplateContext): string {
  const discountedPrice = findDiscountedUnitPrice(line);
  const price = discountedPrice && formatAmount(discountedPrice, quotation.currency);
  if (isZero(line.lineDiscountPct)) {
    return price ? t('pdf.agreedPrice', {price}) : '';
  }
  const percent = `${formatDecimal(line.lineDiscountPct, 0)}%`;
  return price ? `${percent} (${price})` : percent;
}

function renderItem(line: LocalLine, lineNumber: number, photoIndex: number | undefined): SafeHtml {
  return html`
    <div class="item">
      <span class="line-number muted">${lineNumber}</span>
      <div class="photo ${photoIndex !== undefined && `photo-${photoIndex}`}"></div>
      <div class="fill">
        <p><strong>${line.productName}</strong> ${line.secondaryName}</p>
        <p class="muted">${joinDetails(line.code, line.variantName)}</p>
      </div>
    </div>
  `;
}

function renderPriceCells(
  line: LocalLine,
  hasDiscountColumn: boolean,
  context: TemplateContext,
): SafeHtml {
  const {currency} = context.quotation;
  if (line.blockedReason) {
    const reason = context.t(`quotations.blocked.${line.blockedReason}`, {currency});
    return html`<td class="muted" colspan="${hasDiscountColumn ? 3 : 2}">${reason}</td>`;
  }
  return html`
    <td>${formatAmount(line.unitPrice, currency)}</td>
    ${hasDiscountColumn && html`<td>${formatLineDiscount(line, context)}</td>`}
    <td><strong>${formatAmount(line.lineTotal, currency)}</strong></td>
  `;
}

function renderLines(context: TemplateContext): SafeHtml {
  const {quotation, photoDataUris, t} = context;
  const hasDiscountColumn = quotation.lines.some(hasLineDiscount);
  const photoIndexes = new Map<string | null, number>(
    [...photoDataUris.keys()].map((imageUrl, index) => [imageUrl, index]),
  );
  const rows = quotation.lines.map(
    (line, index) => html`
      <tbody>
        <tr>
          <td>${renderItem(line, index + 1, photoIndexes.get(line.imageUrl))}</td>
          <td>${formatQuantity(line.qty)} <span class="unit">${line.unit}</span></td>
          ${renderPriceCells(line, hasDiscountColumn, context)}
        </tr>
        ${
          line.note &&
          html`<tr>
            <td class="line-note" colspan="${hasDiscountColumn ? 5 : 4}">
              <p class="multiline">${line.note}</p>
            </td>
          </tr>`
        }
      </tbody>
    `,
  );
  return html`
    <table>
      <thead>
        <tr>
          <th>${t('pdf.item')}</th>
          <th>${t('pdf.qty')}</th>
          <th>${t('pdf.price')}</th>
          ${hasDiscountColumn && html`<th>${t('pdf.discount')}</th>`}
          <th>${t('pdf.amount')}</th>
        </tr>
      </thead>
      ${rows}
    </table>
  `;
}

function renderTotals({quotation, t}: TemplateContext): SafeHtml {
  const {currency, subtotal, orderDiscountPct, total} = quotation;
  const {discountAmount} = calculateOrderTotals([subtotal], orderDiscountPct);
  const discountRow = html`
    <p>
      <span class="muted">${t('pdf.orderDiscount')} ${formatDecimal(orderDiscountPct, 0)}%</span>
      <span>−${formatAmount(discountAmount, currency)}</span>
    </p>
  `;
  return html`
    <div class="totals">
      <p>
        <span class="muted">${t('pdf.subtotal')}</span>
        <span>${formatAmount(subtotal, currency)}</span>
      </p>
      ${!isZero(orderDiscountPct) && discountRow}
      <p class="total">
        <span>${t('pdf.total')}</span>
        <span>${currency} ${formatAmount(total, currency)}</span>
      </p>
    </div>
  `;
}

function renderSignature(context: TemplateContext): SafeHtml | null {
  const {quotation, signatureDataUri, t, formatDate} = context;
  if (quotation.signedAt === null) {
    return null;
  }
  const date = formatDate(quotation.signedAt);
  const time = format(parseISO(quotation.signedAt), 'HH:mm');
  return html`
    <section class="signature">
      <div class="signature-line">
        <img alt="${t('pdf.signature')}" src="${signatureDataUri}" />
      </div>
      <p><strong>${quotation.signerName}</strong></p>
      <p>${t('pdf.signedAt', {date, time})}</p>
    </section>
  `;
}

/** Returns a self-contained page in quotation.pdfLanguage, for `PdfRenderer`. */
export function renderQuotationHtml(document: QuotationDocument): string {
  const {quotation, company, photoDataUris} = document;
  const t = i18n.getFixedT(quotation.pdfLanguage);
  const context = {...document, ...createFormatters(quotation.pdfLanguage), t};
  const draftLabel = quotation.status === 'draft' && t('common.status.draft');
  const styles = renderQuotationStyles({
    colors: createThemeColors('light', company),
    footerText: joinDetails(company.name, quotation.number, draftLabel),
    pageNumberText: t('pdf.pageNumber', {page: '[page]', pages: '[pages]'}),
    photoDataUris: [...photoDataUris.values()],
  });

  return html`<!doctype html>
    <html lang="${LANGUAGE_TAGS[quotation.pdfLanguage]}">
      <head>
        <meta charset="utf-8" />
        <title>${t('pdf.title')} ${quotation.number}</title>
        ${styles}
      </head>
      <body>
        ${renderHeader(context)} ${renderSummary(context)} ${renderLines(context)}
        <footer>
          ${renderTotals(context)}
          <div class="closing">
            <div class="fill">
              ${quotation.notes && renderSection(t('pdf.notes'), quotation.notes)}
              ${quotation.terms && renderSection(t('pdf.terms'), quotation.terms)}
            </div>
            ${renderSignature(context)}
          </div>
        </footer>
      </body>
    </html>`.markup;
}
