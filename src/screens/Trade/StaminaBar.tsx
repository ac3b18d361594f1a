import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/api/account';
import { Column, Icon, Row, Text } from '@/components/common';
import { TermButton } from '@/components/trading/TermButton';
import { useStamina, useStaminaCountdown } from '@/hooks/account/useStamina';
import { useConfig } from '@/hooks/app/useConfig';
import { colors, getTint, radii } from '@/theme';

export function StaminaBar({ account }: { account: Account }) {
  const { t } = useTranslation();
  const max = useConfig().rules.max_stamina;
  const { points, nextPointAt } = useStamina(account);

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <TermButton term="stamina">
          <Icon name="flash" color="reward" size={14} />
          <Text variant="caption" weight="semibold" color="reward">
            {t('trading.stamina.value', { points, max })}
          </Text>
        </TermButton>
        <Text variant="caption" color="textSecondary" tabular>
          {nextPointAt === null ? (
            t('trading.stamina.full')
          ) : (
            <NextPointCountdown nextPointAt={nextPointAt} />
          )}
        </Text>
      </Row>
      <Row gap="xs">
        {Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.segment, index < points && styles.filledSegment]} />
        ))}
      </Row>
    </Column>
  );
}

function NextPointCountdown({ nextPointAt }: { nextPointAt: number }) {
  const { t } = useTranslation();
  return t('trading.stamina.nextPoint', {
    countdown: useStaminaCountdown(nextPointAt),
  });
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: getTint('textSecondary', 0.18),
  },
  filledSegment: { backgroundColor: colors.reward },
});
