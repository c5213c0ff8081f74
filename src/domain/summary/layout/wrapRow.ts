import type { Column, TableRow } from '../document';
import { CELL_GAP, CONTENT_WIDTH } from './metrics';
import { wrapText } from './wrapText';

/** A row's estimated lines: those of its tallest cell, then its note's. */
interface WrappedRow {
  cellLineCount: number;
  cellLines: string[][];
  lineCount: number;
  noteLines: string[];
}

export function wrapRow(row: TableRow, columns: readonly Column[]): WrappedRow {
  const cellLines = columns.map(({ width }, index) =>
    wrapText(row.cells[index] ?? '', width - CELL_GAP),
  );
  const cellLineCount = Math.max(...cellLines.map((lines) => lines.length));
  const noteLines = row.note
    ? wrapText(row.note, CONTENT_WIDTH - (columns[0]?.width ?? 0) - CELL_GAP)
    : [];
  return {
    cellLineCount,
    cellLines,
    lineCount: cellLineCount + noteLines.length,
    noteLines,
  };
}

/** The text from line `start` up to, but not including, line `end`. */
export function sliceRow(
  { cellLineCount, cellLines, noteLines }: WrappedRow,
  start: number,
  end: number,
): TableRow {
  const toNoteIndex = (index: number): number =>
    Math.max(0, index - cellLineCount);
  return {
    cells: cellLines.map((lines) => lines.slice(start, end).join('')),
    note: noteLines.slice(toNoteIndex(start), toNoteIndex(end)).join(''),
  };
}
