import { getFirstLine, getNoteLength, sanitizeNote } from './note';

test('trims a note and removes its NUL characters', () => {
  expect(sanitizeNote(' \nbusy\0 day\0 ')).toBe('busy day');
});

test('counts the code points of a trimmed note', () => {
  expect(getNoteLength(' a😀 ')).toBe(2);
});

test.each(['first', 'first\nsecond', 'first\r\nsecond', 'first\rsecond'])(
  'returns the first line of %j',
  (note) => {
    expect(getFirstLine(note)).toBe('first');
  },
);
