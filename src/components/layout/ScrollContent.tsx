import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`, with the screen margin and a gap between its children. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...props }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
