import {
  clip,
  degrees,
  endPath,
  grayscale,
  type PDFFont,
  type PDFImage,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  reduceRotation,
} from '@cantoo/pdf-lib';

import { PRINT_PAGE } from '@/infrastructure/services/documentServices';

import { layOutPhoto } from '../../domain/pdf/layOutPhoto';

const CAPTION_HEIGHT = 46;
const FOOTER_FONT_SIZE = 8;
const FOOTER_BASELINE = 20;

const PHOTO_FRAME = {
  x: PRINT_PAGE.margin,
  y: PRINT_PAGE.margin,
  width: PRINT_PAGE.width - 2 * PRINT_PAGE.margin,
  height: PRINT_PAGE.height - 2 * PRINT_PAGE.margin - CAPTION_HEIGHT,
};

/** Draws `photo` below the caption of a printed page. */
export function drawPhoto(page: PDFPage, photo: PDFImage): void {
  for (const column of layOutPhoto(photo, PHOTO_FRAME)) {
    const { x, y, width, height } = column.clip;
    page.pushOperators(pushGraphicsState(), rectangle(x, y, width, height), clip(), endPath());
    page.drawImage(photo, column.photo);
    page.pushOperators(popGraphicsState());
  }
}

/** Draws `text` at the bottom right of the page as it is displayed, whatever its rotation. */
export function drawFooter(page: PDFPage, font: PDFFont, text: string): void {
  const { x, y, width, height } = page.getCropBox();
  const rotation = reduceRotation(page.getRotation().angle);
  const inset = PRINT_PAGE.margin + font.widthOfTextAtSize(text, FOOTER_FONT_SIZE);
  const positions = {
    0: { x: x + width - inset, y: y + FOOTER_BASELINE },
    90: { x: x + width - FOOTER_BASELINE, y: y + height - inset },
    180: { x: x + inset, y: y + height - FOOTER_BASELINE },
    270: { x: x + FOOTER_BASELINE, y: y + inset },
  };
  page.drawText(text, {
    ...positions[rotation],
    rotate: degrees(rotation),
    font,
    size: FOOTER_FONT_SIZE,
    color: grayscale(0.33),
  });
}
