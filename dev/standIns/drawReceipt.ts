import type { TextPage } from '@/lib/textBox';
import { createTextPage } from '@test/receipts/createTextPage';

import { embedText } from './embeddedText';

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 1200;
const TEXT_AREA = { maxWidth: 520, maxHeight: 700 };
const PAPER_MARGIN = 44;
const TILT_RADIANS = -0.015;

function drawTable(context: OffscreenCanvasRenderingContext2D): void {
  const gradient = context.createLinearGradient(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  gradient.addColorStop(0, '#A98560');
  gradient.addColorStop(1, '#6F5238');
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  for (let x = 0; x < PHOTO_WIDTH; x += 7) {
    context.fillStyle = `rgba(60, 36, 16, ${0.06 * (1 + Math.sin(x * x))})`;
    context.fillRect(x, 0, 3, PHOTO_HEIGHT);
  }
}

function drawPaper(context: OffscreenCanvasRenderingContext2D, page: TextPage): void {
  const width = Math.min(TEXT_AREA.maxWidth, TEXT_AREA.maxHeight * page.aspectRatio);
  const height = width / page.aspectRatio;
  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2);
  context.rotate(TILT_RADIANS);
  context.translate(-width / 2, -height / 2);
  context.shadowColor = 'rgba(0, 0, 0, 0.45)';
  context.shadowBlur = 30;
  context.fillStyle = '#FBFAF6';
  const margins = 2 * PAPER_MARGIN;
  context.fillRect(-PAPER_MARGIN, -PAPER_MARGIN, width + margins, height + margins);
  context.shadowColor = 'transparent';
  context.fillStyle = '#26262B';
  context.textBaseline = 'top';
  for (const box of page.boxes) {
    context.font = `${box.y === 0 ? 'bold ' : ''}${box.height * height}px monospace`;
    context.fillText(box.text, box.x * width, box.y * height, box.width * width);
  }
}

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns a JPEG of `printedText` on paper, which the stand-in recognizer can read. */
export async function drawReceipt(printedText: string): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The browser provides no 2D canvas context');
  const page = createTextPage(printedText);
  drawTable(context);
  drawPaper(context, page);
  return embedText(await encodeJpeg(canvas), { pages: [page] });
}
