import { getNoteExcerpt, normalizeSearchText, parseSearchTerms } from './noteSearch';

test.each([
  ['', []],
  [' \n\0', []],
  ['Left  EYE ', ['left', 'eye']],
  ['eye Eye', ['eye']],
  ['朝　頭痛', ['朝', '頭痛']],
])('parses %j into the terms %j', (searchText, expectedTerms) => {
  expect(parseSearchTerms(searchText)).toEqual(expectedTerms);
});

describe('getNoteExcerpt', () => {
  const NOTE = 'Long drive home, skipped lunch and sat at the desk\nEased after an hour';

  test.each([
    ['no term', [], 'Long drive home, skipped lunch and sat at the desk'],
    ['an early match', ['skip'], 'Long drive home, skipped lunch and sat at the desk'],
    ['a late match', ['desk'], '…and sat at the desk'],
    ['a match in a later line', ['after'], '…Eased after an hour'],
    ['several matches', ['hour', 'desk'], '…and sat at the desk'],
  ])('with %s', (_, searchTerms, expectedExcerpt) => {
    expect(getNoteExcerpt(NOTE, searchTerms)).toBe(expectedExcerpt);
  });

  test('starts at the matching clause of a text without spaces', () => {
    const note = '昨日は遅くまで仕事をしていてあまり眠れなかったので、朝から頭痛';

    expect(getNoteExcerpt(note, ['頭痛'])).toBe('…朝から頭痛');
  });
});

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
