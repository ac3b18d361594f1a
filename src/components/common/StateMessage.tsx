import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** What a screen shows when it is empty, offline or has failed. */
export function StateMessage({
  icon,
  color = 'primary',
  title,
  message,
  action,
}: StateMessageProps) {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <View style={[styles.outerCircle, { backgroundColor: getTint(color, 0.04) }]}>
        <View style={[styles.innerCircle, { backgroundColor: getTint(color, 0.08) }]}>
          <Icon name={icon} color={color} size={38} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
      {action && (
        <Button size="small" label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  outerCircle: { padding: spacing.md, marginBottom: spacing.xs, borderRadius: radii.round },
  innerCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
