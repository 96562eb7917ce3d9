/* eslint-disable -- UNIMPLEMENTED */
import type { HealthGateway } from '../../src/gateways/health';

export class FakeHealthGateway implements HealthGateway {}
