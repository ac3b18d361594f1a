import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';
import { ProfileView } from '@/components/profile/ProfileView';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import type { TabScreenProps } from '@/navigation/routes';

export function MyPageScreen({ navigation, route }: TabScreenProps<'MyPage'>) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();

  const header = (
    <TabHeader title={t('common.tabs.MyPage')}>
      <IconButton
        icon="trophy"
        color="reward"
        label={t('trading.rankings')}
        onPress={() => navigation.navigate('Rankings')}
      />
      <IconButton
        icon="settings-outline"
        label={t('profile.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ProfileView
        userId={userId}
        selectedSection={route.params?.section}
        onSelectSection={(section) => navigation.setParams({ section })}
      />
    </Screen>
  );
}
