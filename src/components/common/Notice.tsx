import { StyleSheet } from 'react-native';

import { getTint, radii, sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: 'warning' | 'negative' | 'primary';
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, icon = 'alert-circle', color = 'warning', action }: NoticeProps) {
  useAnnouncement(color === 'negative' ? message : undefined);

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} size={18} />
      <Row grow wrap justify="space-between">
        <Text role="alert" variant="caption" weight="semibold" color={color} shrink>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="caption" weight="semibold" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  // The touch target extends over the notice's padding.
  action: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
