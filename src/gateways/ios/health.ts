import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSeverity,
  deleteObjects,
  type FilterForSamples,
  isObjectTypeAvailable,
  requestAuthorization,
  type SampleTypeIdentifierWriteable,
  saveCategorySample,
  saveStateOfMindSample,
  StateOfMindKind,
} from '@kingstinct/react-native-healthkit';

import { type Rating, RATINGS } from '../../domain/entry';
import { HEALTH_KINDS, type HealthKind, type HealthSample } from '../../domain/health';
import type { HealthGateway } from '../health';

const TYPE_IDENTIFIERS = {
  headache: 'HKCategoryTypeIdentifierHeadache',
  fatigue: 'HKCategoryTypeIdentifierFatigue',
  mood: 'HKStateOfMindTypeIdentifier',
} as const satisfies Record<HealthKind, SampleTypeIdentifierWriteable>;

const MOOD_VALENCES: Record<Rating, number> = { 1: -1, 2: -0.5, 3: 0, 4: 0.5, 5: 1 };

/** Tags a sample with its entry, so that it can be deleted even if its UUID was never stored. */
const ENTRY_ID_METADATA_KEY = 'HKExternalUUID';

/** `HKError.errorNoData`. The library passes on only the description of an `NSError`. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

/** State of Mind needs iOS 18. Below that, the library throws for its identifier. */
function getSupportedKinds(): HealthKind[] {
  return HEALTH_KINDS.filter((kind) => isObjectTypeAvailable(TYPE_IDENTIFIERS[kind]));
}

/** HealthKit terminates the process on an invalid sample instead of returning an error. */
function assertValidSample(sample: HealthSample): void {
  if (Number.isNaN(Date.parse(sample.createdAt))) {
    throw new Error(`createdAt must be an ISO 8601 time, received ${sample.createdAt}`);
  }
  if (sample.kind === 'mood' && !RATINGS.includes(sample.mood)) {
    throw new Error(`mood must be an integer from 1 to 5, received ${sample.mood}`);
  }
}

function saveSample(sample: HealthSample): Promise<{ uuid: string } | undefined> {
  const date = new Date(sample.createdAt);
  const metadata = { [ENTRY_ID_METADATA_KEY]: sample.entryId };
  if (sample.kind === 'mood') {
    const valence = MOOD_VALENCES[sample.mood];
    return saveStateOfMindSample(date, StateOfMindKind.momentaryEmotion, valence, [], [], metadata);
  }
  const identifier = TYPE_IDENTIFIERS[sample.kind];
  return saveCategorySample(identifier, CategoryValueSeverity.unspecified, date, date, metadata);
}

function createEntryFilter(entryIds: readonly string[]): FilterForSamples {
  const filters = entryIds.map((entryId) => ({
    metadata: { withMetadataKey: ENTRY_ID_METADATA_KEY, value: entryId },
  }));
  const [firstFilter] = filters;
  if (firstFilter === undefined) {
    throw new Error('entryIds must hold at least one id, received none');
  }
  // The library logs a warning for an OR of one filter.
  return filters.length === 1 ? firstFilter : { OR: filters };
}

export const iosHealthGateway: HealthGateway = {
  getAuthorizedKinds: () =>
    getSupportedKinds().filter(
      (kind) =>
        authorizationStatusFor(TYPE_IDENTIFIERS[kind]) === AuthorizationStatus.sharingAuthorized,
    ),

  async requestAuthorization() {
    const toShare = getSupportedKinds().map((kind) => TYPE_IDENTIFIERS[kind]);
    await requestAuthorization({ toShare });
  },

  async writeSample(sample) {
    assertValidSample(sample);
    const savedSample = await saveSample(sample);
    if (savedSample === undefined) {
      throw new Error(
        `HealthKit did not save the ${sample.kind} sample of entry ${sample.entryId}`,
      );
    }
    return savedSample.uuid;
  },

  async deleteSamples(kind, entryIds) {
    try {
      await deleteObjects(TYPE_IDENTIFIERS[kind], createEntryFilter(entryIds));
    } catch (error) {
      if (!NO_DATA_ERROR_PATTERN.test(String(error))) {
        throw error;
      }
    }
  },
};
