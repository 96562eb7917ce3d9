/* eslint-disable -- UNIMPLEMENTED */
export interface HealthGateway {}
