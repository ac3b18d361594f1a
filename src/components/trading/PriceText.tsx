import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Row, Text } from '@/components/common';
import { getTint, spacing } from '@/theme';

const FLASH_COLORS = [getTint('negative', 0.3), getTint('surface', 0), getTint('positive', 0.3)];
const FONT_SIZES = {
  small: { leading: 15, pips: 19, last: 11 },
  large: { leading: 34, pips: 44, last: 24 },
};

interface PriceTextProps {
  price: string;
  size: keyof typeof FONT_SIZES;
  isLive: boolean;
}

/** A price as brokers show it: the two pip digits large and the last digit raised. */
export function PriceText({ price, size, isLive }: PriceTextProps) {
  const fontSizes = FONT_SIZES[size];
  const previousPrice = useRef(price);
  const flash = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(flash.get(), [-1, 0, 1], FLASH_COLORS),
  }));

  useEffect(() => {
    const changeSign = Math.sign(Number(price) - Number(previousPrice.current));
    previousPrice.current = price;
    if (changeSign !== 0) {
      flash.set(
        withSequence(withTiming(changeSign, { duration: 80 }), withTiming(0, { duration: 900 })),
      );
    }
  }, [flash, price]);

  const textProps = {
    weight: 'bold',
    color: isLive ? 'textPrimary' : 'textTertiary',
    maxFontSizeMultiplier: 1.2,
    tabular: true,
  } as const;
  const lineHeight = 1.2 * fontSizes.pips;

  return (
    <Row accessible aria-label={price} gap="none" align="flex-start">
      <Animated.View style={[styles.flash, flashStyle]} />
      <Text {...textProps} style={{ fontSize: fontSizes.pips, lineHeight }}>
        <Text {...textProps} style={{ fontSize: fontSizes.leading, lineHeight }}>
          {price.slice(0, -3)}
        </Text>
        {price.slice(-3, -1)}
      </Text>
      <Text {...textProps} style={{ fontSize: fontSizes.last, lineHeight: 1.45 * fontSizes.last }}>
        {price.slice(-1)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: spacing.sm,
  },
});
