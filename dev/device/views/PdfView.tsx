import {getDocument, GlobalWorkerOptions, type PDFPageProxy} from 'pdfjs-dist';
import pdfWorkerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, useState, type UIEvent} from 'react';

import type {PdfViewProps} from '../../../src/services/DeviceViews';

GlobalWorkerOptions.workerSrc = pdfWorkerUrl;

const RENDER_SCALE = 2;

async function drawPage(page: PDFPageProxy, canvas: HTMLCanvasElement): Promise<void> {
  const viewport = page.getViewport({scale: RENDER_SCALE});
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
  const {width, height} = page.getViewport({scale: RENDER_SCALE});

  useEffect(() => {
    const canvas = canvasRef.current!;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        // Closing the document rejects a drawing in progress.
        drawPage(page, canvas).catch(console.info);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return <canvas ref={canvasRef} width={width} height={height} />;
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
