import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useInsertionEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import type { Post } from '@/api/posts';
import { Button, Column } from '@/components/common';
import { PagedList } from '@/components/layout';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/app/useRefetchOnFocus';
import { postKeys } from '@/hooks/community/postCache';
import { useAnchoredPosts } from '@/hooks/community/useAnchoredPosts';
import { radii, spacing } from '@/theme';

import { COMPOSE_BUTTON_INSET } from './ComposeButton';
import { POST_LIST_PROPS } from './postListProps';
import { PostSkeletons } from './PostSkeletons';

/** The largest scroll offset at which a new post appears at once. */
const TOP_THRESHOLD = 24;

interface PostFeedProps {
  query: PagedQuery<Post>;
  empty: ReactNode;
}

/** A live list of posts. While it is scrolled, new posts wait behind a button. */
export function PostFeed({ query, empty }: PostFeedProps) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUserId();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Post>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { posts, newPosts, isExpired } = useAnchoredPosts(query, isScrolled);
  const newestPostId = posts?.[0]?.id;
  const mustShowNewPosts = isExpired || newPosts.some((post) => post.user_id === currentUserId);
  useScrollToTop(listRef);
  useRefetchOnFocus(postKeys.root);

  // FlashList's offset correction would put a new post above the viewport. This call skips it for
  // one render, and must precede FlashList's layout effect.
  useInsertionEffect(() => {
    if (!isScrolled) listRef.current?.prepareForLayoutAnimationRender();
  }, [isScrolled, newestPostId]);

  useEffect(() => {
    if (mustShowNewPosts && isFocused) listRef.current?.scrollToTop();
  }, [isFocused, mustShowNewPosts]);

  return (
    <Column grow>
      <PagedList
        {...POST_LIST_PROPS}
        ref={listRef}
        testID="post-feed"
        query={{ ...query, data: posts } as PagedQuery<Post>}
        skeleton={<PostSkeletons postCount={5} />}
        empty={empty}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_THRESHOLD)}
        contentContainerStyle={styles.content}
      />
      {newPosts.length > 0 && (
        <Animated.View entering={FadeInUp} style={styles.newPosts}>
          <Button
            size="small"
            icon="arrow-up"
            label={t('community.timeline.newPosts', { count: newPosts.length })}
            onPress={() => listRef.current?.scrollToTop()}
            style={styles.newPostsButton}
          />
        </Animated.View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: COMPOSE_BUTTON_INSET },
  newPosts: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  newPostsButton: { borderRadius: radii.round },
});
