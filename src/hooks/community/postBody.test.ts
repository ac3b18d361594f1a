import { validatePostBody } from './postBody';

test.each([
  ['280 emoji', '📈'.repeat(280), 280, 'valid'],
  ['281 emoji', '📈'.repeat(281), 281, 'tooLong'],
  ['280 decomposed kana', 'か\u3099'.repeat(280), 280, 'valid'],
  ['half-width kana, which NFC keeps', 'ｶﾞ', 2, 'valid'],
  ['surrounding whitespace', '\u3000 円安\n', 2, 'valid'],
  ['the empty string', '', 0, 'blank'],
  ['spaces and U+3000', ' \u3000\n', 0, 'blank'],
  ['zero-width characters', '\u200b \u200d', 3, 'blank'],
  ['filler characters', '\u3164\u2800', 2, 'blank'],
])('validates %s', (_name, text, length, status) => {
  expect(validatePostBody(text, 280)).toEqual({ length, maxLength: 280, status });
});
