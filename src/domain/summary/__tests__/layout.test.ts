import fc from 'fast-check';

import type { SummaryDocument, TableRow } from '../document';
import { paginateDocument } from '../layout/paginate';
import { renderSummaryHtml } from '../layout/renderHtml';
import { wrapText } from '../layout/wrapText';

const TOLERANCE = 0.035;
const textArbitrary = fc.string({
  maxLength: 2000,
  size: 'max',
  unit: fc.constantFrom('a', 'W', ' ', '\n', '語', '😀', '\u0301', '\u200D'),
});

function buildDocument(...tables: TableRow[][]): SummaryDocument {
  return {
    generatedText: 'Generated Jan 12, 2027',
    sections: tables.map((rows, index) => ({
      columns: [
        { heading: 'Date', width: 120 },
        { heading: 'Title', width: 600 },
      ],
      rows,
      title: `Table ${index}`,
    })),
    subject: 'Subject',
  };
}

function buildRows(count: number): TableRow[] {
  return Array.from({ length: count }, (_, index) => ({
    cells: [`Row ${index}`, 'Text'],
  }));
}

function getRowsByPage(summary: SummaryDocument, tolerance = TOLERANCE) {
  return paginateDocument(summary, tolerance).pages.map((fragments) =>
    fragments.flatMap(({ rows }) => rows),
  );
}

describe('wrapText', () => {
  test('breaks between words', () => {
    expect(wrapText('aaaa bbbb cccc', 70)).toEqual(['aaaa bbbb ', 'cccc']);
  });

  test('counts each kind of line break once', () => {
    expect(wrapText('a\r\n\rb\u2028c', 700)).toEqual(['a\n', '\n', 'b\n', 'c']);
  });

  test.each(['😀', '👍🏽', '👩‍👩‍👧', '🇺🇸', 'e\u0301'])(
    'does not break inside %s',
    (grapheme) => {
      expect(wrapText(grapheme.repeat(2), 10)).toEqual([grapheme, grapheme]);
    },
  );
});

describe('paginateDocument', () => {
  test('keeps every row once and in order', () => {
    const rows = buildRows(200);
    expect(getRowsByPage(buildDocument(rows)).flat()).toEqual(rows);
  });

  test('splits long cells and notes without losing text', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, note) => {
        const parts = getRowsByPage(
          buildDocument([{ cells: ['Jan 5', text], note }]),
        ).flat();
        expect(parts.map(({ cells }) => cells[1]).join('')).toBe(text);
        expect(parts.map((part) => part.note).join('')).toBe(note);
      }),
      { numRuns: 50, seed: 7 },
    );
  });

  test('labels the continuation of a split row with its first cell', () => {
    const row = { cells: ['Jan 5', 'Text'], note: 'line\n'.repeat(70) };
    expect(
      getRowsByPage(buildDocument([row])).map(([part]) => part?.continuedFrom),
    ).toEqual([undefined, 'Jan 5']);
  });

  test('moves a heading to the next page with its first row', () => {
    const { pages } = paginateDocument(
      buildDocument(buildRows(39), buildRows(1)),
      TOLERANCE,
    );
    expect(
      pages.map((fragments) => fragments.map(({ section }) => section.title)),
    ).toEqual([['Table 0'], ['Table 1']]);
  });

  test('uses more pages with a larger tolerance', () => {
    const summary = buildDocument(buildRows(200));
    expect(getRowsByPage(summary, TOLERANCE)).toHaveLength(5);
    expect(getRowsByPage(summary, 0.35)).toHaveLength(8);
  });
});

describe('renderSummaryHtml', () => {
  test('repeats the column headings on each page', () => {
    const { html } = renderSummaryHtml(
      buildDocument(buildRows(100)),
      TOLERANCE,
    );
    expect(html.match(/<th>Date<\/th>/g)).toHaveLength(3);
  });

  test('has a policy that blocks scripts and remote resources', () => {
    expect(renderSummaryHtml(buildDocument([]), TOLERANCE).html).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'"`,
    );
  });
});
