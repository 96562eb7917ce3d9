import { HEALTH_KINDS, planHealthOperations } from './health';
import { createEntry } from '../../test/fakes/records';

const entry = createEntry('2027-01-09T09:00Z', { mood: 2, tags: ['headache', 'sleepiness'] });
const newNote = { ...entry, note: 'busy day' };
const newMood = { ...entry, mood: 5 };
const newTag = { ...entry, tags: ['fatigue'] };
const newTime = { ...entry, createdAt: '2027-01-09T08:00:00.000Z' };

// prettier-ignore
test.each([
  ['a save', null, entry, HEALTH_KINDS, ['write headache', 'write mood']],
  ['a save with a partial grant', null, entry, ['mood'], ['write mood']],
  ['a save with the link off', null, entry, [], []],
  ['a new note', entry, newNote, HEALTH_KINDS, ['write headache', 'write mood']],
  ['a new note with the link off', entry, newNote, [], []],
  ['a new mood with the link off', entry, newMood, [], ['remove mood']],
  ['a new time with the link off', entry, newTime, [], ['remove headache', 'remove mood']],
  ['another tag', entry, newTag, HEALTH_KINDS, ['remove headache', 'write fatigue', 'write mood']],
  ['a delete', entry, null, HEALTH_KINDS, ['remove headache', 'remove mood']],
])('plans the operations of %s', (_, previous, current, writableKinds, expected) => {
  const operations = planHealthOperations({ previous, current }, writableKinds);

  expect(
    operations.map(({ kind, shouldWrite }) => `${shouldWrite ? 'write' : 'remove'} ${kind}`),
  ).toEqual(expected);
});
