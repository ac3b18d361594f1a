import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/common';
import { sizes, spacing } from '@/theme';

import { type GlossaryTerm, TermLabel } from './TermButton';

interface DetailRowProps {
  label: string;
  term?: GlossaryTerm;
  value: ReactNode;
}

/** A labelled figure in a `CardList`. */
export function DetailRow({ label, term, value }: DetailRowProps) {
  return (
    <Row justify="space-between" style={styles.row}>
      {term ? (
        <TermLabel term={term}>{label}</TermLabel>
      ) : (
        <Text color="textSecondary" shrink>
          {label}
        </Text>
      )}
      {typeof value === 'string' ? (
        <Text weight="semibold" tabular>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
