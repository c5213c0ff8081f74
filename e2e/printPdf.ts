import { expect, test, type Page } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

const DISCLAIMER = 'Personal record — not an official document';
/** In points: the 0.5 in side margins of US Letter, with 1 pt for rounding. */
const LEFT_EDGE = 35;
const RIGHT_EDGE = 577;

export function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

/** Prints `html` as the phone does, and returns each sheet's text items. */
export async function printPdf(page: Page, html: string) {
  await page.setContent(html);
  const path = test.info().outputPath('summary.pdf');
  const bytes = await page.pdf({ format: 'Letter', path });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const sheets = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    sheets.push(items.filter((item) => 'str' in item));
  }
  await pdf.destroy();
  return sheets;
}

type Sheets = Awaited<ReturnType<typeof printPdf>>;

/** Each sheet's text without whitespace, which line wrapping changes. */
export function getSheetTexts(sheets: Sheets) {
  return sheets.map((items) =>
    removeWhitespace(items.map(({ str }) => str).join('')),
  );
}

export function expectMarksOnEverySheet(sheets: Sheets) {
  const header = removeWhitespace(`${DISCLAIMER} Daykeep`);
  expect(sheets.length).toBeGreaterThan(0);
  for (const [index, text] of getSheetTexts(sheets).entries()) {
    const footer = removeWhitespace(
      `${DISCLAIMER} Generated Jan 12, 2027 · Page ${index + 1} of ${sheets.length}`,
    );
    expect(text.slice(0, header.length)).toBe(header);
    expect(text.slice(-footer.length)).toBe(footer);
  }
}

export function findTextOutsideMargins(sheets: Sheets) {
  return sheets
    .flat()
    .filter(({ str }) => str.trim() !== '')
    .filter(
      ({ transform: [, , , , x], width }) =>
        x < LEFT_EDGE || x + width > RIGHT_EDGE,
    )
    .map(({ str }) => str);
}
