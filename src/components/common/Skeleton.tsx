import { useEffect } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme';

import { CardList } from './Card';
import { Column, Row } from './Flex';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = 'card' }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radii[radius] }, pulseStyle]}
    />
  );
}

/** The shape of a card of rows that each have a picture, two lines and a trailing value. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius="round" />
          <Column gap="sm" grow>
            <Skeleton width={index % 2 === 0 ? '70%' : '50%'} height={12} />
            <Skeleton width="35%" height={10} />
          </Column>
          <Skeleton width={68} height={28} />
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceElevated },
  row: { paddingVertical: spacing.md },
});
