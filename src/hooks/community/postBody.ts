/** The rules of `parse_post_body` in server/pipkin/community/rules.py. */
import { countCodePoints } from '@/utils/text';

const VISIBLE_CHARACTER = /[^\p{C}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/u;

export interface BodyValidation {
  length: number;
  maxLength: number;
  status: 'valid' | 'blank' | 'tooLong';
}

export function normalizePostBody(text: string): string {
  return text.trim().normalize('NFC');
}

export function validatePostBody(text: string, maxLength: number): BodyValidation {
  const body = normalizePostBody(text);
  const length = countCodePoints(body);
  if (length > maxLength) return { length, maxLength, status: 'tooLong' };
  return { length, maxLength, status: VISIBLE_CHARACTER.test(body) ? 'valid' : 'blank' };
}
