import { Emitter } from './Emitter';
import type { ExportFile, FileGateway, PickedFile } from '../../src/gateways/files';

export interface TextFile {
  name: string;
  text: string;
}

export class FakeFileGateway implements FileGateway {
  isDiskFull = false;
  /** Keyed by URI. */
  readonly cachedFiles = new Map<string, TextFile>();
  readonly sharedFiles: TextFile[] = [];
  readonly shares = new Emitter<TextFile>();

  /** Cancels by default. A test or the dev entry replaces it. */
  pickFile = (): Promise<PickedFile | null> => Promise.resolve(null);

  createExportFile(fileName: string): ExportFile {
    const uri = `file:///cache/${fileName}`;
    const file = { name: fileName, text: '' };
    this.cachedFiles.set(uri, file);
    return {
      uri,
      appendText: (text) => {
        if (this.isDiskFull) {
          throw new Error(`No space left on device to write ${uri}`);
        }
        file.text += text;
      },
    };
  }

  deleteCachedFiles(): void {
    this.cachedFiles.clear();
  }

  shareFile(uri: string): Promise<void> {
    const file = this.cachedFiles.get(uri);
    if (!file) {
      return Promise.reject(new Error(`uri must name a cached file, received ${uri}`));
    }
    this.sharedFiles.push(file);
    this.shares.emit(file);
    return Promise.resolve();
  }
}
