import { describeEntryHealth, formatHealthKinds } from './healthDescription';

const moodWrite = { entryId: 'entry-1', kind: 'mood', shouldWrite: true };
const headacheRemoval = { entryId: 'entry-1', kind: 'headache', shouldWrite: false };

test.each([
  [['mood'], 'mood'],
  [['fatigue', 'mood'], 'fatigue and mood'],
  [['headache', 'fatigue', 'mood'], 'headache, fatigue and mood'],
])('formats %j as "%s"', (kinds, expected) => {
  expect(formatHealthKinds(kinds)).toBe(expected);
});

test.each([
  ['no sample', [], [], 'Nothing', null],
  ['written samples in a fixed order', ['mood', 'headache'], [], 'Headache, mood', null],
  ['a pending write', ['fatigue'], [moodWrite], 'Fatigue', 'Waiting to write mood.'],
  ['a pending rewrite', ['mood'], [moodWrite], 'Not yet', 'Waiting to write mood.'],
  [
    'a pending removal',
    ['headache', 'mood'],
    [headacheRemoval],
    'Mood',
    'Waiting to remove headache.',
  ],
  ['the removal of an unwritten sample', [], [headacheRemoval], 'Nothing', null],
])('describes %s', (_, linkedKinds, pendingOperations, writtenText, pendingText) => {
  expect(describeEntryHealth({ linkedKinds, pendingOperations }, true)).toEqual({
    writtenText,
    pendingText,
  });
});

test('promises no write while the link is off', () => {
  expect(describeEntryHealth({ linkedKinds: [], pendingOperations: [moodWrite] }, false)).toEqual({
    writtenText: 'Nothing',
    pendingText: null,
  });
});
