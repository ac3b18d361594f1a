import type { Post } from '@/api/posts';

import { PostCard } from './PostCard';

/** Constant, because a new `renderItem` makes FlashList render every row again. */
export const POST_LIST_PROPS = {
  keyExtractor: (post: Post) => post.id,
  renderItem: ({ item }: { item: Post }) => <PostCard post={item} />,
};
