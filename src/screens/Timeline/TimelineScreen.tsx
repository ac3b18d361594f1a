import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feed } from '@/api/posts';
import { IconButton, SegmentedControl, StateMessage } from '@/components/common';
import { ComposeButton } from '@/components/community/ComposeButton';
import { NoPostsMessage } from '@/components/community/NoPostsMessage';
import { PostFeed } from '@/components/community/PostFeed';
import { InboxButton } from '@/components/inbox/InboxButton';
import { Screen, TabHeader } from '@/components/layout';
import { FollowSuggestions } from '@/components/relationships/FollowSuggestions';
import { useFeedPosts } from '@/hooks/community/usePostLists';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

const FEEDS: Feed[] = ['all', 'following'];

export function TimelineScreen({ navigation }: TabScreenProps<'Timeline'>) {
  const { t } = useTranslation();
  const [feed, setFeed] = useState<Feed>('all');
  const query = useFeedPosts(feed);

  const header = (
    <TabHeader title={t('common.tabs.Timeline')}>
      <IconButton
        icon="search-outline"
        label={t('community.timeline.search')}
        onPress={() => navigation.navigate('UserSearch')}
      />
      <InboxButton />
    </TabHeader>
  );
  const emptyFollowingFeed = (
    <>
      <StateMessage
        icon="people"
        title={t('community.empty.following.title')}
        message={t('community.empty.following.message')}
        action={{
          label: t('community.empty.following.action'),
          onPress: () => navigation.navigate('Rankings'),
        }}
      />
      <FollowSuggestions />
    </>
  );

  return (
    <Screen header={header} offlineMessage={t('community.offline')}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={FEEDS.map((value) => ({ value, label: t(`community.timeline.${value}`) }))}
          value={feed}
          onChange={setFeed}
        />
      </View>
      <PostFeed
        key={feed}
        query={query}
        empty={feed === 'all' ? <NoPostsMessage /> : emptyFollowingFeed}
      />
      <ComposeButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
