import type { LocalMonth } from '../time/localDate';

// The content of a summary, without page breaks. Every string is plain text.

export interface Column {
  /** A table whose headings are all empty has no heading row. */
  heading: string;
  isNumeric?: boolean;
  /** CSS pixels. A table's widths add up to `CONTENT_WIDTH`. */
  width: number;
}

export interface TableRow {
  cells: string[];
  isTotal?: boolean;
  /** Printed under the cells, across every column but the first. */
  note?: string | null;
}

export interface DayCell {
  isBackfilled: boolean;
  /** Empty on a day with nothing to report. */
  letter: string;
}

export interface MonthGrid {
  /** One for each day of the month, from the first. */
  days: DayCell[];
  month: LocalMonth;
}

interface SectionBase {
  description?: string;
  startsPage?: boolean;
  title: string;
}

export interface TableSection extends SectionBase {
  columns: Column[];
  rows: TableRow[];
}

export interface CalendarSection extends SectionBase {
  months: MonthGrid[];
}

export type Section = CalendarSection | TableSection;

export interface SummaryDocument {
  /** The footer's "Generated ..." text. */
  generatedText: string;
  sections: Section[];
  /** The header's name, case number and date range. */
  subject: string;
}
