import type { HealthGateway } from '../health';

export const iosHealthGateway: HealthGateway = {};
