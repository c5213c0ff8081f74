// CSS pixels, 96 to the inch. The stylesheet and the paginator share these.

export const PAGE_WIDTH = 816;
export const PAGE_HEIGHT = 1056;
export const SIDE_MARGIN = 48;
export const TOP_MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_GAP = 8;
/** A row's vertical padding and its 1 px border. */
export const ROW_SPACING = 5;

/** The header without its subject lines. */
export const HEADER_HEIGHT = 22;
export const FOOTER_HEIGHT = 28;
export const TITLE_HEIGHT = 44;
export const SECTION_HEADING_HEIGHT = 36;

export const MONTHS_PER_ROW = 3;
export const WEEK_HEIGHT = 16;
/** A title, the weekday letters, six weeks and a gap. */
export const MONTH_HEIGHT = 8 * WEEK_HEIGHT + 10;

/**
 * The fraction of each sheet that is left empty, for each attempt in turn. The
 * first is the bottom margin. The others absorb glyphs wider than estimated.
 */
export const HEIGHT_TOLERANCES = [0.035, 0.12, 0.35, 0.6] as const;
