import { normalizeTypedText } from '@/utils/text';

/** In order of relevance. */
const SEARCH_FIELDS = ['name', 'keywords', 'definition'] as const;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

type SearchableEntry = Record<(typeof SEARCH_FIELDS)[number], string>;

/** Returns the entries that contain every word of `query`, the most relevant first. */
export function searchGlossary<Entry extends SearchableEntry>(
  entries: Entry[],
  query: string,
): Entry[] {
  const words = foldText(query).split(/\s+/);

  return entries
    .map((entry) => ({ entry, rank: calculateRank(entry, words) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** A lower rank is more relevant. It is infinite if a word is in no field. */
function calculateRank(entry: SearchableEntry, words: string[]): number {
  const fields = SEARCH_FIELDS.map((field) => foldText(entry[field]));
  const fieldIndexes = words.map((word) => fields.findIndex((field) => field.includes(word)));
  return fieldIndexes.includes(-1) ? Infinity : Math.max(...fieldIndexes);
}

/** Folds width and case, converts katakana to hiragana, and drops hyphens and middle dots. */
function foldText(text: string): string {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(/[-・]/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
    );
}
