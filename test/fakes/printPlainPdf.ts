import { PRINT_PAGE } from '@/infrastructure/services/documentServices';

const FONT_SIZE = 8;
const LINE_HEIGHT = 11;

function extractText(html: string): string {
  return html
    .replace(/\s+/g, ' ')
    .replace(/<\/(tr|p|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/[^\n -~\u00a1-\u00ff]/g, ' ')
    .replace(/ +/g, ' ');
}

/** Stands in for WebKit's printer: one page of unstyled Latin-1 text for each `<section>`. */
export async function printPlainPdf(html: string): Promise<Uint8Array> {
  const { PDFDocument, StandardFonts } = await import('@cantoo/pdf-lib');
  const { width, height, margin } = PRINT_PAGE;
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const section of html.match(/<section[^]*?<\/section>/g) ?? []) {
    pdf.addPage([width, height]).drawText(extractText(section), {
      x: margin,
      y: height - margin,
      font,
      size: FONT_SIZE,
      lineHeight: LINE_HEIGHT,
    });
  }
  return pdf.save();
}
