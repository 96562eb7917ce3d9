/* eslint-disable -- UNIMPLEMENTED */
export interface MailGateway {}
