import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxEntry } from '@/api/inbox';
import {
  CardListItem,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  StateMessage,
} from '@/components/common';
import { PagedList, Screen, StackHeader } from '@/components/layout';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useInboxEntries, useMarkEntriesRead, useNewEntryIds } from '@/hooks/inbox/useInbox';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { InboxRow } from './InboxRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useInboxEntries();
  const entries = query.data ?? [];
  const newEntryIds = useNewEntryIds(entries);
  const startOfToday = useServerTime((now) => dayjs(now).startOf('day').valueOf());
  useMarkEntriesRead(entries);

  function getSectionTitle(index: number): string | undefined {
    const entry = entries[index];
    return (
      entry && t(Date.parse(entry.created_at) >= startOfToday ? 'time.today' : 'inbox.earlier')
    );
  }

  function openSubject({ kind, subject_id }: InboxEntry) {
    switch (kind) {
      case 'trade_settled':
        return navigation.navigate('Prediction', { predictionId: subject_id });
      case 'reply':
      case 'like':
        return navigation.navigate('Thread', { postId: subject_id });
      case 'follow':
        return navigation.navigate('Profile', { userId: subject_id });
      case 'important_event':
        return openTab({ screen: 'News', params: { section: 'calendar' } });
    }
  }

  function renderEntry({ item, index }: { item: InboxEntry; index: number }) {
    const sectionTitle = getSectionTitle(index);
    const isFirst = sectionTitle !== getSectionTitle(index - 1);
    return (
      <>
        {isFirst && sectionTitle && (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}>
            <SectionHeader title={sectionTitle} />
          </View>
        )}
        <CardListItem isFirst={isFirst} isLast={sectionTitle !== getSectionTitle(index + 1)}>
          <InboxRow
            entry={item}
            isNew={newEntryIds.includes(item.id)}
            onPress={() => openSubject(item)}
          />
        </CardListItem>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('inbox.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(entry) => String(entry.id)}
        renderItem={renderEntry}
        // Otherwise a new entry is inserted above the viewport, and marked as read unseen.
        maintainVisibleContentPosition={{ disabled: true }}
        skeleton={
          <>
            <Skeleton width={72} height={20} />
            <SkeletonRows rowCount={5} />
          </>
        }
        empty={
          <StateMessage
            icon="notifications"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            action={{
              label: t('inbox.empty.action'),
              onPress: () => openTab({ screen: 'Timeline' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: spacing.sm },
  laterSectionHeader: { paddingTop: spacing.lg },
});
