import type { BrowserContext } from '@playwright/test';
import jsQR from 'jsqr';

const PIXELS_PER_POINT = 3;
/** The part of the page that holds the large label. jsQR cannot decode several codes at once. */
const LARGE_LABEL_HEIGHT_PT = 300;

/** Prints `html` to a PDF, rasterises it, and returns the text of the first label's QR code. */
export async function decodePrintedLabel(context: BrowserContext, html: string) {
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdfBytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pdfPage = await pdf.getPage(1);
  const viewport = pdfPage.getViewport({ scale: PIXELS_PER_POINT });
  const width = Math.floor(viewport.width);
  const height = LARGE_LABEL_HEIGHT_PT * PIXELS_PER_POINT;
  const { canvas, context: canvasContext } = pdf.canvasFactory.create(width, height);
  await pdfPage.render({ canvas, viewport }).promise;
  return jsQR(canvasContext.getImageData(0, 0, width, height).data, width, height)?.data;
}
