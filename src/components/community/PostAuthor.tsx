import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/posts';
import { Avatar, Icon, Text, Touchable } from '@/components/common';
import { colors, radii, sizes } from '@/theme';

const AVATAR_SIZE = 40;

/** Opens the author's profile. A deleted or anonymized post gets a placeholder. */
export function AuthorAvatar({ post: { author, is_deleted } }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!author) {
    return (
      <View style={styles.frame}>
        <View style={styles.placeholder}>
          <Icon name={is_deleted ? 'trash-outline' : 'person'} color="textTertiary" size={18} />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('community.post.openProfile', { nickname: author.nickname })}
      onPress={() => navigation.navigate('Profile', { userId: author.id })}
      style={styles.frame}
    >
      <Avatar userId={author.id} nickname={author.nickname} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export function AuthorName({ post: { author, is_deleted } }: { post: Post }) {
  const { t } = useTranslation();

  if (is_deleted) {
    return (
      <Text color="textSecondary" shrink>
        {t('community.post.deleted')}
      </Text>
    );
  }
  return (
    <Text
      weight="semibold"
      color={author ? 'textPrimary' : 'textSecondary'}
      numberOfLines={1}
      shrink
    >
      {author?.nickname ?? t('community.post.anonymousAuthor')}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceElevated,
  },
});
