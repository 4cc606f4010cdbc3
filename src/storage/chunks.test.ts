import { splitIntoChunks } from './chunks';

const MAX_LENGTH = 262_144;

test.each([
  ['a text of the maximum length is one chunk', 'a'.repeat(MAX_LENGTH), [262_144]],
  ['one more unit starts a second chunk', 'a'.repeat(MAX_LENGTH + 1), [262_144, 1]],
  ['a surrogate pair is not split', `${'a'.repeat(MAX_LENGTH - 1)}😀`, [262_143, 2]],
  ['no chunk starts with a byte-order mark', `${'a'.repeat(MAX_LENGTH)}\uFEFF`, [262_143, 2]],
  [
    'a pair before a byte-order mark is not split',
    `${'a'.repeat(MAX_LENGTH - 2)}😀\uFEFF`,
    [262_142, 3],
  ],
])('%s', (_title, text, expectedLengths) => {
  expect(splitIntoChunks(text).map((chunk) => chunk.length)).toEqual(expectedLengths);
});
