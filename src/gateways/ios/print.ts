import type { PrintGateway } from '../print';

export const iosPrintGateway: PrintGateway = {};
