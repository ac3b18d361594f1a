/** `next_cursor` is always a string, but most routes declare their `cursor` as an integer. */
export function parseIntegerCursor(cursor: string | null): number | null {
  return cursor === null ? null : Number(cursor);
}
