import { useTranslation } from 'react-i18next';

import { Avatar, Card, Chip, Column, Row, Text } from '@/components/common';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useConfig } from '@/hooks/app/useConfig';
import { formatYen } from '@/utils/numberFormat';

/** The account that the user is about to start with. */
export function ProfilePreview({ nickname }: { nickname: string }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const userId = useCurrentUserId();

  return (
    <Card variant="primary" gap="lg">
      <Row gap="md">
        <Avatar userId={userId} nickname={nickname || '?'} size={48} />
        <Text
          variant="heading"
          color={nickname ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          grow
        >
          {nickname || t('auth.nickname.label')}
        </Text>
        <Chip label={t('common.level', { level: 1 })} />
      </Row>
      <Row justify="space-between">
        <Column>
          <Text variant="caption" color="textSecondary">
            {t('auth.nickname.startingCash')}
          </Text>
          <Text variant="title">{formatYen(rules.starting_cash_jpy)}</Text>
        </Column>
        <Column align="flex-end">
          <Text variant="caption" color="textSecondary">
            {t('auth.nickname.startingStamina')}
          </Text>
          <Text variant="title" color="reward">
            {rules.max_stamina}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
