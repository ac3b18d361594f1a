import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, StateMessage } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { ProfileList } from '@/components/relationships/ProfileList';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFollowList } from '@/hooks/relationships/useProfileLists';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

const RELATIONS = ['followers', 'following'] as const;

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>) {
  const { t } = useTranslation();
  const { userId, relation } = route.params;
  const isOwnList = useCurrentUserId() === userId;
  const { data: profile } = useProfile(userId);
  const query = useFollowList(userId, relation);
  const searchAction = {
    label: t('relationships.search.title'),
    onPress: () => navigation.navigate('UserSearch'),
  };

  return (
    <Screen header={<StackHeader title={profile?.nickname} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={RELATIONS.map((value) => ({
            value,
            label: t(`relationships.lists.${value}.tab`),
          }))}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      </View>
      <ProfileList
        key={relation}
        query={query}
        empty={
          <StateMessage
            icon="people"
            title={t(`relationships.lists.${relation}.emptyTitle`)}
            message={t(`relationships.lists.${relation}.${isOwnList ? 'emptyOwn' : 'emptyOther'}`)}
            action={isOwnList ? searchAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
