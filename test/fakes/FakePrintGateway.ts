import type { PageFormat } from '../../src/domain/pageFormat';
import type { FileGateway } from '../../src/gateways/files';
import type { PrintGateway, PrintRequest } from '../../src/gateways/print';

/** Makes a browser show and print the document at the size that the PDF would have. */
function renderPageStyle({ width, height, margin }: PageFormat): string {
  return `<style>
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt }
    @media screen { body { width: ${width - 2 * margin}pt; margin: ${margin}pt auto } }
  </style>`;
}

/** Writes the HTML itself in place of a PDF. */
export class FakePrintGateway implements PrintGateway {
  /** Each request waits for this promise. Replace it to hold a report in progress. */
  rendering = Promise.resolve();
  lastRequest: PrintRequest | null = null;
  private readonly files: FileGateway;

  constructor(files: FileGateway) {
    this.files = files;
  }

  async printToFile(request: PrintRequest): Promise<string> {
    this.lastRequest = request;
    await this.rendering;
    const file = this.files.createExportFile(`${request.baseName}.html`);
    file.appendText(request.html + renderPageStyle(request.pageFormat));
    return file.uri;
  }
}
