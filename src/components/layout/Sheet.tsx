import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/common';
import { colors, getTint, radii, sizes, spacing } from '@/theme';

import { Overlay } from './Overlay';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

interface SheetProps extends PropsWithChildren {
  title?: string;
  /** False while a request is in flight, whose outcome the sheet must show. */
  isDismissible?: boolean;
  onClose: () => void;
}

/** A bottom sheet, open while it is mounted and its screen is focused. It holds no text input. */
export function Sheet(props: SheetProps) {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, isDismissible = true, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .activeOffsetY(spacing.md)
    // When the content scrolls, only the top of the sheet drags it.
    .hitSlop(isScrollable ? { top: 0, height: sizes.touchTarget } : 0)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View style={[styles.fill, { paddingTop: insets.top + spacing.lg }]}>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {/* This frame is constant, because an entering animation ends on its initial layout. */}
      <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          disabled={!isDismissible}
          onPress={onClose}
          style={styles.fill}
        />
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            role="dialog"
            onAccessibilityEscape={isDismissible ? onClose : undefined}
            style={[styles.panel, dragStyle]}
          >
            <View style={styles.handle} />
            <ScrollView
              scrollEnabled={isScrollable}
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, spacing.lg) },
              ]}
            >
              {title && (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
              {children}
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: getTint('textSecondary', 0.4),
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
