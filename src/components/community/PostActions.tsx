import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Post } from '@/api/posts';
import { Chip, Icon, Text, Touchable } from '@/components/common';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useLike } from '@/hooks/community/useLike';
import { playSelectionHaptic } from '@/services/haptics';
import { type ColorName, sizes } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';

const ICON_SIZE = 18;
const PULSE_TIMING = { duration: 120 };

export function ReplyButton({ replyCount, onPress }: { replyCount: number; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('community.post.replyCount', { count: replyCount })}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name="chatbubble-outline" color="textSecondary" size={ICON_SIZE} />
      <ActionCount count={replyCount} color="textSecondary" />
    </Touchable>
  );
}

export function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { is_liked: isLiked, like_count: likeCount } = post;
  const setIsLiked = useLike(post);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'negative' : 'textSecondary';

  function handlePress() {
    playSelectionHaptic();
    if (!isLiked) {
      scale.set(withSequence(withTiming(1.35, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    setIsLiked(!isLiked);
  }

  return (
    <Touchable
      aria-label={t(`community.post.${isLiked ? 'unlike' : 'like'}`, { count: likeCount })}
      disabled={!isOnline}
      onPress={handlePress}
      style={[styles.action, !isOnline && styles.disabled]}
    >
      <Animated.View style={pulseStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={color} size={ICON_SIZE} />
      </Animated.View>
      <ActionCount count={likeCount} color={color} />
    </Touchable>
  );
}

export function PairTag({ pairCode }: { pairCode: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('trading.pairPosts', { pair: pairCode })}
      onPress={() => navigation.navigate('PairPosts', { pairCode })}
      style={styles.action}
    >
      <Chip label={pairCode} />
    </Touchable>
  );
}

function ActionCount({ count, color }: { count: number; color: ColorName }) {
  if (count === 0) return null;
  return (
    <Text variant="caption" color={color} tabular>
      {formatNumber(count)}
    </Text>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: 0.5 },
});
