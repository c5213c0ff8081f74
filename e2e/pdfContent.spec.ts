import { expect, test, type Page } from '@playwright/test';

import { buildSummaryDocument } from '@/domain/summary/buildSummaryDocument';
import { HEIGHT_TOLERANCES } from '@/domain/summary/layout/metrics';
import { renderSummaryHtml } from '@/domain/summary/layout/renderHtml';

import {
  createScenarioRows,
  type ScenarioName,
} from '../dev/sampleData/scenarios';
import { buildEvent, buildPayment, buildServiceEntry } from '../test/builders';
import {
  buildSummaryInput,
  type SummaryFields,
} from '../test/buildSummaryInput';
import { listExpectedRows } from './pdfRows';
import {
  expectMarksOnEverySheet,
  findTextOutsideMargins,
  getSheetTexts,
  printPdf,
  removeWhitespace,
} from './printPdf';

const TODAY = '2027-01-12';
const MARKUP = `<script>document.body.remove()</script> <img src=x> &amp; "a" 'b' </td>`;

function buildScenario(name: ScenarioName, includesNotes: boolean) {
  const rows = createScenarioRows(name, TODAY, 'America/Chicago');
  return {
    calls: Object.values(rows.calls.byDate),
    conditions: rows.conditions.items,
    events: rows.events.items,
    includesNotes,
    payments: rows.payments.items,
    profile: rows.profile,
    range: { from: rows.profile.startDate ?? TODAY, to: TODAY },
    serviceEntries: rows.serviceEntries.items,
  };
}

/** Every text field of an event and the profile is `text`, at its maximum length. */
function buildLongTextFields(text: string): SummaryFields {
  const repeatTo = (length: number) =>
    Array.from(text.repeat(length)).slice(0, length).join('');
  return {
    events: ['2027-01-04', '2027-01-05', '2027-01-06'].map((date) =>
      buildEvent({
        location: repeatTo(200),
        notes: repeatTo(2000),
        startsAt: `${date}T09:00`,
        title: repeatTo(80),
      }),
    ),
    includesNotes: true,
    profile: { caseNumber: repeatTo(200), fullName: repeatTo(200) },
  };
}

/** Prints the first layout, and checks what must hold for every PDF. */
async function printSummary(page: Page, fields: SummaryFields, extraCss = '') {
  const { html, pageCount } = renderSummaryHtml(
    buildSummaryDocument(buildSummaryInput(fields)),
    HEIGHT_TOLERANCES[0],
  );
  const sheets = await printPdf(
    page,
    html.replace('</style>', `${extraCss}</style>`),
  );
  expect(sheets).toHaveLength(pageCount);
  expectMarksOnEverySheet(sheets);
  expect(findTextOutsideMargins(sheets)).toEqual([]);
  return { pageCount, text: getSheetTexts(sheets).join('\n') };
}

function countOccurrences(text: string, part: string) {
  return text.split(removeWhitespace(part)).length - 1;
}

test('empty records print "No entries" in all nine list sections', async ({
  page,
}) => {
  const { pageCount, text } = await printSummary(page, {});
  expect(pageCount).toBe(2);
  expect(countOccurrences(text, 'No entries')).toBe(9);
});

for (const [name, includesNotes, minRowCount] of [
  ['typical', false, 650],
  ['typical', true, 650],
  ['large', false, 6500],
] as const) {
  test(`${name} records print each row exactly once when includesNotes is ${includesNotes}`, async ({
    page,
  }) => {
    const fields = buildScenario(name, includesNotes);
    const { text } = await printSummary(page, fields);
    const rows = listExpectedRows(fields);
    expect(rows.length).toBeGreaterThan(minRowCount);
    expect(rows.filter((row) => countOccurrences(text, row) !== 1)).toEqual([]);
  });
}

test('three years without notes fit in 30 pages', async ({ page }) => {
  const { pageCount } = await printSummary(
    page,
    buildScenario('typical', false),
  );
  expect(pageCount).toBeLessThanOrEqual(30);
});

for (const font of ['DejaVu Sans', 'serif']) {
  test(`the page count holds when the font is ${font}`, async ({ page }) => {
    await printSummary(
      page,
      buildScenario('typical', true),
      `body { font-family: ${font}; }`,
    );
  });
}

test('markup and quotes print as typed in every text field', async ({
  page,
}) => {
  const tag = (field: string) => `${field}=${MARKUP}`;
  const { pageCount, text } = await printSummary(page, {
    conditions: [{ id: '1', text: tag('condition'), tracked: true }],
    events: [buildEvent({ location: tag('location'), title: tag('title') })],
    includesNotes: true,
    payments: [buildPayment({ notes: tag('note'), reference: tag('ref') })],
    profile: { caseNumber: tag('case'), fullName: tag('name') },
    serviceEntries: [buildServiceEntry({ organization: tag('org') })],
  });
  for (const field of [
    'condition',
    'location',
    'title',
    'note',
    'ref',
    'org',
  ]) {
    expect(countOccurrences(text, tag(field)), field).toBe(1);
  }
  // Once in each header and once on the first page.
  expect(countOccurrences(text, tag('name'))).toBe(pageCount + 1);
  expect(countOccurrences(text, tag('case'))).toBe(pageCount + 1);
});

test('joined emoji reach the printed page unchanged', async ({ page }) => {
  const notes = '👩‍👩‍👧 👍🏽 🇺🇸';
  await printSummary(page, {
    includesNotes: true,
    payments: [buildPayment({ notes })],
  });
  await expect(
    page.getByRole('cell', { exact: true, name: notes }),
  ).toBeVisible();
});

// A glyph that no installed font has cannot be read back, so these count the "@"
// that ends each repetition of `unit`.
for (const [description, unit] of [
  ['an unbroken string', '@'],
  ['wide Cyrillic', 'ЩЩЩЩЩЩЩЩЩ@'],
  ['Chinese', '語語語語語語語語語@'],
  ['Hebrew', 'ששששששששש@'],
  ['emoji', '😀😀😀😀😀😀😀😀😀@'],
  ['1,000 line breaks', '\n@'],
]) {
  test(`maximum-length fields of ${description} lose no text`, async ({
    page,
  }) => {
    const { pageCount, text } = await printSummary(
      page,
      buildLongTextFields(unit),
    );
    const fieldLength = 3 * (2000 + 200 + 80) + (pageCount + 1) * 400;
    expect(countOccurrences(text, '@')).toBe(
      fieldLength / Array.from(unit).length,
    );
  });
}

test('glyphs wider than estimated add a sheet, and a larger tolerance removes it', async ({
  page,
}) => {
  const summary = buildSummaryDocument(
    buildSummaryInput(buildLongTextFields('@')),
  );
  const matches = [];
  for (const tolerance of HEIGHT_TOLERANCES) {
    const { html, pageCount } = renderSummaryHtml(summary, tolerance);
    const sheets = await printPdf(
      page,
      html.replace('</style>', 'td { letter-spacing: 0.5em; }</style>'),
    );
    matches.push(sheets.length === pageCount);
  }
  expect(matches[0]).toBe(false);
  expect(matches).toContain(true);
});
