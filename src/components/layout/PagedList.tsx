import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/common';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { colors, spacing } from '@/theme';

import { QueryContent } from './QueryContent';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  empty: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that pulls to refresh, pages as it scrolls, and has every state of its `query`. */
export function PagedList<Item>({ query, skeleton, empty, ...props }: PagedListProps<Item>) {
  return (
    <FlashList
      data={query.data}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={() => loadNextPage(query)}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={<PagingFooter query={query} />}
      {...props}
    />
  );
}

/** A list reports its end only once, so this asks again when a refetch replaces the request. */
export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  if (result.isSuccess && result.data.length === query.data?.length) await loadNextPage(result);
}

export function PagingFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <Notice
        color="negative"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => loadNextPage(query) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
