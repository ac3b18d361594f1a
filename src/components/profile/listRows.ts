import type { Post } from '@/api/posts';
import type { RecordEntry } from '@/api/profiles';

export type ListRow =
  | { type: 'tabs'; key: string }
  | { type: 'entry'; key: string; entry: RecordEntry; isFirst: boolean; isLast: boolean }
  | { type: 'post'; key: string; post: Post };

/** Returns the rows of the profile's list. The first is always the tabs. */
export function buildListRows(entries: RecordEntry[] = [], posts: Post[] = []): ListRow[] {
  return [
    { type: 'tabs', key: 'tabs' },
    ...entries.map<ListRow>((entry, index) => ({
      type: 'entry',
      key: String(entry.record_index),
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
    ...posts.map<ListRow>((post) => ({ type: 'post', key: post.id, post })),
  ];
}
