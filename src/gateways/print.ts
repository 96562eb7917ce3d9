import type { PageFormat } from '../domain/pageFormat';

export interface PrintRequest {
  html: string;
  pageFormat: PageFormat;
  /** The file name without its extension. */
  baseName: string;
}

export interface PrintGateway {
  /**
   * Renders a PDF into the cache and resolves to its URI. `FileGateway.deleteCachedFiles` removes
   * it, and must have run before a `baseName` is used again.
   */
  printToFile(request: PrintRequest): Promise<string>;
}
