import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '@/api/posts';
import { Column, Row, Text, Touchable } from '@/components/common';
import { useServerTime } from '@/hooks/app/useServerTime';
import type { ScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/timeFormat';

import { LikeButton, PairTag, ReplyButton } from './PostActions';
import { AuthorAvatar, AuthorName } from './PostAuthor';
import { PostMenuButton, usePostMenu } from './PostMenu';
import { VerifiedResultCard } from './VerifiedResultCard';

// A post that consists of line breaks must not fill the screen. Its thread shows all of it.
const MAX_LINE_COUNT = 14;

/** A post as a row of a list, with its own divider and no horizontal margin. */
export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const navigation = useNavigation<ScreenProps<'Thread'>['navigation']>();
  const { menu, openMenu, handleLongPress } = usePostMenu(post);
  const openThread = () => navigation.push('Thread', { postId: post.id });

  return (
    // Not an accessibility element, so that screen readers reach the buttons inside it.
    <Touchable
      role="article"
      accessible={false}
      onPress={openThread}
      onLongPress={handleLongPress}
      style={styles.card}
    >
      <AuthorAvatar post={post} />
      <Column grow>
        <Row align="baseline" style={styles.header}>
          <AuthorName post={post} />
          {!post.is_deleted && <PostMetadata post={post} />}
        </Row>
        {!post.is_deleted && <Text numberOfLines={MAX_LINE_COUNT}>{post.body}</Text>}
        {post.verified_result && (
          <VerifiedResultCard result={post.verified_result} style={styles.result} />
        )}
        <Row justify="space-between" gap="none" wrap>
          <Row>
            <ReplyButton replyCount={post.reply_count} onPress={openThread} />
            {!post.is_deleted && <LikeButton post={post} />}
          </Row>
          {post.pair_code && <PairTag pairCode={post.pair_code} />}
        </Row>
      </Column>
      {!post.is_deleted && <PostMenuButton onPress={openMenu} style={styles.menuButton} />}
      {menu}
    </Touchable>
  );
});

function PostMetadata({ post }: { post: Post }) {
  const { t } = useTranslation();
  const timeAgo = useServerTime((now) => formatTimeAgo(post.created_at, now));

  return (
    <Text variant="footnote" color="textTertiary" style={styles.metadata}>
      {post.author && `${t('common.level', { level: post.author.level })} · `}
      {timeAgo}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { paddingRight: spacing.xl, paddingBottom: spacing.xs / 2 },
  metadata: { flexShrink: 0 },
  result: { marginTop: spacing.sm },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
