import { StyleSheet } from 'react-native';

import { type ColorName, getTint, radii } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Chip({ label, color = 'primary', icon }: ChipProps) {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <Text variant="footnote" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.round },
});
