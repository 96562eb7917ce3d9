import type { FileGateway } from '../files';

export const iosFileGateway = {} as FileGateway;
