const WORDS_PER_MINUTE = 200;
const JAPANESE_CHARACTERS_PER_MINUTE = 500;

/** Counts both scripts, because an article may exist only in the language that the app is not in. */
export function estimateReadingMinutes(body: string): number {
  const wordCount = body.match(/[A-Za-z]+/g)?.length ?? 0;
  const japaneseCharacterCount = body.match(/[\u3040-\u9FFF]/g)?.length ?? 0;
  const minutes =
    wordCount / WORDS_PER_MINUTE + japaneseCharacterCount / JAPANESE_CHARACTERS_PER_MINUTE;
  return Math.max(1, Math.round(minutes));
}
