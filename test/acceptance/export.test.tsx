import { screen } from '@testing-library/react-native';

import { chooseOption, openTab, pressButton, renderApp } from '../renderApp';

test('acceptance check 8: Export opens the paywall, and after a lifetime purchase it marks every page', async () => {
  const { pdfExporter } = await renderApp();
  await openTab('Progress');
  await pressButton('Export');
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();

  await chooseOption(/^Lifetime/);
  await pressButton('Buy lifetime');
  await pressButton('Export');
  await pressButton('Create PDF');

  const pages = pdfExporter.lastHtml?.split('<div class="page">').slice(1);
  expect(
    pages?.map(
      (page) =>
        page.match(/Personal record — not an official document/g)?.length,
    ),
  ).toEqual([2, 2]);
});
