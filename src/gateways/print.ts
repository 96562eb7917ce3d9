/* eslint-disable -- UNIMPLEMENTED */
export interface PrintGateway {}
