import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Medal, Row, Text, Touchable } from '@/components/common';
import { FIRST_PAIR_CODE } from '@/utils/pairs';

/** Leads a user who has never traded to their first prediction. */
export function FirstTradeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('PairDetail', { pairCode: FIRST_PAIR_CODE })}>
      <Card variant="reward">
        <Row gap="md">
          <Medal icon="rocket" size={40} />
          <Column grow>
            <Text weight="semibold">{t('trading.firstTrade.title')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('trading.firstTrade.message')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}
