import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/common';
import { hideToast, useToastStore } from '@/stores/toast';
import { colors, getTint, radii, sizes, spacing } from '@/theme';

const VISIBLE_DURATION_MS = 3500;
const VARIANT_ICONS = {
  success: { name: 'checkmark-circle', color: 'positive' },
  error: { name: 'alert-circle', color: 'negative' },
  info: { name: 'notifications', color: 'primary' },
} as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <Icon {...VARIANT_ICONS[toast.variant]} />
      <Text variant="caption" weight="semibold" grow>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surfaceElevated,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: getTint('textSecondary', 0.25),
    pointerEvents: 'none',
  },
});
