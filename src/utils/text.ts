/** Folds full-width and other compatibility forms and trims whitespace, as the server does. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
