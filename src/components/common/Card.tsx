import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, getTint, gradients, radii, spacing, type SpacingName } from '@/theme';

interface CardProps extends ViewProps {
  /** `inset` is for a card inside a sheet or another card. */
  variant?: 'plain' | 'inset' | 'primary' | 'reward';
  gap?: SpacingName;
}

export function Card({ variant = 'plain', gap = 'none', style, ...props }: CardProps) {
  const cardStyle = [styles.card, styles[variant], { gap: spacing[gap] }, style];
  if (variant === 'plain' || variant === 'inset') return <View style={cardStyle} {...props} />;
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={cardStyle}
      {...props}
    />
  );
}

/** A card with a divider between its children, which set their own vertical padding. */
export function CardList({ children, style, ...props }: CardProps) {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a `CardList`. */
export function CardListItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  inset: { backgroundColor: colors.background, borderColor: colors.border },
  primary: { borderColor: getTint('primary', 0.2) },
  reward: { borderColor: getTint('reward', 0.28) },
  list: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  item: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
