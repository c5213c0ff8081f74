import {
  CELL_GAP,
  CONTENT_WIDTH,
  FONT_SIZE,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  LINE_HEIGHT,
  MONTH_HEIGHT,
  MONTHS_PER_ROW,
  PAGE_WIDTH,
  ROW_SPACING,
  SECTION_HEADING_HEIGHT,
  SIDE_MARGIN,
  TITLE_HEIGHT,
  TOP_MARGIN,
  WEEK_HEIGHT,
} from './metrics';

const MONTH_GAP = 24;
const MONTH_WIDTH =
  (CONTENT_WIDTH - MONTH_GAP * (MONTHS_PER_ROW - 1)) / MONTHS_PER_ROW;

// No box that holds user text has a maximum height or hides its overflow, so an
// underestimate adds a sheet, which the page count reveals. Meaning is never
// carried by a background, because iOS may not print one.
export const STYLESHEET = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; }
body { width: ${PAGE_WIDTH}px; margin: 0 auto; color: black; font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word; tab-size: 2; }
.page { padding: ${TOP_MARGIN}px ${SIDE_MARGIN}px 0; }
.page + .page { page-break-before: always; }
.line { display: flex; justify-content: space-between; }
header { padding-bottom: ${HEADER_HEIGHT - LINE_HEIGHT - 1}px; border-bottom: 1px solid black; }
footer { height: ${FOOTER_HEIGHT - 8}px; margin-top: 8px; padding-top: 4px; border-top: 1px solid black; }
h1 { height: ${TITLE_HEIGHT}px; padding-top: 16px; font-size: 22px; line-height: 28px; }
h2 { height: ${SECTION_HEADING_HEIGHT}px; padding-top: 16px; font-size: 13px; line-height: 18px; }
h2 span { color: dimgray; font-weight: normal; }
p { color: dimgray; white-space: pre-wrap; }
.empty { padding-top: ${ROW_SPACING}px; color: black; font-style: italic; }
table { width: ${CONTENT_WIDTH}px; border-spacing: 0; table-layout: fixed; }
th, td { padding-right: ${CELL_GAP}px; text-align: left; vertical-align: top; white-space: pre-wrap; unicode-bidi: plaintext; }
tbody tr:first-child td, th { padding-top: ${(ROW_SPACING - 1) / 2}px; }
tbody tr:last-child td, th { padding-bottom: ${(ROW_SPACING - 1) / 2}px; border-bottom: 1px solid gainsboro; }
th { border-bottom-color: black; font-size: ${FONT_SIZE - 1}px; }
.numeric { padding-right: 0; padding-left: ${CELL_GAP}px; text-align: right; }
.label { color: dimgray; font-style: italic; }
.total td { font-weight: bold; }
.months { display: flex; }
.month { width: ${MONTH_WIDTH}px; height: ${MONTH_HEIGHT}px; padding-top: ${MONTH_HEIGHT - 8 * WEEK_HEIGHT}px; line-height: ${WEEK_HEIGHT - 1}px; }
.month + .month { margin-left: ${MONTH_GAP}px; }
h3 { height: ${WEEK_HEIGHT}px; font-size: ${FONT_SIZE}px; }
.days { display: grid; grid-auto-rows: ${WEEK_HEIGHT}px; grid-template-columns: repeat(7, ${MONTH_WIDTH / 7}px); }
.days div { display: flex; border: solid gainsboro; border-width: 0 1px 1px 0; white-space: nowrap; }
.days .weekday { justify-content: center; border-color: transparent transparent black; color: dimgray; font-size: 9px; }
.days small { width: 12px; margin-right: 3px; color: dimgray; font-size: 9px; text-align: right; }
.days .N { font-weight: normal; }
.days .M { text-decoration: underline; }
`;
