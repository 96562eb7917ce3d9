import { getFirstLine, getNoteLength, normalizeSearchText, sanitizeNote } from './note';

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

describe('normalizeSearchText', () => {
  test.each([
    ['Übelkeit', 'ubelkeit'],
    ['U\u0308belkeit', 'übelkeit'],
    ['heiß', 'HEISS'],
    ['HEIẞ', 'heiss'],
    ['Søvnig og træt', 'sovnig og traet'],
    ['Ból GŁOWY', 'bol glowy'],
    ['mal au cœur', 'mal au coeur'],
    ['Đau đầu', 'dau dau'],
    ['baş ağrısı', 'BAS AGRISI'],
    ['İyi', 'iyi'],
    ['πόνος', 'ΠΟΝΟΣ'],
    ['πόνος', 'πονοσ'],
    ['Тяжёлый', 'тяжелый'],
    ['صُدَاع', 'صداع'],
    ['רֹאשׁ', 'ראש'],
    ['ＭＲＩ　１００％', 'mri 100%'],
    ['ｽﾞｷｽﾞｷ', 'ズキズキ'],
    ['couldn’t', "couldn't"],
    ['“aura” „aura“', '"aura" "aura"'],
    ['9–11', '9-11'],
    ['☀\ufe0f', '☀'],
  ])('treats %s and %s as equal', (left, right) => {
    expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
  });

  test.each([
    ['が', 'か'],
    ['통', '토'],
    ['सिर', 'सर'],
  ])('keeps the marks that distinguish %s from %s', (text, otherText) => {
    expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(otherText));
  });
});
