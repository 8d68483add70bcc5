const PAGE_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 210 297">
    <rect width="210" height="297" fill="white" />
    <path d="M24 36h70M130 236h56" stroke="#333" stroke-width="12" />
    <path d="M24 68h48M24 82h60M130 68h56M24 130h162M24 150h162M24 170h162M24 190h100"
      stroke="#999" stroke-width="5" />
  </svg>`;

/** A browser cannot rasterize a PDF, so every PDF gets the same drawing of an invoice. */
export async function drawPdfThumbnail(): Promise<string> {
  return `data:image/svg+xml,${encodeURIComponent(PAGE_SVG)}`;
}
