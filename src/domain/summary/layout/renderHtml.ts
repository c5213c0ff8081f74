import { formatMonth, formatShortWeekday } from '../../format/dates';
import { ALL_WEEKDAYS, getWeekday } from '../../time/localDate';
import type { Column, MonthGrid, SummaryDocument } from '../document';
import { MONTHS_PER_ROW } from './metrics';
import {
  hasColumnHeadings,
  paginateDocument,
  type Fragment,
  type PageRow,
} from './paginate';
import { STYLESHEET } from './stylesheet';

const DISCLAIMER = 'Personal record — not an official document';
const TITLE = 'Supervision summary';

// The renderer's web view runs scripts, so the policy backs up the escaping.
const HEAD = `<head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no">
<title>Daykeep summary</title><style>${STYLESHEET}</style></head>`;

const WEEKDAY_HEADINGS = ALL_WEEKDAYS.map(
  (weekday) => `<div class="weekday">${formatShortWeekday(weekday)}</div>`,
).join('');

interface SummaryHtml {
  html: string;
  /** The number of sheets that `html` must print on. */
  pageCount: number;
}

/** For text nodes. User text never goes into an attribute. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCells(
  tag: 'td' | 'th',
  cells: readonly string[],
  columns: readonly Column[],
): string {
  const html = cells.map((text, index) => {
    const attributes = columns[index]?.isNumeric ? ' class="numeric"' : '';
    return `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;
  });
  return `<tr>${html.join('')}</tr>`;
}

function renderRow(row: PageRow, columns: readonly Column[]): string {
  const { cells, continuedFrom, isTotal, note } = row;
  const continuationHtml = continuedFrom
    ? `<tr><td class="label" colspan="${columns.length}">${escapeHtml(continuedFrom)} (continued)</td></tr>`
    : '';
  const noteHtml = note
    ? `<tr><td class="label">Note</td><td colspan="${columns.length - 1}">${escapeHtml(note)}</td></tr>`
    : '';
  return `<tbody${isTotal ? ' class="total"' : ''}>${continuationHtml}${renderCells('td', cells, columns)}${noteHtml}</tbody>`;
}

function renderTable(
  rows: readonly PageRow[],
  columns: readonly Column[],
): string {
  const widths = columns.map(({ width }) => `<col style="width:${width}px">`);
  const headings = columns.map(({ heading }) => heading);
  const head = hasColumnHeadings(columns)
    ? `<thead>${renderCells('th', headings, columns)}</thead>`
    : '';
  const body = rows.map((row) => renderRow(row, columns));
  return `<table>${widths.join('')}${head}${body.join('')}</table>`;
}

function renderMonth({ days, month }: MonthGrid): string {
  const leadingCells = '<div></div>'.repeat(getWeekday(`${month}-01`));
  const dayCells = days.map(
    ({ isBackfilled, letter }, index) =>
      `<div><small>${index + 1}</small><b class="${letter}">${letter}</b>${isBackfilled ? '*' : ''}</div>`,
  );
  return `<div class="month"><h3>${formatMonth(month)}</h3><div class="days">${WEEKDAY_HEADINGS}${leadingCells}${dayCells.join('')}</div></div>`;
}

function renderMonths(months: readonly MonthGrid[]): string {
  let html = '';
  for (let index = 0; index < months.length; index += MONTHS_PER_ROW) {
    const row = months.slice(index, index + MONTHS_PER_ROW).map(renderMonth);
    html += `<div class="months">${row.join('')}</div>`;
  }
  return html;
}

function renderFragment(fragment: Fragment): string {
  const { isContinued, months, rows, section } = fragment;
  const heading = `<h2>${escapeHtml(section.title)}${isContinued ? ' <span>(continued)</span>' : ''}</h2>`;
  if (months.length + rows.length === 0) {
    return `${heading}<p class="empty">No entries</p>`;
  }
  const content =
    'columns' in section
      ? renderTable(rows, section.columns)
      : renderMonths(months);
  return `${heading}<p>${escapeHtml(section.description ?? '')}</p>${content}`;
}

/** Each page has its own header and footer, since iOS repeats neither. */
export function renderSummaryHtml(
  summary: SummaryDocument,
  heightTolerance: number,
): SummaryHtml {
  const { bodyHeight, pages } = paginateDocument(summary, heightTolerance);
  const header = `<header><div class="line"><b>${DISCLAIMER}</b><b>Daykeep</b></div><p>${escapeHtml(summary.subject)}</p></header>`;
  const pagesHtml = pages.map((fragments, index) => {
    const title = index === 0 ? `<h1>${TITLE}</h1>` : '';
    const footer = `<footer class="line"><span>${DISCLAIMER}</span><span>${summary.generatedText} · Page ${index + 1} of ${pages.length}</span></footer>`;
    return `<div class="page"><div style="min-height:${bodyHeight}px">${header}${title}${fragments.map(renderFragment).join('')}</div>${footer}</div>`;
  });
  return {
    html: `<!DOCTYPE html><html lang="en">${HEAD}<body>${pagesHtml.join('\n')}</body></html>`,
    pageCount: pages.length,
  };
}
