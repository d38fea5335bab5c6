import type {ThemeColors} from '../theme/tokens';
import {quoteCssString, type SafeHtml} from './html';

type StyleOptions = {
  colors: ThemeColors;
  footerText: string;
  /** Contains the placeholders `[page]` and `[pages]`. */
  pageNumberText: string;
  /** The entry at index N becomes the class `photo-N`, so lines that share a photo embed it once. */
  photoDataUris: readonly string[];
};

const NO_PHOTO_RULES = '.photo { display: none; } td.line-note { padding-left: 23pt; }';

function renderPageNumberContent(pageNumberText: string): string {
  return pageNumberText
    .split(/\[(pages?)\]/)
    .map((part, index) => (index % 2 === 0 ? quoteCssString(part) : `counter(${part})`))
    .join(' ');
}

/** The side margins are body padding, because iOS may ignore the margins of `@page`. */
export function renderQuotationStyles({
  colors,
  footerText,
  pageNumberText,
  photoDataUris,
}: StyleOptions): SafeHtml {
  const fontFamily = '-apple-system, Roboto, Inter, "Helvetica Neue", Arial, sans-serif';
  const footerStyle = `font: 7.5pt ${fontFamily}; color: ${colors.textMuted};`;
  const photoRules = photoDataUris.map(
    (dataUri, index) => `.photo-${index} { background-image: url(${quoteCssString(dataUri)}); }`,
  );

  const css = `
    @page {
      size: A4;
      margin: 14mm 0 18mm;
      @bottom-left { content: ${quoteCssString(footerText)}; padding-left: 14mm; ${footerStyle} }
      @bottom-right {
        content: ${renderPageNumberContent(pageNumberText)};
        padding-right: 14mm;
        white-space: nowrap;
        ${footerStyle}
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
      padding: 0 14mm;
      font: 9pt/1.45 ${fontFamily};
      font-variant-ligatures: none;
      color: ${colors.text};
      overflow-wrap: break-word;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    h2, th {
      font-size: 7pt;
      font-weight: 600;
      text-transform: uppercase;
      color: ${colors.textMuted};
    }
    h2:lang(zh), th:lang(zh) { font-size: 8.5pt; }
    h2 { margin-bottom: 1pt; break-after: avoid; }
    .muted { color: ${colors.textMuted}; }
    .multiline { white-space: pre-wrap; }
    .fill { flex: 1; min-width: 0; }

    header {
      display: flex;
      align-items: center;
      gap: 10pt;
      padding-bottom: 14pt;
      border-bottom: 2pt solid ${colors.brand};
    }
    .logo { max-width: 120pt; max-height: 50pt; }
    .company-name { font-size: 14pt; font-weight: 700; line-height: 1.3; }
    .title { max-width: 40%; text-align: right; }
    h1 { font-size: 22pt; line-height: 1.2; color: ${colors.accent}; }
    .draft-notice {
      margin-top: 10pt;
      padding: 6pt 10pt;
      border-radius: 6pt;
      font-weight: 600;
      color: ${colors.amber};
      background: ${colors.amberSoft};
    }

    .summary { display: flex; gap: 24pt; margin: 20pt 0 18pt; }
    .client-name { font-size: 11.5pt; font-weight: 700; }
    dl { display: grid; grid-template-columns: fit-content(35%) minmax(0, 1fr); gap: 0 10pt; margin-top: 4pt; }
    dt { color: ${colors.textMuted}; }
    .facts { display: grid; grid-template-columns: repeat(2, 92pt); gap: 10pt 8pt; align-content: start; text-align: right; }

    table { width: 100%; border-collapse: collapse; }
    tbody { break-inside: avoid; border-bottom: 0.75pt solid ${colors.border}; }
    th, td { padding: 6pt 0 6pt 18pt; text-align: right; white-space: nowrap; }
    th:first-child, td:first-child { width: 100%; max-width: 0; padding-left: 0; text-align: left; }
    th { border-bottom: 0.75pt solid ${colors.border}; }
    .item { display: flex; align-items: center; gap: 9pt; white-space: normal; }
    .line-number { flex: none; min-width: 14pt; font-size: 8pt; }
    .photo {
      flex: none;
      align-self: flex-start;
      width: 40pt;
      height: 40pt;
      border-radius: 6pt;
      background: ${colors.surfaceRaised} center / cover no-repeat;
    }
    .unit { display: inline-block; width: max-content; max-width: 50pt; white-space: normal; }
    td.line-note { padding: 0 0 7pt 72pt; color: ${colors.gray}; }
    ${photoRules.length > 0 ? photoRules.join('\n') : NO_PHOTO_RULES}

    footer { break-inside: avoid; }
    .totals { width: fit-content; min-width: 44%; margin: 14pt 0 0 auto; break-inside: avoid; }
    .totals p { display: flex; justify-content: space-between; gap: 18pt; padding: 2.5pt 0; }
    .totals .total {
      margin-top: 4pt;
      padding-top: 7pt;
      border-top: 0.75pt solid ${colors.border};
      font-size: 13pt;
      font-weight: 700;
      color: ${colors.accent};
    }

    .closing { display: flex; align-items: flex-end; gap: 30pt; margin-top: 10pt; }
    .closing section { margin-top: 16pt; }
    .signature { flex: none; width: 38%; break-inside: avoid; }
    .signature-line { height: 64pt; margin-bottom: 4pt; border-bottom: 0.75pt solid ${colors.textMuted}; }
    .signature img { width: 100%; height: 60pt; object-fit: contain; object-position: left bottom; }
  `;
  return {markup: `<style>${css}</style>`};
}
