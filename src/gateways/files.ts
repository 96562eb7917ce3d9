export interface ExportFile {
  uri: string;
  /** Appends `text` as UTF-8. Throws if the write fails, for example on a full disk. */
  appendText(text: string): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileGateway {
  /** Creates an empty file in the cache. */
  createExportFile(fileName: string): ExportFile;
  /** Deletes every cached copy of the user's data: exports, printed reports and picked files. */
  deleteCachedFiles(): void;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves alike whether the user shares the file or cancels. */
  shareFile(uri: string): Promise<void>;
}
