import type { ReactNode } from 'react';

import { Row } from './Flex';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Text, or a component that renders text. */
  detail?: ReactNode;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <Row justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary" tabular shrink>
          {detail}
        </Text>
      )}
    </Row>
  );
}
