import { screen } from '@testing-library/react-native';

import { getRuntime } from '@/store/runtime';
import { updateSettings } from '@/store/slices/settings';

import { buildCall, buildPayment } from '../../../../test/builders';
import {
  createTestServices,
  type TestDevice,
} from '../../../../test/createTestServices';
import {
  chooseOption,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';

async function navigateToExport() {
  await openTab('Progress');
  await pressButton('Export');
}

async function openExport(device: TestDevice = {}) {
  const services = createTestServices({
    calls: [
      buildCall({ date: '2026-12-20', note: 'Private note' }),
      buildCall({ date: '2027-01-05' }),
    ],
    entitlement: 'annual',
    profile: { startDate: '2026-03-01' },
    ...device,
  });
  await launchApp(services);
  await navigateToExport();
  return services;
}

/** Starts an export whose render lasts until `finishRender` is called. */
async function startSlowExport() {
  const services = await openExport();
  let resolveRender = () => undefined as unknown;
  services.pdfExporter.waitForRender = () =>
    new Promise<void>((resolve) => {
      resolveRender = resolve;
    });
  await pressButton('Create PDF');
  return { finishRender: () => runAndSettle(resolveRender), services };
}

test('the default range is the term start to today', async () => {
  await openExport();
  expect(screen.getByLabelText('First day')).toHaveDisplayValue('03/01/2026');
  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('01/12/2027');
  expect(screen.getByRole('radio', { name: 'Whole term' })).toBeChecked();
});

test('without a term start, the range starts at the first record', async () => {
  await openExport({
    payments: [buildPayment({ date: '2026-11-03' })],
    profile: {},
  });
  expect(screen.getByLabelText('First day')).toHaveDisplayValue('11/03/2026');
});

test('a preset changes the entry counts', async () => {
  await openExport();
  expect(screen.getByLabelText('Calls, 2')).toBeOnTheScreen();
  await chooseOption('Last month');
  expect(screen.getByLabelText('Calls, 1')).toBeOnTheScreen();
});

test('a typed range is the range of the PDF', async () => {
  const { pdfExporter } = await openExport();
  await typeText('First day', '1-5-27');
  await pressButton('Create PDF');
  expect(pdfExporter.lastHtml).toContain('Jan 5, 2027 to Jan 12, 2027');
});

test.each([
  ['2/28/2026', 'The last day cannot be before the first day.'],
  ['1/13/2027', 'This date is in the future. Use today or earlier.'],
])('the last day %s disables Create PDF with a reason', async (text, error) => {
  await openExport();
  await typeText('Last day', text);
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('notes are left out until the switch is on', async () => {
  const { pdfExporter } = await openExport();
  await pressButton('Create PDF');
  expect(pdfExporter.lastHtml).not.toContain('Private note');
  await pressControl('switch', 'Include my notes');
  await pressButton('Create PDF');
  expect(pdfExporter.lastHtml).toContain('Private note');
});

test('the name and case number survive a restart and are printed', async () => {
  const services = await openExport();
  await typeText('Name (optional)', ' Ana Díaz ');
  await typeText('Case number (optional)', '23-CR-1');
  await restartApp(services);
  await navigateToExport();
  await pressButton('Create PDF');
  expect(services.pdfExporter.lastHtml).toContain('23-CR-1 · Ana Díaz<');
});

test('the button is busy until the render ends', async () => {
  const { finishRender } = await startSlowExport();
  expect(screen.getByRole('button', { name: 'Creating PDF' })).toBeBusy();
  await finishRender();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});

test('leaving the screen during a render opens no share sheet', async () => {
  const { finishRender, services } = await startSlowExport();
  await pressButton('Back');
  await finishRender();
  expect(services.pdfExporter.lastHtml).toBeNull();
});

test.each([
  [{ failsRender: true }, 'The PDF was not made'],
  [{ failsShare: true }, 'Sharing did not open'],
  [{ overflowingRenderCount: Infinity }, 'The pages did not fit'],
])('the exporter fault %o shows "%s"', async (fault, title) => {
  const { pdfExporter } = await openExport();
  Object.assign(pdfExporter, fault);
  await pressButton('Create PDF');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('an export succeeds after a failed one', async () => {
  const { pdfExporter } = await openExport();
  pdfExporter.failsRender = true;
  await pressButton('Create PDF');
  await pressButton('Close');
  pdfExporter.failsRender = false;
  await pressButton('Create PDF');
  expect(pdfExporter.lastHtml).toContain('Page 1 of');
});

test('the screen locks when the entitlement expires', async () => {
  const { store } = getRuntime(await openExport());
  await runAndSettle(() =>
    store.dispatch(updateSettings({ proEntitlement: 'none' })),
  );
  expect(screen.getByText('The summary PDF is part of Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
});
