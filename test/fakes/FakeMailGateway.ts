/* eslint-disable -- UNIMPLEMENTED */
import type { MailGateway } from '../../src/gateways/mail';

export class FakeMailGateway implements MailGateway {}
