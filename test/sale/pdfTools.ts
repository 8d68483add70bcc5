import { execFile, execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { PRINT_PAGE } from '@/infrastructure/services/documentServices';

import { findChromium, QUIET_CHROMIUM_FLAGS } from '../../e2e/chromium';

const { width, height, margin } = PRINT_PAGE;

// WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, and WebKit repeats no `thead`.
const WEBKIT_EMULATION = `<style>
  @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
  html { zoom: ${0.8 / 0.75}; }
  thead { display: table-row-group; }
</style>`;

/** A `printPdf` with a real layout engine: the Chromium on `PATH`. */
export async function printWithChromium(html: string): Promise<Uint8Array> {
  const directory = await mkdtemp(join(tmpdir(), 'stomme-print-'));
  const htmlPath = join(directory, 'input.html');
  const pdfPath = join(directory, 'output.pdf');
  try {
    await writeFile(htmlPath, html.replace('</head>', `${WEBKIT_EMULATION}</head>`));
    await promisify(execFile)(findChromium(), [
      '--headless',
      ...QUIET_CHROMIUM_FLAGS,
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
      `--user-data-dir=${join(directory, 'profile')}`,
      '--no-pdf-header-footer',
      `--print-to-pdf=${pdfPath}`,
      pathToFileURL(htmlPath).href,
    ]);
    return new Uint8Array(await readFile(pdfPath));
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Returns the text of each page, row by row and with single spaces. */
export function extractPageTexts(pdf: Uint8Array): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' ').trim());
}

/** Returns the page number of each image. */
export function listImagePageNumbers(pdf: Uint8Array): number[] {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return (table.match(/^ *\d+/gm) ?? []).map(Number);
}

/** Returns a JPEG of the first page. */
export function rasterizePdf(pdf: Uint8Array): Uint8Array {
  const options = ['-jpeg', '-singlefile', '-r', '100', '-'];
  return new Uint8Array(execFileSync('pdftoppm', options, { input: pdf }));
}
