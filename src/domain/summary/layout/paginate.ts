import type {
  Column,
  MonthGrid,
  Section,
  SummaryDocument,
  TableRow,
  TableSection,
} from '../document';
import {
  CONTENT_WIDTH,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  LINE_HEIGHT,
  MONTH_HEIGHT,
  MONTHS_PER_ROW,
  PAGE_HEIGHT,
  ROW_SPACING,
  SECTION_HEADING_HEIGHT,
  TITLE_HEIGHT,
  TOP_MARGIN,
} from './metrics';
import { sliceRow, wrapRow } from './wrapRow';
import { wrapText } from './wrapText';

/** A longer row may be split, and leaves at least this many lines behind. */
const MAX_UNSPLIT_LINE_COUNT = 6;

export interface PageRow extends TableRow {
  /** The first cell of the row whose text this continues. */
  continuedFrom?: string;
}

/** The part of a section that is on one page. */
export interface Fragment {
  isContinued: boolean;
  months: MonthGrid[];
  rows: PageRow[];
  section: Section;
}

interface Pagination {
  /** The height from the top of the header to the top of the footer. */
  bodyHeight: number;
  pages: Fragment[][];
}

export function hasColumnHeadings(columns: readonly Column[]): boolean {
  return columns.some(({ heading }) => heading !== '');
}

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + ROW_SPACING;
}

function estimateTextHeight(text: string): number {
  return wrapText(text, CONTENT_WIDTH).length * LINE_HEIGHT;
}

/** The height of what a section repeats at the top of each fragment. */
function estimateHeadingHeight(section: Section): number {
  const columns = 'columns' in section ? section.columns : [];
  const cells = columns.map(({ heading }) => heading);
  return (
    SECTION_HEADING_HEIGHT +
    estimateTextHeight(section.description ?? '') +
    (hasColumnHeadings(columns)
      ? getRowHeight(wrapRow({ cells }, columns).lineCount)
      : 0)
  );
}

class PageWriter {
  readonly pages: Fragment[][] = [];
  freeHeight = 0;
  private fragment: Fragment | null = null;
  private page: Fragment[] = [];

  constructor(private readonly capacity: number) {
    this.startPage();
    this.freeHeight -= TITLE_HEIGHT;
  }

  startPage(): void {
    this.page = [];
    this.pages.push(this.page);
    this.freeHeight = this.capacity;
  }

  /**
   * Takes `height` pixels for `section`, on a new page if necessary. A heading
   * is placed together with the content under it, so it never ends a page.
   */
  allocate(section: Section, height: number): Fragment {
    const current = this.fragment?.section === section ? this.fragment : null;
    if (current && height <= this.freeHeight) {
      this.freeHeight -= height;
      return current;
    }
    const totalHeight = estimateHeadingHeight(section) + height;
    if (current || section.startsPage || totalHeight > this.freeHeight) {
      this.startPage();
    }
    this.freeHeight -= totalHeight;
    this.fragment = { isContinued: !!current, months: [], rows: [], section };
    this.page.push(this.fragment);
    return this.fragment;
  }
}

function placeRow(
  writer: PageWriter,
  section: TableSection,
  row: TableRow,
): void {
  const wrappedRow = wrapRow(row, section.columns);
  const { lineCount } = wrappedRow;
  if (lineCount <= MAX_UNSPLIT_LINE_COUNT) {
    writer.allocate(section, getRowHeight(lineCount)).rows.push(row);
    return;
  }
  let start = 0;
  while (start < lineCount) {
    const continuedFrom = start > 0 ? row.cells[0] : undefined;
    const labelLineCount = start > 0 ? 1 : 0;
    const minCount = Math.min(lineCount - start, MAX_UNSPLIT_LINE_COUNT);
    const fragment = writer.allocate(
      section,
      getRowHeight(labelLineCount + minCount),
    );
    const extraCount = Math.min(
      lineCount - start - minCount,
      Math.max(0, Math.floor(writer.freeHeight / LINE_HEIGHT)),
    );
    writer.freeHeight -= extraCount * LINE_HEIGHT;
    const end = start + minCount + extraCount;
    fragment.rows.push({ ...sliceRow(wrappedRow, start, end), continuedFrom });
    start = end;
  }
}

function placeSection(writer: PageWriter, section: Section): void {
  if (('rows' in section ? section.rows : section.months).length === 0) {
    writer.allocate(section, getRowHeight(1));
  } else if ('rows' in section) {
    for (const row of section.rows) {
      placeRow(writer, section, row);
    }
  } else {
    const { months } = section;
    for (let index = 0; index < months.length; index += MONTHS_PER_ROW) {
      writer
        .allocate(section, MONTH_HEIGHT)
        .months.push(...months.slice(index, index + MONTHS_PER_ROW));
    }
  }
}

/** `heightTolerance` is the fraction of each sheet to leave empty. */
export function paginateDocument(
  { sections, subject }: SummaryDocument,
  heightTolerance: number,
): Pagination {
  const bodyHeight =
    Math.floor(PAGE_HEIGHT * (1 - heightTolerance)) -
    TOP_MARGIN -
    FOOTER_HEIGHT;
  const writer = new PageWriter(
    bodyHeight - HEADER_HEIGHT - estimateTextHeight(subject),
  );
  for (const section of sections) {
    placeSection(writer, section);
  }
  return { bodyHeight, pages: writer.pages };
}
