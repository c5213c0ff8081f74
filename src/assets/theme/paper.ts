/** The background of a PDF page, in both themes. */
export const PAPER_COLOR = '#FFFFFF';
