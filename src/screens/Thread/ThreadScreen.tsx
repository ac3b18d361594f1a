import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Post } from '@/api/posts';
import { Column, Icon, Skeleton, Text } from '@/components/common';
import { POST_LIST_PROPS } from '@/components/community/postListProps';
import { PostSkeletons } from '@/components/community/PostSkeletons';
import {
  PagedList,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
  useRefreshControl,
} from '@/components/layout';
import { usePost } from '@/hooks/community/usePost';
import { useReplies } from '@/hooks/community/usePostLists';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toast';
import { spacing } from '@/theme';

import { ParentPost } from './ParentPost';
import { ReplyBox } from './ReplyBox';
import { ThreadPost } from './ThreadPost';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const repliesQuery = useReplies(postId);
  const listRef = useRef<FlashListRef<Post>>(null);
  const refreshControl = useRefreshControl(() =>
    Promise.all([postQuery.refetch(), repliesQuery.refetch()]),
  );
  const post = postQuery.data;
  const header = <StackHeader title={t('community.thread.title')} />;

  function handleReplySent() {
    Keyboard.dismiss();
    showToast(t('community.thread.sent'));
    listRef.current?.scrollToEnd({ animated: true });
  }

  if (!post) {
    const skeleton = (
      <>
        <Skeleton height={180} />
        <PostSkeletons postCount={3} />
      </>
    );
    return (
      <Screen header={header} offlineMessage={null}>
        <ScrollContent>
          <QueryContent query={postQuery} skeleton={skeleton}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={header} offlineMessage={t('community.offline')}>
      <PagedList
        {...POST_LIST_PROPS}
        ref={listRef}
        query={repliesQuery}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        // The header grows when the parent post loads, and must stay in the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {post.parent_id && <ParentPost postId={post.parent_id} />}
            <ThreadPost post={post} />
          </Column>
        }
        skeleton={<PostSkeletons postCount={2} />}
        empty={
          <Column gap="sm" align="center" style={styles.empty}>
            <Icon name="chatbubble-ellipses-outline" color="textTertiary" size={28} />
            <Text color="textSecondary">{t('community.thread.noReplies')}</Text>
          </Column>
        }
      />
      {!post.is_deleted && <ReplyBox key={postId} parentId={postId} onSent={handleReplySent} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  empty: { paddingVertical: spacing.xxl },
});
