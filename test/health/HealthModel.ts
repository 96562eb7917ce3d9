import { HEALTH_KINDS } from '../../src/domain/health';

/** Identifies a sample by everything that Health stores of it. */
export function getSampleKey({ entryId, kind, createdAt, mood }) {
  return [entryId, kind, createdAt, kind === 'mood' ? mood : ''].join('/');
}

/** States what Health may and must hold, without the app's queue or its planning rules. */
export class HealthModel {
  isLinkOn = false;
  entryIds: string[] = [];
  private authorizedKinds = [...HEALTH_KINDS];
  /** Current values that were saved while writable. One is required while it stays writable. */
  private samples = [];

  get permittedKeys() {
    return this.samples.map(getSampleKey);
  }

  get requiredKeys() {
    return this.samples.filter((sample) => sample.isRequired).map(getSampleKey);
  }

  storeEntry(entryId, { mood, tags, createdAt }) {
    const previousSamples = new Map(this.samples.map((sample) => [getSampleKey(sample), sample]));
    this.deleteEntry(entryId);
    this.entryIds.push(entryId);
    for (const kind of HEALTH_KINDS) {
      const sample = { entryId, kind, createdAt, mood, isRequired: true };
      const hasValue = kind === 'mood' ? mood !== null : tags.includes(kind);
      const keptSample = this.isWritable(kind) ? sample : previousSamples.get(getSampleKey(sample));
      if (hasValue && keptSample) {
        this.samples.push(keptSample);
      }
    }
  }

  deleteEntry(entryId) {
    this.entryIds = this.entryIds.filter((id) => id !== entryId);
    this.samples = this.samples.filter((sample) => sample.entryId !== entryId);
  }

  deleteAllEntries() {
    this.entryIds = [];
    this.samples = [];
  }

  setLink(isOn) {
    this.isLinkOn = isOn && this.authorizedKinds.length > 0;
    for (const sample of this.samples) {
      sample.isRequired &&= this.isWritable(sample.kind);
    }
  }

  setAccess(authorizedKinds) {
    this.authorizedKinds = authorizedKinds;
    this.setLink(this.isLinkOn);
  }

  private isWritable(kind) {
    return this.isLinkOn && this.authorizedKinds.includes(kind);
  }
}
