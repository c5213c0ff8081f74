import { expect, test } from '@playwright/test';

import { expectMarksOnEverySheet, printPdf } from './printPdf';

test('acceptance check 8: after a lifetime purchase, Export makes a PDF with every page marked', async ({
  context,
  page,
}) => {
  await page.goto('/dev/?scenario=typical&now=2027-01-12T06:42');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { exact: true, name: 'Export' }).click();
  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await page.getByRole('button', { name: 'Buy lifetime' }).click();
  await page.getByRole('button', { exact: true, name: 'Export' }).click();

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await expect(await popupPromise).toHaveTitle('Daykeep summary');

  const html = await page.evaluate(
    () => window.previewServices.pdfExporter.lastHtml ?? '',
  );
  expectMarksOnEverySheet(await printPdf(await context.newPage(), html));
});
