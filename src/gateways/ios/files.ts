import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileGateway } from '../files';

const CACHE_DIRECTORY_NAMES = {
  exports: 'Exports',
  pickedFiles: 'Picked',
  /** expo-print chooses this name. */
  reports: 'Print',
};

function createCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

/**
 * Uses a handle, because `File.write` appends through a Foundation call that reports a full disk
 * as an Objective-C exception, which Swift cannot catch.
 */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export const iosFileGateway: FileGateway = {
  createExportFile(fileName) {
    const file = new File(createCacheDirectory(CACHE_DIRECTORY_NAMES.exports), fileName);
    file.create({ overwrite: true });
    return { uri: file.uri, appendText: (text) => appendText(file, text) };
  },

  deleteCachedFiles() {
    for (const name of Object.values(CACHE_DIRECTORY_NAMES)) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync();
    if (file === null) {
      return null;
    }
    // The picker returns a copy in the temporary directory, which deleteCachedFiles does not cover.
    await file.move(createCacheDirectory(CACHE_DIRECTORY_NAMES.pickedFiles), { overwrite: true });
    return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },

  shareFile: (uri) => shareAsync(uri),
};
