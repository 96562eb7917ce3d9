import type { HapticEffect, HapticsGateway } from '../../src/gateways/haptics';

export class FakeHapticsGateway implements HapticsGateway {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}
