import { printToFileAsync } from 'expo-print';

import { iosPrintGateway } from './print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    uri: string;

    constructor(uri: string) {
      this.uri = uri;
    }

    rename(fileName: string) {
      this.uri = this.uri.replace(/[^/]+$/, fileName);
    }
  },
}));

const REQUEST = {
  html: '<p>Report</p>',
  pageFormat: { width: 595, height: 842, margin: 40 },
  baseName: 'report',
};

beforeEach(() => {
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockResolvedValue({ uri: 'file:///Caches/Print/6F9619FF.pdf', numberOfPages: 2 });
});

test('prints the HTML with the requested page size and margins', async () => {
  await iosPrintGateway.printToFile(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('renames the PDF inside the print cache', async () => {
  expect(await iosPrintGateway.printToFile(REQUEST)).toBe('file:///Caches/Print/report.pdf');
});

test('rejects when the PDF cannot be saved', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while saving to PDF'));

  await expect(iosPrintGateway.printToFile(REQUEST)).rejects.toThrow('saving to PDF');
});
