import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type ColorName, colors, getTint, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Where the bar starts filling from when it mounts. */
  initialProgress?: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  initialProgress = progress,
  label,
  color = 'primary',
}: ProgressBarProps) {
  const percent = 100 * clamp(progress, 0, 1);
  const animatedPercent = useSharedValue(100 * clamp(initialProgress, 0, 1));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 600 }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: getTint('textSecondary', 0.18) },
  fill: { height: '100%', borderRadius: radii.round },
});
