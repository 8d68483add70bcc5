import { isHeaderRow, isValueCell } from '../tables/headerRow';

export interface CellLine {
  cells: string[];
  y: number;
  rowNumber?: number;
}

/** Lines within a cell lie at most this share of the row pitch apart, given any cell padding. */
const MAX_WRAP_PITCH_SHARE = 0.88;
/** Without padding, wrapped lines are as far apart as rows, and only their text tells. */
const MAX_UNPADDED_PITCH_SHARE = 1.15;

function hasValue(line: CellLine): boolean {
  return line.cells.some(isValueCell);
}

/** The distance between two rows of one line each, or failing those, the larger distances. */
function estimateRowPitch(lines: readonly CellLine[]): number {
  const gaps = lines.slice(1).map((line, index) => {
    const previous = lines[index] ?? line;
    return { size: line.y - previous.y, isBetweenRows: hasValue(previous) && hasValue(line) };
  });
  const rowGaps = gaps.filter((gap) => gap.isBetweenRows);
  const sizes = (rowGaps.length > 0 ? rowGaps : gaps).map((gap) => gap.size).sort((a, b) => a - b);
  return sizes[Math.floor(sizes.length * (rowGaps.length > 0 ? 0.4 : 0.75))] ?? 0;
}

/** True when text in `lower` goes on from the text above it, by a lower-case start or a comma. */
function continuesSentence(upper: CellLine, lower: CellLine): boolean {
  return lower.cells.some((cell, index) => {
    const above = upper.cells[index] ?? '';
    if (cell === '' || above === '' || isValueCell(cell) || isValueCell(above)) return false;
    return /^(?:[\p{Ll}&(]|AB$)/u.test(cell) || /(?:[,&-]| och| and)$/.test(above);
  });
}

/** A row has one date and one amount, and a header never shares a row with values. */
function canJoin(row: CellLine, line: CellLine): boolean {
  if (row.rowNumber !== undefined && line.rowNumber !== undefined) return false;
  const [rowHasValue, lineHasValue] = [hasValue(row), hasValue(line)];
  if (rowHasValue && lineHasValue) {
    return row.cells.every((cell, index) => !isValueCell(cell) || !line.cells[index]);
  }
  return rowHasValue ? !isHeaderRow(line.cells) : !lineHasValue || !isHeaderRow(row.cells);
}

/** Joins the lines of wrapped text to their row, whether it is aligned top, middle or bottom. */
export function joinWrappedLines(lines: readonly CellLine[]): CellLine[] {
  const pitch = estimateRowPitch(lines);
  const rows: CellLine[] = [];
  lines.forEach((line, index) => {
    const row = rows.at(-1);
    const gap = line.y - (lines[index - 1]?.y ?? -Infinity);
    const isWrapped =
      row !== undefined &&
      (gap < MAX_WRAP_PITCH_SHARE * pitch ||
        (gap < MAX_UNPADDED_PITCH_SHARE * pitch &&
          !(hasValue(row) && hasValue(line)) &&
          continuesSentence(row, line)));
    if (!row || !isWrapped || !canJoin(row, line)) {
      rows.push({ ...line });
      return;
    }
    row.cells = row.cells.map((cell, cellIndex) => `${cell} ${line.cells[cellIndex] ?? ''}`.trim());
    row.rowNumber ??= line.rowNumber;
  });
  return rows;
}
