import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardList,
  Column,
  Icon,
  PairFlags,
  Row,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/common';
import { spacing } from '@/theme';
import { getCurrencyNames } from '@/utils/pairs';

export function RelatedPairs({ pairCodes }: { pairCodes: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (pairCodes.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('news.article.relatedPairs')} />
      <CardList>
        {pairCodes.map((pairCode) => (
          <Touchable
            key={pairCode}
            aria-label={pairCode}
            onPress={() => navigation.navigate('PairDetail', { pairCode })}
          >
            <Row gap="md" style={styles.row}>
              <PairFlags pairCode={pairCode} />
              <Column grow>
                <Text weight="semibold">{pairCode}</Text>
                <Text variant="footnote" color="textSecondary">
                  {t('trading.pairName', getCurrencyNames(pairCode, 'name'))}
                </Text>
              </Column>
              <Icon name="chevron-forward" color="textTertiary" size={16} />
            </Row>
          </Touchable>
        ))}
      </CardList>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
