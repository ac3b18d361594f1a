import en from '@/i18n/locales/en/glossary.json';
import ja from '@/i18n/locales/ja/glossary.json';

import { searchGlossary } from './searchGlossary';

test.each([
  ['すぷれっど', 'スプレッド'],
  ['ｽﾌﾟﾚｯﾄﾞ', 'スプレッド'],
  ['タテギョク', 'ポジション'],
  ['　えんだか　', '円高'],
  ['スワップ・ポイント', 'スワップポイント'],
])('the Japanese query %j finds %s first', (query, expectedName) => {
  expect(searchGlossary(Object.values(ja), query)[0]?.name).toBe(expectedName);
});

test.each([
  ['ＭＡＲＧＩＮ', 'Margin'],
  ['stop loss', 'Stop-loss'],
  ['stoploss', 'Stop-loss'],
  ['yen  weak ', 'Weak yen'],
])('the English query %j finds %s first', (query, expectedName) => {
  expect(searchGlossary(Object.values(en), query)[0]?.name).toBe(expectedName);
});

test('ranks a name above a keyword, and a keyword above a definition', () => {
  const entries = [
    { name: 'A', keywords: '', definition: 'pip' },
    { name: 'B', keywords: 'pip', definition: '' },
    { name: 'Pip', keywords: '', definition: '' },
  ];

  expect(searchGlossary(entries, 'pip').map(({ name }) => name)).toEqual(['Pip', 'B', 'A']);
});

test('treats regular expression syntax as text', () => {
  expect(searchGlossary(Object.values(en), '.*[')).toEqual([]);
});
