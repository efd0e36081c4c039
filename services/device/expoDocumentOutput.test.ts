import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoDocumentOutput } from './expoDocumentOutput';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

function readSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('prints on A4 with the margin in points', async () => {
  await expoDocumentOutput.print('<p>List</p>', 12.7);

  const margin = expect.closeTo(36);
  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>List</p>',
    width: 595,
    height: 842,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
});

test('resolves when the user closes the print dialog', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(cancellation);

  await expect(expoDocumentOutput.print('', 0)).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('No print service'));

  await expect(expoDocumentOutput.print('', 0)).rejects.toThrow('No print service');
});

test('shares a PDF under its sanitized name', async () => {
  await expoDocumentOutput.sharePdf('', 'Survey - 12/14 Quay.pdf', 12);

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Survey%20-%2012%2014%20Quay.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('replaces a PDF that was shared earlier under the same name', async () => {
  await expoDocumentOutput.sharePdf('first', 'Survey.pdf', 12);
  await expoDocumentOutput.sharePdf('second', 'Survey.pdf', 12);

  expect(await readSharedFile().text()).toBe('PDF of second');
});

test('shares a CSV with its byte order mark', async () => {
  await expoDocumentOutput.shareCsv('\uFEFFa', 'List.csv');

  expect([...(await readSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
