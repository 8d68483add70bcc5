/** Recognized text with its position. Coordinates are 0–1 of the page, origin top left. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The boxes of one photo or PDF page, in no particular order. */
export interface TextPage {
  boxes: TextBox[];
  /** Page width divided by page height. */
  aspectRatio: number;
}
