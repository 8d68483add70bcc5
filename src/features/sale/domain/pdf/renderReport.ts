import type { AppendixFile } from './appendices';
import { createDeductionTables } from './deductionTables';
import { type Html, html } from './html';
import { renderOwnerPages } from './ownerPages';
import { listHomeFacts, renderHeader } from './pageHeader';
import { paginateTables } from './paginateTables';
import {
  createAppendixTable,
  createExclusionTable,
  createProblemTable,
  type ProblemsByAttachmentId,
} from './referenceTables';
import { renderDocument } from './renderDocument';
import { getVolumeName, type SaleReport } from './saleReport';
import { renderSummaryPage } from './summaryPage';
import { renderTable, type Table } from './table';
import { DOCUMENT_TITLE, formatNumberRange, joinParts } from './wording';
import { createYearTable } from './yearTable';

function renderTablePages(tables: readonly Table[]): Html[] {
  return paginateTables(tables).map((parts) => html`${parts.map(renderTable)}`);
}

/** Returns the HTML of the pages that precede the appendices in the first volume. */
export function renderReport(report: SaleReport, problems: ProblemsByAttachmentId): string {
  return renderDocument([
    renderSummaryPage(report, problems.size),
    ...renderTablePages([createYearTable(report), ...createDeductionTables(report)]),
    ...renderOwnerPages(report),
    ...renderTablePages([
      createExclusionTable(report),
      createProblemTable(report, problems),
      createAppendixTable(report),
    ]),
  ]);
}

/** Returns the HTML of the first page of a later volume. */
export function renderVolumeCover(report: SaleReport, volumeIndex: number): string {
  const numbers = (report.volumes[volumeIndex] ?? []).map(({ appendix }) => appendix.number);
  const subtitle = joinParts(['Kvitton och fakturor', getVolumeName(report, volumeIndex)]);
  return renderDocument([
    renderHeader(DOCUMENT_TITLE, subtitle, [
      ...listHomeFacts(report),
      ['Innehåll', `Bilaga ${formatNumberRange(numbers)}. Förteckningen finns i del 1.`],
      ['Upprättat', `${report.createdOn} med Stomme`],
    ]),
  ]);
}

/**
 * Returns the HTML of one page for each photo, blank below its caption. The printer sets the
 * captions, because pdf-lib's standard fonts cannot encode most of Unicode.
 */
export function renderPhotoCaptions(photos: readonly AppendixFile[]): string {
  return renderDocument(
    photos.map(({ appendix, attachment }) => {
      const fileCount = appendix.attachments.length;
      const fileNumber = appendix.attachments.indexOf(attachment) + 1;
      const position = fileCount > 1 ? ` (${fileNumber} av ${fileCount})` : '';
      return html`<div class="caption">
        <h2>Bilaga ${appendix.number}${position} · ${appendix.title}</h2>
        <p class="muted">${appendix.details}</p>
      </div>`;
    }),
  );
}
