import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { iosFileGateway } from './files';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  FileMode: { Append: 'wa' },
  Paths: { cache: { uri: 'file:///Caches' } },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const directoryUris = new Set();
const handle = { writeBytes: jest.fn(), close: jest.fn() };
const fileMethods = { create: jest.fn(), open: jest.fn(() => handle) };

File.mockImplementation((parent, name) => ({ uri: `${parent.uri}/${name}`, ...fileMethods }));
Directory.mockImplementation((parent, name) => {
  const uri = `${parent.uri}/${name}`;
  return {
    uri,
    exists: directoryUris.has(uri),
    create: ({ idempotent }) => {
      if (directoryUris.has(uri) && !idempotent) {
        throw new Error(`${uri} already exists`);
      }
      directoryUris.add(uri);
    },
    delete: () => {
      if (!directoryUris.delete(uri)) {
        throw new Error(`${uri} does not exist`);
      }
    },
  };
});

function mockPickedCopy() {
  const copy = { name: 'log.json', size: 2, text: jest.fn(async () => '{}'), move: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: copy });
  return copy;
}

beforeEach(() => {
  jest.clearAllMocks();
  directoryUris.clear();
});

describe('createExportFile', () => {
  test('replaces a file of the same name in the cache', () => {
    iosFileGateway.createExportFile('log.csv');

    const { uri } = iosFileGateway.createExportFile('log.csv');

    expect(uri).toBe('file:///Caches/Exports/log.csv');
    expect(fileMethods.create).toHaveBeenLastCalledWith({ overwrite: true });
  });

  test('appends text as UTF-8, including a byte order mark', () => {
    iosFileGateway.createExportFile('log.csv').appendText('\uFEFFÜ');

    expect(fileMethods.open).toHaveBeenCalledWith('wa');
    expect([...handle.writeBytes.mock.lastCall[0]]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0x9c]);
  });

  test('closes the handle and throws when a write fails', () => {
    const file = iosFileGateway.createExportFile('log.csv');
    handle.writeBytes.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    expect(() => file.appendText('text')).toThrow('No space left on device');
    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});

describe('deleteCachedFiles', () => {
  test('deletes only exports, picked files and printed reports', async () => {
    iosFileGateway.createExportFile('log.csv');
    mockPickedCopy();
    await iosFileGateway.pickFile();
    directoryUris.add('file:///Caches/Print').add('file:///Caches/Fonts');

    iosFileGateway.deleteCachedFiles();

    expect([...directoryUris]).toEqual(['file:///Caches/Fonts']);
  });

  test('skips directories that do not exist', () => {
    expect(() => iosFileGateway.deleteCachedFiles()).not.toThrow();
  });
});

describe('pickFile', () => {
  test('resolves to null on cancellation', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await iosFileGateway.pickFile()).toBeNull();
  });

  test("moves the picker's copy into the cache", async () => {
    const copy = mockPickedCopy();

    await iosFileGateway.pickFile();

    expect(copy.move.mock.calls).toMatchObject([
      [{ uri: 'file:///Caches/Picked' }, { overwrite: true }],
    ]);
  });

  test('returns the name and size without reading the file', async () => {
    const copy = mockPickedCopy();

    expect(await iosFileGateway.pickFile()).toMatchObject({ name: 'log.json', sizeBytes: 2 });
    expect(copy.text).not.toHaveBeenCalled();
  });

  test('reads the text on request', async () => {
    mockPickedCopy();

    const file = await iosFileGateway.pickFile();

    expect(await file.readText()).toBe('{}');
  });
});

test('opens the share sheet for a URI', async () => {
  await iosFileGateway.shareFile('file:///Caches/Exports/log.csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///Caches/Exports/log.csv');
});
