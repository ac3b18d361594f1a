import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Account } from '@/api/account';
import type { Profile } from '@/api/profiles';
import { Card, Column, Icon, Notice, Row, Text, Touchable } from '@/components/common';
import { FollowButton } from '@/components/relationships/FollowButton';
import { StaminaChip } from '@/components/trading/StaminaChip';
import { useAccount } from '@/hooks/account/useAccount';
import { useTotalAssets } from '@/hooks/account/useTotalAssets';
import { spacing } from '@/theme';

import { GoalButton, GoalProgress } from './GoalProgress';
import { ProfileIdentity } from './ProfileIdentity';
import { RecordTotals } from './RecordTotals';
import { TotalAssetsCard } from './TotalAssetsCard';

export function ProfileSummary({ profile, isOwn }: { profile: Profile; isOwn: boolean }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();

  if (isOwn && account) return <OwnSummary profile={profile} account={account} />;
  return (
    <>
      <ProfileIdentity profile={profile} />
      {profile.is_blocked ? (
        <Notice icon="ban" message={t('profile.blocked')} />
      ) : (
        <FollowButton userId={profile.id} isFollowing={profile.is_following} />
      )}
      <TotalAssetsCard userId={profile.id} totalAssets={profile.total_assets_jpy}>
        {profile.goal && (
          <GoalProgress goal={profile.goal} totalAssets={profile.total_assets_jpy} />
        )}
      </TotalAssetsCard>
      <RecordTotals record={profile.record} />
    </>
  );
}

function OwnSummary({ profile, account }: { profile: Profile; account: Account }) {
  const totalAssets = useTotalAssets(account);

  return (
    <>
      <ProfileIdentity profile={profile}>
        <StaminaChip account={account} />
      </ProfileIdentity>
      <TotalAssetsCard userId={profile.id} totalAssets={totalAssets}>
        <GoalButton goal={account.goal} totalAssets={totalAssets} />
      </TotalAssetsCard>
      <RecordTotals record={profile.record} />
      <GoRealButton />
    </>
  );
}

function GoRealButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('GoReal')}>
      <Card variant="reward" style={styles.goReal}>
        <Row gap="md">
          <Icon name="compass" color="reward" size={24} />
          <Column grow>
            <Text weight="semibold">{t('profile.goReal.title')}</Text>
            <Text variant="footnote" color="textSecondary">
              {t('profile.goReal.subtitle')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ goReal: { paddingVertical: spacing.md } });
