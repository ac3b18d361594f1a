import type { Post } from '@/api/posts';

import { USER_ID } from './trading';

export const AUTHOR = { id: '00000000-0000-4000-8000-000000000002', nickname: 'haru', level: 12 };

export function buildPost(overrides: Partial<Post> = {}): Post {
  const { sequence_number = 1 } = overrides;
  return {
    id: `post-${sequence_number}`,
    sequence_number,
    parent_id: null,
    like_count: 0,
    reply_count: 0,
    hidden: false,
    created_at: '2027-01-06T00:32:00Z',
    is_liked: false,
    is_deleted: false,
    user_id: AUTHOR.id,
    author: AUTHOR,
    body: `Post ${sequence_number}`,
    pair_code: null,
    verified_result: null,
    ...overrides,
  };
}

export function buildOwnPost(overrides: Partial<Post> = {}): Post {
  const author = { id: USER_ID, nickname: 'kumo', level: 1 };
  return buildPost({ user_id: USER_ID, author, ...overrides });
}

export function buildDeletedPost(overrides: Partial<Post> = {}): Post {
  return buildPost({ is_deleted: true, user_id: null, author: null, body: null, ...overrides });
}

/** Returns the posts with sequence numbers from `newestNumber` down to `oldestNumber`. */
export function buildPostRange(newestNumber: number, oldestNumber: number): Post[] {
  return Array.from({ length: newestNumber - oldestNumber + 1 }, (_, index) =>
    buildPost({ sequence_number: newestNumber - index }),
  );
}
