import { getNoteExcerpt, parseSearchTerms } from './noteSearch';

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
