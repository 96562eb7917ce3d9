import type { FileGateway } from '../../src/gateways/files';
import type { PrintGateway } from '../../src/gateways/print';

export class FakePrintGateway implements PrintGateway {
  constructor(private readonly files: FileGateway) {}
}
