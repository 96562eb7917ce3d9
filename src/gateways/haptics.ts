export type HapticEffect = 'selection' | 'success' | 'warning';

export interface HapticsGateway {
  playEffect(effect: HapticEffect): void;
}
