import { moveFile, readDir, unlink } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { createNativePdfExporter } from '../pdfExporter';

jest.mock('react-native-fs', () => ({
  moveFile: jest.fn(),
  readDir: jest.fn(),
  TemporaryDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REQUEST = { fileName: 'Summary', html: '<p>', paperColor: '#FFFFFF' };
const generatePdfMock = generatePDF as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  generatePdfMock.mockResolvedValue({
    filePath: '/cache/Summary.pdf',
    numberOfPages: '3',
  });
});

afterEach(() => {
  jest.useRealTimers();
});

test('createPdf sets the page color, no padding and no directory', async () => {
  await createNativePdfExporter().createPdf(REQUEST);
  expect(generatePDF).toHaveBeenCalledWith({
    bgColor: '#FFFFFF',
    fileName: 'Summary',
    html: '<p>',
    padding: 0,
  });
});

test('createPdf converts numberOfPages to a number', async () => {
  const file = await createNativePdfExporter().createPdf(REQUEST);
  expect(file.pageCount).toBe(3);
});

test('createPdf does not move a file that has the requested name', async () => {
  await createNativePdfExporter().createPdf(REQUEST);
  expect(moveFile).not.toHaveBeenCalled();
});

test("createPdf removes Android's random suffix from the file name", async () => {
  generatePdfMock.mockResolvedValue({ filePath: '/cache/Summary8127.pdf' });
  const { path } = await createNativePdfExporter().createPdf(REQUEST);
  expect(path).toBe('/cache/Summary.pdf');
  expect(moveFile).toHaveBeenCalledWith('/cache/Summary8127.pdf', path);
});

test('a render that never settles rejects after 30 s, and only then does the next start', async () => {
  generatePdfMock.mockReturnValueOnce(new Promise(() => undefined));
  const exporter = createNativePdfExporter();
  const results = Promise.allSettled([
    exporter.createPdf(REQUEST),
    exporter.createPdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});

test('sharePdf passes a file URL and does not fail on cancel', async () => {
  await createNativePdfExporter().sharePdf('/cache/Summary.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    failOnCancel: false,
    type: 'application/pdf',
    url: 'file:///cache/Summary.pdf',
  });
});

test('deleteCachedPdfs deletes only PDFs', async () => {
  (readDir as jest.Mock).mockResolvedValue([
    { name: 'Summary8127.pdf', path: '/cache/Summary8127.pdf' },
    { name: 'WebView', path: '/cache/WebView' },
  ]);
  await createNativePdfExporter().deleteCachedPdfs();
  expect(readDir).toHaveBeenCalledWith('/cache');
  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/Summary8127.pdf']]);
});
