import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows, StateMessage } from '@/components/common';
import { PostSkeletons } from '@/components/community/PostSkeletons';
import { PagingFooter, QueryContent } from '@/components/layout';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';

interface FooterProps {
  query: PagedQuery<unknown>;
  isOwn: boolean;
}

export function TradesFooter({ query, isOwn }: FooterProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <ListFooter query={query} skeleton={<SkeletonRows rowCount={4} />}>
      <StateMessage
        icon="stats-chart"
        title={t('profile.trades.emptyTitle')}
        message={t(isOwn ? 'profile.trades.emptyOwn' : 'profile.trades.emptyOther')}
        action={
          isOwn
            ? { label: t('profile.makePrediction'), onPress: () => openTab({ screen: 'Trade' }) }
            : undefined
        }
      />
    </ListFooter>
  );
}

export function PostsFooter({ query, isOwn, isBlocked }: FooterProps & { isBlocked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const composeAction = {
    label: t('profile.posts.compose'),
    onPress: () => navigation.navigate('Compose'),
  };

  return (
    <ListFooter query={query} skeleton={<PostSkeletons postCount={4} />}>
      {isBlocked ? (
        <StateMessage
          icon="eye-off"
          color="textSecondary"
          title={t('profile.posts.blockedTitle')}
          message={t('profile.posts.blockedMessage')}
        />
      ) : (
        <StateMessage
          icon="chatbubbles"
          title={t('profile.posts.emptyTitle')}
          message={t(isOwn ? 'profile.posts.emptyOwn' : 'profile.posts.emptyOther')}
          action={isOwn && isOnline ? composeAction : undefined}
        />
      )}
    </ListFooter>
  );
}

/** Renders every state of `query` except its rows. `children` are the empty state. */
function ListFooter({
  query,
  skeleton,
  children,
}: PropsWithChildren<{ query: PagedQuery<unknown>; skeleton: ReactNode }>) {
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(items) => (items.length === 0 ? children : <PagingFooter query={query} />)}
    </QueryContent>
  );
}
