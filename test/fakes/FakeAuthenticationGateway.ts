/* eslint-disable -- UNIMPLEMENTED */
import type { AuthenticationGateway } from '../../src/gateways/authentication';
import type { FakeLifecycleGateway } from './FakeLifecycleGateway';

export class FakeAuthenticationGateway implements AuthenticationGateway {
  constructor(private readonly lifecycle: FakeLifecycleGateway) {}
}
