import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/profiles';
import { CardListItem, Column, SegmentedControl } from '@/components/common';
import { PostCard } from '@/components/community/PostCard';
import { loadNextPage, useRefreshControl } from '@/components/layout';
import {
  ACCOUNT_QUERY_KEY,
  getProfileQueryKey,
  useCurrentUserId,
} from '@/hooks/account/useAccount';
import { useUserPosts } from '@/hooks/community/usePostLists';
import { useRecordEntries } from '@/hooks/profile/useProfile';
import { colors, spacing } from '@/theme';

import { AnalysisSection } from './AnalysisSection';
import { PostsFooter, TradesFooter } from './ListFooters';
import { buildListRows, type ListRow } from './listRows';
import { ProfileSummary } from './ProfileSummary';
import { RecordEntryRow } from './RecordEntryRow';
import { TitlesSection } from './TitlesSection';
import { usePinnedTabs } from './usePinnedTabs';

const SECTIONS = ['trades', 'posts', 'titles', 'analysis'] as const;
const STICKY_ROW_INDICES = [0];

export type ProfileSection = (typeof SECTIONS)[number];

export interface SectionSelection {
  /** While it is undefined, the list shows the summary and then the trades. */
  selectedSection: ProfileSection | undefined;
  onSelectSection: (section: ProfileSection) => void;
}

/** One list holds every section, so that the summary and the scroll offset survive a switch. */
export function ProfileSections({
  profile,
  selectedSection,
  onSelectSection,
}: SectionSelection & { profile: Profile }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOwn = profile.id === useCurrentUserId();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const pinnedTabs = usePinnedTabs(listRef, selectedSection);
  useScrollToTop(listRef);

  // A deep link can carry any string as its section.
  const section = SECTIONS.find((name) => name === selectedSection) ?? 'trades';
  const entriesQuery = useRecordEntries(profile.id);
  const postsQuery = useUserPosts(profile.id);
  const entries = section === 'trades' ? entriesQuery.data : undefined;
  const posts = section === 'posts' ? postsQuery.data : undefined;
  // FlashList reports its end again for every new array, which would retry a failed page forever.
  const rows = useMemo(() => buildListRows(entries, posts), [entries, posts]);

  const refreshControl = useRefreshControl(() =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: getProfileQueryKey(profile.id) }),
      isOwn && queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
      postsQuery.refetch({ cancelRefetch: false }),
    ]),
  );

  function loadMoreRows(): void {
    if (section === 'trades') void loadNextPage(entriesQuery);
    if (section === 'posts') void loadNextPage(postsQuery);
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    switch (row.type) {
      case 'tabs':
        return (
          <View style={[styles.block, styles.tabs]}>
            <SegmentedControl
              options={SECTIONS.map((value) => ({ value, label: t(`profile.sections.${value}`) }))}
              value={section}
              onChange={onSelectSection}
            />
          </View>
        );
      case 'entry':
        return (
          <View style={styles.row}>
            <CardListItem isFirst={row.isFirst} isLast={row.isLast}>
              <RecordEntryRow entry={row.entry} isOwn={isOwn} />
            </CardListItem>
          </View>
        );
      case 'post':
        return (
          <View style={styles.row}>
            <PostCard post={row.post} />
          </View>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      stickyHeaderIndices={STICKY_ROW_INDICES}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{ minHeight: pinnedTabs.minContentHeight }}
      refreshControl={refreshControl}
      onLayout={pinnedTabs.onListLayout}
      onEndReached={loadMoreRows}
      ListHeaderComponent={
        <Column gap="md" style={styles.block} onLayout={pinnedTabs.onHeaderLayout}>
          <ProfileSummary profile={profile} isOwn={isOwn} />
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.block}>
          {section === 'trades' && <TradesFooter query={entriesQuery} isOwn={isOwn} />}
          {section === 'posts' && (
            <PostsFooter query={postsQuery} isOwn={isOwn} isBlocked={profile.is_blocked} />
          )}
          {section === 'titles' && <TitlesSection userId={profile.id} />}
          {section === 'analysis' && <AnalysisSection userId={profile.id} isOwn={isOwn} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tabs: { backgroundColor: colors.background },
  row: { paddingHorizontal: spacing.lg },
});
