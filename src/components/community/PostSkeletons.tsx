import { StyleSheet } from 'react-native';

import { Column, Row, Skeleton } from '@/components/common';
import { colors, spacing } from '@/theme';

export function PostSkeletons({ postCount }: { postCount: number }) {
  return (
    <Column>
      {Array.from({ length: postCount }, (_, index) => (
        <Row key={index} gap="md" align="flex-start" style={styles.post}>
          <Skeleton width={40} height={40} radius="round" />
          <Column gap="md" grow>
            <Skeleton width="40%" height={12} />
            <Skeleton height={12} />
            <Skeleton width={index % 2 === 0 ? '75%' : '55%'} height={12} />
            <Skeleton width="25%" height={10} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingVertical: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
});
