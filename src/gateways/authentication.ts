/* eslint-disable -- UNIMPLEMENTED */
export interface AuthenticationGateway {}
