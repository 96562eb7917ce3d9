import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isObjectTypeAvailable,
  requestAuthorization,
  saveCategorySample,
  saveStateOfMindSample,
} from '@kingstinct/react-native-healthkit';

import { iosHealthGateway } from './health';

// The mock has no query function, so any read would throw.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isObjectTypeAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
  saveStateOfMindSample: jest.fn(),
}));

const HEADACHE = 'HKCategoryTypeIdentifierHeadache';
const FATIGUE = 'HKCategoryTypeIdentifierFatigue';
const STATE_OF_MIND = 'HKStateOfMindTypeIdentifier';
const SEVERITY_UNSPECIFIED = 0;
const KIND_MOMENTARY_EMOTION = 1;

const entryFields = { entryId: 'entry-1', createdAt: '2027-01-09T09:41:00.000Z' };
const date = new Date(entryFields.createdAt);
const metadata = { HKExternalUUID: 'entry-1' };

function createFilter(entryId: string) {
  return { metadata: { withMetadataKey: 'HKExternalUUID', value: entryId } };
}

function simulateIos17() {
  isObjectTypeAvailable.mockImplementation((identifier) => identifier !== STATE_OF_MIND);
}

beforeEach(() => {
  jest.clearAllMocks();
  isObjectTypeAvailable.mockReturnValue(true);
  authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingAuthorized);
  saveCategorySample.mockResolvedValue({ uuid: 'symptom-uuid' });
  saveStateOfMindSample.mockResolvedValue({ uuid: 'mood-uuid' });
  deleteObjects.mockResolvedValue(0);
});

describe('requestAuthorization', () => {
  test('asks to share three types and to read none', async () => {
    await iosHealthGateway.requestAuthorization();

    expect(requestAuthorization.mock.calls).toStrictEqual([
      [{ toShare: [HEADACHE, FATIGUE, STATE_OF_MIND] }],
    ]);
  });

  test('leaves out mood below iOS 18', async () => {
    simulateIos17();

    await iosHealthGateway.requestAuthorization();

    expect(requestAuthorization).toHaveBeenCalledWith({ toShare: [HEADACHE, FATIGUE] });
  });
});

describe('getAuthorizedKinds', () => {
  test('leaves out denied and unanswered types', () => {
    const statuses = {
      [HEADACHE]: AuthorizationStatus.sharingDenied,
      [FATIGUE]: AuthorizationStatus.sharingAuthorized,
      [STATE_OF_MIND]: AuthorizationStatus.notDetermined,
    };
    authorizationStatusFor.mockImplementation((identifier) => statuses[identifier]);

    expect(iosHealthGateway.getAuthorizedKinds()).toEqual(['fatigue']);
  });

  test('does not ask for the status of mood below iOS 18', () => {
    simulateIos17();

    expect(iosHealthGateway.getAuthorizedKinds()).toEqual(['headache', 'fatigue']);
    expect(authorizationStatusFor).not.toHaveBeenCalledWith(STATE_OF_MIND);
  });
});

describe('writeSample', () => {
  test.each([
    ['headache', HEADACHE],
    ['fatigue', FATIGUE],
  ])('saves %s with an unspecified severity and the entry id', async (kind, identifier) => {
    await iosHealthGateway.writeSample({ ...entryFields, kind });

    expect(saveCategorySample.mock.calls).toEqual([
      [identifier, SEVERITY_UNSPECIFIED, date, date, metadata],
    ]);
  });

  test.each([
    [1, -1],
    [2, -0.5],
    [3, 0],
    [4, 0.5],
    [5, 1],
  ])('saves mood %d as a momentary emotion of valence %d', async (mood, valence) => {
    await iosHealthGateway.writeSample({ ...entryFields, kind: 'mood', mood });

    expect(saveStateOfMindSample.mock.calls).toEqual([
      [date, KIND_MOMENTARY_EMOTION, valence, [], [], metadata],
    ]);
  });

  test('resolves to the UUID of the sample', async () => {
    const uuid = await iosHealthGateway.writeSample({ ...entryFields, kind: 'headache' });

    expect(uuid).toBe('symptom-uuid');
  });

  test('rejects if the library returns no sample', async () => {
    saveCategorySample.mockResolvedValue(undefined);

    await expect(iosHealthGateway.writeSample({ ...entryFields, kind: 'fatigue' })).rejects.toThrow(
      'HealthKit did not save the fatigue sample of entry entry-1',
    );
  });

  test.each([
    [{ mood: 7 }, 'mood must be an integer from 1 to 5, received 7'],
    [{ createdAt: 'noon' }, 'createdAt must be an ISO 8601 time, received noon'],
  ])('rejects %j before it reaches HealthKit', async (invalidFields, message) => {
    const sample = { ...entryFields, kind: 'mood', mood: 3, ...invalidFields };

    await expect(iosHealthGateway.writeSample(sample)).rejects.toThrow(message);
    expect(saveStateOfMindSample).not.toHaveBeenCalled();
  });
});

describe('deleteSamples', () => {
  test('deletes the sample of one entry by its id', async () => {
    await iosHealthGateway.deleteSamples('mood', ['entry-1']);

    expect(deleteObjects.mock.calls).toEqual([[STATE_OF_MIND, createFilter('entry-1')]]);
  });

  test('deletes the samples of several entries in one call', async () => {
    await iosHealthGateway.deleteSamples('headache', ['entry-1', 'entry-2']);

    expect(deleteObjects.mock.calls).toEqual([
      [HEADACHE, { OR: [createFilter('entry-1'), createFilter('entry-2')] }],
    ]);
  });

  test('never sends an empty filter', async () => {
    await expect(iosHealthGateway.deleteSamples('mood', [])).rejects.toThrow('entryIds must hold');
    expect(deleteObjects).not.toHaveBeenCalled();
  });

  test('counts a missing sample as deleted', async () => {
    deleteObjects.mockRejectedValue('Error Domain=com.apple.healthkit Code=11 "No data available"');

    await expect(iosHealthGateway.deleteSamples('mood', ['entry-1'])).resolves.toBeUndefined();
  });

  test('rejects on any other error', async () => {
    const error = new Error('Error Domain=com.apple.healthkit Code=4 "Not authorized"');
    deleteObjects.mockRejectedValue(error);

    await expect(iosHealthGateway.deleteSamples('mood', ['entry-1'])).rejects.toBe(error);
  });
});
