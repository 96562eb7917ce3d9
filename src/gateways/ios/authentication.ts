import type { AuthenticationGateway } from '../authentication';

export const iosAuthenticationGateway: AuthenticationGateway = {};
