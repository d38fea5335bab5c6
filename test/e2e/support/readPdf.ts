/** Returns the text of each page, with single spaces, and the number of images on all pages. */
export async function readPdf(content: Buffer) {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({data: new Uint8Array(content)}).promise;
  const pageTexts: string[] = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const {items} = await page.getTextContent({disableNormalization: true});
    const parts = items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pageTexts.push(parts.join('').replace(/\s+/g, ' '));
    const {fnArray} = await page.getOperatorList();
    imageCount += fnArray.filter(operator => operator === OPS.paintImageXObject).length;
  }
  await document.destroy();
  return {pageTexts, text: pageTexts.join(' '), imageCount};
}
