import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Post } from '@/api/posts';
import { Card, Column, Row, Text } from '@/components/common';
import { LikeButton, PairTag } from '@/components/community/PostActions';
import { AuthorAvatar, AuthorName } from '@/components/community/PostAuthor';
import { PostMenuButton, usePostMenu } from '@/components/community/PostMenu';
import { VerifiedResultCard } from '@/components/community/VerifiedResultCard';
import { FollowButton } from '@/components/relationships/FollowButton';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useProfile } from '@/hooks/profile/useProfile';
import { spacing } from '@/theme';
import { formatDayAndTime } from '@/utils/timeFormat';

/** The post whose replies the thread lists. */
export function ThreadPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { menu, openMenu, handleLongPress } = usePostMenu(post);
  const creationTime = useServerTime((now) => formatDayAndTime(post.created_at, now));
  const { author } = post;

  const authorRow = (
    <Row>
      <AuthorAvatar post={post} />
      <Column grow>
        <AuthorName post={post} />
        {author && (
          <Text variant="footnote" color="textSecondary">
            {t('common.level', { level: author.level })}
          </Text>
        )}
      </Column>
      {author && <AuthorFollowButton userId={author.id} />}
    </Row>
  );
  if (post.is_deleted) return <Card>{authorRow}</Card>;

  return (
    <Pressable role="article" accessible={false} onLongPress={handleLongPress}>
      <Card gap="md" style={styles.card}>
        {authorRow}
        <Text variant="heading" weight="regular" style={styles.body}>
          {post.body}
        </Text>
        {post.verified_result && (
          <VerifiedResultCard variant="inset" result={post.verified_result} />
        )}
        <Column>
          <Text variant="caption" color="textSecondary">
            {creationTime} · {t('community.post.replyCount', { count: post.reply_count })}
          </Text>
          <Row gap="none">
            <Row grow>
              <LikeButton post={post} />
            </Row>
            {post.pair_code && <PairTag pairCode={post.pair_code} />}
            <PostMenuButton onPress={openMenu} />
          </Row>
        </Column>
      </Card>
      {menu}
    </Pressable>
  );
}

function AuthorFollowButton({ userId }: { userId: string }) {
  const profile = useProfile(userId).data;
  if (!profile) return null;
  return <FollowButton variant="pill" userId={userId} isFollowing={profile.is_following} />;
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs }, body: { lineHeight: 26 } });
