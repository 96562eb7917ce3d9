import { HEALTH_KINDS, type HealthKind, type HealthSample } from '../../src/domain/health';
import { type HealthGateway, MAX_ENTRY_IDS_PER_DELETION } from '../../src/gateways/health';

/** Like HealthKit, it stores a repeated write twice and rejects any change of a denied kind. */
export class FakeHealthGateway implements HealthGateway {
  /** The user's answer to the prompt. A kind that the iOS version lacks is absent too. */
  authorizedKinds: HealthKind[] = [...HEALTH_KINDS];
  shouldFailAuthorization = false;
  shouldFailWrites = false;
  shouldFailDeletes = false;
  /** The delay before a write or deletion takes effect, and again before its promise resolves. */
  latencyMs = 0;
  samples: HealthSample[] = [];
  readonly calls: (keyof HealthGateway)[] = [];

  getAuthorizedKinds(): HealthKind[] {
    this.calls.push('getAuthorizedKinds');
    if (this.shouldFailAuthorization) {
      throw new Error('The authorization status is unavailable');
    }
    return [...this.authorizedKinds];
  }

  requestAuthorization(): Promise<void> {
    this.calls.push('requestAuthorization');
    return this.shouldFailAuthorization
      ? Promise.reject(new Error('The authorization request timed out'))
      : Promise.resolve();
  }

  async writeSample(sample: HealthSample): Promise<string> {
    this.calls.push('writeSample');
    await this.waitForLatency();
    if (this.shouldFailWrites || !this.authorizedKinds.includes(sample.kind)) {
      throw new Error(`Health rejected a write of kind ${sample.kind}`);
    }
    this.samples.push(sample);
    await this.waitForLatency();
    return crypto.randomUUID();
  }

  async deleteSamples(kind: HealthKind, entryIds: readonly string[]): Promise<void> {
    this.calls.push('deleteSamples');
    if (entryIds.length === 0 || entryIds.length > MAX_ENTRY_IDS_PER_DELETION) {
      throw new Error(
        `entryIds must hold 1 to ${MAX_ENTRY_IDS_PER_DELETION} ids, received ${entryIds.length}`,
      );
    }
    await this.waitForLatency();
    if (this.shouldFailDeletes || !this.authorizedKinds.includes(kind)) {
      throw new Error(`Health rejected a deletion of kind ${kind}`);
    }
    const deletedIds = new Set(entryIds);
    this.samples = this.samples.filter(
      (sample) => sample.kind !== kind || !deletedIds.has(sample.entryId),
    );
    await this.waitForLatency();
  }

  private async waitForLatency(): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    }
  }
}
