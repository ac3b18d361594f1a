import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RankingEntry, RankingKind } from '@/api/rankings';
import { CardList, Column, Icon, Row, Text, Touchable } from '@/components/common';
import { spacing } from '@/theme';

import { RankingRow } from './RankingRow';

interface OwnRankCardProps {
  kind: RankingKind;
  /** Null while the user is unranked. */
  entry: RankingEntry | null;
  onTrade: () => void;
}

export function OwnRankCard({ kind, entry, onTrade }: OwnRankCardProps) {
  const { t } = useTranslation();

  return (
    <CardList variant="primary">
      {entry ? (
        <RankingRow kind={kind} entry={entry} />
      ) : (
        <Touchable onPress={onTrade}>
          <Row gap="md" style={styles.unranked}>
            <Icon name="trophy" color="reward" />
            <Column grow>
              <Text weight="semibold">{t('rankings.unranked')}</Text>
              <Text variant="footnote" color="textSecondary">
                {t(`rankings.${kind}.unrankedMessage`)}
              </Text>
            </Column>
            <Icon name="chevron-forward" color="textSecondary" size={16} />
          </Row>
        </Touchable>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({ unranked: { paddingVertical: spacing.md } });
