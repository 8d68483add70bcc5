import { PRINT_PAGE } from '@/infrastructure/services/documentServices';

/** WebKit prints 1.25 CSS pixels to the point. */
const PIXELS_PER_POINT = 1.25;
const RESOLUTION_SCALE = 2;

const { margin } = PRINT_PAGE;
const printableSize = {
  width: PRINT_PAGE.width - 2 * margin,
  height: PRINT_PAGE.height - 2 * margin,
};

/** Returns a JPEG data URL of the first page of `page`. */
async function rasterizePage(page: Document): Promise<string> {
  const width = printableSize.width * PIXELS_PER_POINT;
  const height = printableSize.height * PIXELS_PER_POINT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    style="background: white"><foreignObject width="100%" height="100%">
    ${new XMLSerializer().serializeToString(page.documentElement)}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = width * RESOLUTION_SCALE;
  canvas.height = height * RESOLUTION_SCALE;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** Stands in for WebKit's printer, which a web page cannot call: a picture of each `<section>`. */
export async function printRasterPdf(html: string): Promise<Uint8Array> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const page = new DOMParser().parseFromString(html, 'text/html');
  for (const section of [...page.querySelectorAll('section')]) {
    page.body.replaceChildren(section);
    const image = await pdf.embedJpg(await rasterizePage(page));
    pdf
      .addPage([PRINT_PAGE.width, PRINT_PAGE.height])
      .drawImage(image, { x: margin, y: margin, ...printableSize });
  }
  return pdf.save();
}
