import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Text, Touchable } from '@/components/common';
import { AuthorName } from '@/components/community/PostAuthor';
import { usePost } from '@/hooks/community/usePost';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

/** A link to the post that the thread's post replies to. */
export function ParentPost({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Thread'>['navigation']>();
  const post = usePost(postId).data;

  return (
    <Touchable onPress={() => navigation.push('Thread', { postId })}>
      <Card variant="inset" gap="md" style={styles.card}>
        <Icon name="arrow-undo-outline" color="textTertiary" size={18} />
        <Column grow>
          <Text variant="footnote" color="textTertiary">
            {t('community.thread.inReplyTo')}
          </Text>
          {post && <AuthorName post={post} />}
          {post?.body && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {post.body}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" color="textTertiary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
