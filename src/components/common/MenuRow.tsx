import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  destructive?: boolean;
  /** A value, a chevron or a switch. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `CardList` in Settings or in a menu sheet. */
export function MenuRow({ icon, label, destructive, trailing, onPress }: MenuRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color={destructive ? 'negative' : 'textSecondary'} />
      <Text color={destructive ? 'negative' : 'textPrimary'} grow>
        {label}
      </Text>
      {trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.sm },
});
