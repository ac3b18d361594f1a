import { useTranslation } from 'react-i18next';

import { IconButton, PairFlags } from '@/components/common';
import { ComposeButton } from '@/components/community/ComposeButton';
import { NoPostsMessage } from '@/components/community/NoPostsMessage';
import { PostFeed } from '@/components/community/PostFeed';
import { Screen, StackHeader } from '@/components/layout';
import { usePairPosts } from '@/hooks/community/usePostLists';
import type { ScreenProps } from '@/navigation/routes';

export function PairPostsScreen({ route, navigation }: ScreenProps<'PairPosts'>) {
  const { t } = useTranslation();
  const { pairCode } = route.params;
  const query = usePairPosts(pairCode);

  const header = (
    <StackHeader
      title={t('community.pair.title', { pair: pairCode })}
      leading={<PairFlags pairCode={pairCode} size={22} />}
    >
      <IconButton
        icon="stats-chart-outline"
        label={t('community.pair.openChart', { pair: pairCode })}
        onPress={() => navigation.navigate('PairDetail', { pairCode })}
      />
    </StackHeader>
  );

  return (
    <Screen header={header} offlineMessage={t('community.offline')}>
      <PostFeed query={query} empty={<NoPostsMessage pairCode={pairCode} />} />
      <ComposeButton pairCode={pairCode} />
    </Screen>
  );
}
