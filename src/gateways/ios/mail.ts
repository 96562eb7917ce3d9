import type { MailGateway } from '../mail';

export const iosMailGateway: MailGateway = {};
