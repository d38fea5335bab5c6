import {generatePDF} from 'react-native-html-to-pdf';

import {resetFileSystem, storedFiles} from '../../../test/native/mocks/reactNativeFs';
import {createPdfRenderer} from './pdfRenderer';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.useFakeTimers();

beforeEach(() => {
  resetFileSystem();
  let isConverting = false;
  jest.mocked(generatePDF).mockImplementation(async ({html, fileName}) => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    const filePath = `/caches/${fileName}.pdf`;
    storedFiles.set(filePath, html);
    return {filePath};
  });
});

test('prints white A4 pages', async () => {
  await createPdfRenderer().renderPdf('first', 'pdf/1.pdf');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({width: 595, height: 842, bgColor: '#FFFFFF'}),
  );
});

test('gives iOS pages vertical margins only', async () => {
  await createPdfRenderer().renderPdf('first', 'pdf/1.pdf');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({paddingTop: 36, paddingBottom: 36, paddingLeft: 0, paddingRight: 0}),
  );
});

test('renders concurrent calls one after another, each into its own file', async () => {
  const renderer = createPdfRenderer();

  await Promise.all([
    renderer.renderPdf('first', 'pdf/1.pdf'),
    renderer.renderPdf('second', 'pdf/2.pdf'),
  ]);

  expect(Object.fromEntries(storedFiles)).toEqual({
    '/documents/pdf/1.pdf': 'first',
    '/documents/pdf/2.pdf': 'second',
  });
});

test('times out a call that never settles and continues with the next', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
  const renderer = createPdfRenderer();

  const results = Promise.allSettled([
    renderer.renderPdf('first', 'pdf/1.pdf'),
    renderer.renderPdf('second', 'pdf/2.pdf'),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await results).toMatchObject([{status: 'rejected'}, {status: 'fulfilled'}]);
});
