import {getDocument, GlobalWorkerOptions, type PageViewport, type PDFPageProxy} from 'pdfjs-dist';
import pdfWorkerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useMemo, useRef, useState, type UIEvent} from 'react';
import {useWindowDimensions} from 'react-native';

import type {PdfViewProps} from '../../../src/services/DeviceViews';

GlobalWorkerOptions.workerSrc = pdfWorkerUrl;

const MAX_RENDER_SCALE = 2;

/** The browser drops strokes of a canvas that it reduces to less than half. */
function getRenderViewport(page: PDFPageProxy, windowWidth: number): PageViewport {
  const pageWidth = page.getViewport({scale: 1}).width;
  return page.getViewport({scale: Math.min(MAX_RENDER_SCALE, (2 * windowWidth) / pageWidth)});
}

async function drawPage(
  page: PDFPageProxy,
  viewport: PageViewport,
  canvas: HTMLCanvasElement,
): Promise<void> {
  await page.render({canvasContext: canvas.getContext('2d')!, viewport}).promise;

  // The fallback content gives the page's text to screen readers and tests.
  const {items} = await page.getTextContent();
  canvas.textContent = items
    .filter(item => 'str' in item)
    .map(item => (item.hasEOL ? `${item.str}\n` : item.str))
    .join('');
}

/** Draws the page when it first scrolls into view. */
function PdfPage({page}: {page: PDFPageProxy}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const windowWidth = useWindowDimensions().width;
  const viewport = useMemo(() => getRenderViewport(page, windowWidth), [page, windowWidth]);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        // Closing the document rejects a drawing in progress.
        drawPage(page, viewport, canvas).catch(console.info);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, viewport]);

  return (
    <canvas key={windowWidth} ref={canvasRef} width={viewport.width} height={viewport.height} />
  );
}

export function PdfView({uri, onPageChange, onError}: PdfViewProps) {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onPageChange?.(1, loadedPages.length);
  });

  useEffect(() => {
    const loadingTask = getDocument(uri);
    loadingTask.promise
      .then(pdf =>
        Promise.all(Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1))),
      )
      .then(loadedPages => handleLoad(loadedPages))
      .catch(() => {
        if (!loadingTask.destroyed) {
          handleError();
        }
      });
    return () => {
      loadingTask.destroy();
    };
  }, [uri]);

  function handleScroll({currentTarget}: UIEvent<HTMLElement>) {
    const {scrollTop, scrollHeight, clientHeight} = currentTarget;
    const scrollFraction = scrollTop / (scrollHeight - clientHeight);
    onPageChange?.(1 + Math.round(scrollFraction * (pages.length - 1)), pages.length);
  }

  return (
    <div className="device-view pdf-view" data-testid="pdf-view" onScroll={handleScroll}>
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}
