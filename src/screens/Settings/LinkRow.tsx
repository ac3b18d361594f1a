import { StyleSheet } from 'react-native';

import { Icon, type IconName, MenuRow, Row, Text } from '@/components/common';

interface LinkRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A `MenuRow` that opens another screen, sheet or app. */
export function LinkRow({ value, ...props }: LinkRowProps) {
  return (
    <MenuRow
      {...props}
      trailing={
        <Row style={styles.trailing}>
          {value && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} shrink>
              {value}
            </Text>
          )}
          <Icon name="chevron-forward" color="textTertiary" size={16} />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '55%' } });
