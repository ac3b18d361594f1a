import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/api/profiles';
import { Avatar, Column, ProgressBar, Row, Text, Touchable } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import type { StackRoutes } from '@/navigation/routes';
import { sizes, spacing } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';
import { getNextLevelXp } from '@/utils/progression';

/** `children` follow the level. */
export function ProfileIdentity({ profile, children }: PropsWithChildren<{ profile: Profile }>) {
  const { t } = useTranslation();
  const { id: userId, nickname, level, xp } = profile;
  const nextLevelXp = getNextLevelXp(level, useConfig().rules);

  return (
    <Row gap="md" style={styles.identity}>
      <Avatar userId={userId} nickname={nickname} size={60} />
      <Column gap="sm" grow>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="heading" shrink style={styles.nickname}>
            {nickname}
          </Text>
          <Row gap="md" wrap style={styles.counts}>
            <FollowCount userId={userId} relation="followers" count={profile.follower_count} />
            <FollowCount userId={userId} relation="following" count={profile.following_count} />
          </Row>
        </Row>
        <ProgressBar progress={xp / nextLevelXp} label={t('profile.xpProgress')} />
        <Row>
          <Text variant="footnote" color="textSecondary" grow>
            {t('profile.level', { level, xp: formatNumber(xp), total: formatNumber(nextLevelXp) })}
          </Text>
          {children}
        </Row>
      </Column>
    </Row>
  );
}

function FollowCount({ count, ...params }: StackRoutes['FollowList'] & { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('FollowList', params)} style={styles.count}>
      <Text variant="footnote" color="textSecondary">
        <Text variant="footnote" weight="bold">
          {formatNumber(count)}
        </Text>{' '}
        {t(`profile.${params.relation}`, { count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.sm },
  nickname: { fontSize: 20, lineHeight: 26 },
  counts: { flexShrink: 1 },
  // The negative margin keeps the touch target from adding height to the row.
  count: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center' },
});
