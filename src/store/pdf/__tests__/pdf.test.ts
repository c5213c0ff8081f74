import { createTestServices } from '../../../../test/createTestServices';
import { deleteAllData } from '../../persistence/thunks';
import { getRuntime } from '../../runtime';
import { setLockStatus } from '../../slices/lock';
import { exportSummary } from '../exportSummary';

async function startRuntime() {
  const services = createTestServices({ entitlement: 'lifetime' });
  const runtime = getRuntime(services);
  await runtime.synchronize();
  return {
    deleteData: async () => {
      await runtime.store.dispatch(
        deleteAllData({ removeCalendarItems: false }),
      );
      await runtime.synchronize();
    },
    pdfExporter: services.pdfExporter,
    runExport: () =>
      runtime.store.dispatch(
        exportSummary({
          includesNotes: false,
          paperColor: '#FFFFFF',
          range: { from: '2027-01-01', to: '2027-01-12' },
          signal: new AbortController().signal,
        }),
      ),
    store: runtime.store,
  };
}

test('the file name has the date and says nothing of supervision', async () => {
  const { pdfExporter, runExport } = await startRuntime();
  await runExport();
  expect([...pdfExporter.cachedFiles.keys()]).toEqual([
    '/cache/Daykeep-summary-2027-01-12.pdf',
  ]);
});

test('after a page count mismatch, only a second, shorter layout is shared', async () => {
  const { pdfExporter, runExport } = await startRuntime();
  const onShare = jest.spyOn(pdfExporter, 'onShare');
  await runExport();
  pdfExporter.overflowingRenderCount = 1;
  await runExport();
  expect(
    onShare.mock.calls.map(([html]) => /min-height:(\d+)/.exec(html)?.[1]),
  ).toEqual(['955', '865']);
});

test('nothing is shared when every layout has the wrong page count', async () => {
  const { pdfExporter, runExport } = await startRuntime();
  pdfExporter.overflowingRenderCount = Infinity;
  expect(await runExport()).toBe('pageCountMismatch');
  expect(pdfExporter.lastHtml).toBeNull();
});

test('nothing is shared when the app locks during the render', async () => {
  const { pdfExporter, runExport, store } = await startRuntime();
  pdfExporter.waitForRender = async () =>
    store.dispatch(setLockStatus('locked'));
  await runExport();
  expect(pdfExporter.lastHtml).toBeNull();
});

test('a launch deletes cached PDFs', async () => {
  const services = createTestServices();
  services.pdfExporter.cachedFiles.set('/cache/old.pdf', '<p>');
  await getRuntime(services).synchronize();
  expect(services.pdfExporter.cachedFiles.size).toBe(0);
});

test('deleteAllData deletes cached PDFs', async () => {
  const { deleteData, pdfExporter, runExport } = await startRuntime();
  await runExport();
  await deleteData();
  expect(pdfExporter.cachedFiles.size).toBe(0);
});

test('a PDF that finishes after deleteAllData is deleted and not shared', async () => {
  const { deleteData, pdfExporter, runExport } = await startRuntime();
  pdfExporter.waitForRender = deleteData;
  await runExport();
  expect(pdfExporter.cachedFiles.size).toBe(0);
  expect(pdfExporter.lastHtml).toBeNull();
});
