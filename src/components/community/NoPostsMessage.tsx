import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/common';
import { useIsOnline } from '@/hooks/app/useDeviceState';

/** The empty state of the All feed, or of the posts about `pairCode`. */
export function NoPostsMessage({ pairCode }: { pairCode?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scope = pairCode ? 'pair' : 'all';
  const composeAction = {
    label: t('community.empty.compose'),
    onPress: () => navigation.navigate('Compose', { pairCode }),
  };

  return (
    <StateMessage
      icon="chatbubbles"
      title={t(`community.empty.${scope}.title`, { pair: pairCode })}
      message={t(`community.empty.${scope}.message`)}
      action={isOnline ? composeAction : undefined}
    />
  );
}
