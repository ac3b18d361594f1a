import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { OverlayHost } from '@/components/layout';
import { useServices } from '@/hooks/app/useServices';
import { ArticleScreen } from '@/screens/Article/ArticleScreen';
import { BlockedUsersScreen } from '@/screens/BlockedUsers/BlockedUsersScreen';
import { ComposeScreen } from '@/screens/Compose/ComposeScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccount/DeleteAccountScreen';
import { FollowListScreen } from '@/screens/FollowList/FollowListScreen';
import { GlossaryScreen } from '@/screens/Glossary/GlossaryScreen';
import { GoalScreen } from '@/screens/Goal/GoalScreen';
import { GoRealScreen } from '@/screens/GoReal/GoRealScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { IntroductionScreen } from '@/screens/Introduction/IntroductionScreen';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { LessonScreen } from '@/screens/Lesson/LessonScreen';
import { NicknameScreen } from '@/screens/Nickname/NicknameScreen';
import { PairDetailScreen } from '@/screens/PairDetail/PairDetailScreen';
import { PairPostsScreen } from '@/screens/PairPosts/PairPostsScreen';
import { PredictionScreen } from '@/screens/Prediction/PredictionScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { RankingsScreen } from '@/screens/Rankings/RankingsScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { ThreadScreen } from '@/screens/Thread/ThreadScreen';
import { UnseenResultsScreen } from '@/screens/UnseenResults/UnseenResultsScreen';
import { UserSearchScreen } from '@/screens/UserSearch/UserSearchScreen';

import { createLinking } from './linking';
import { ResultPresenter } from './ResultPresenter';
import { SessionEffects } from './SessionEffects';
import { MODAL_OPTIONS, NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator({ hasProfile }: { hasProfile: boolean }) {
  const { pushGateway } = useServices();
  const linking = useMemo(() => createLinking(pushGateway), [pushGateway]);
  const containerRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = () => setRouteName(containerRef.getCurrentRoute()?.name);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {hasProfile ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="PairDetail" component={PairDetailScreen} />
              <Stack.Screen name="Prediction" component={PredictionScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="FollowList" component={FollowListScreen} />
              <Stack.Screen name="Goal" component={GoalScreen} />
              <Stack.Screen name="Rankings" component={RankingsScreen} />
              <Stack.Screen name="GoReal" component={GoRealScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
              <Stack.Screen name="Thread" component={ThreadScreen} />
              <Stack.Screen name="PairPosts" component={PairPostsScreen} />
              <Stack.Screen name="UserSearch" component={UserSearchScreen} />
              <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
              <Stack.Screen name="Inbox" component={InboxScreen} />
              <Stack.Screen name="Article" component={ArticleScreen} />
              <Stack.Screen name="Lesson" component={LessonScreen} />
              <Stack.Screen name="Glossary" component={GlossaryScreen} />
              <Stack.Screen name="Compose" component={ComposeScreen} options={MODAL_OPTIONS} />
              <Stack.Screen
                name="UnseenResults"
                component={UnseenResultsScreen}
                options={MODAL_OPTIONS}
              />
            </>
          ) : (
            <Stack.Screen name="Nickname" component={NicknameScreen} />
          )}
          <Stack.Screen name="Introduction" component={IntroductionScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </OverlayHost>
      {hasProfile && <SessionEffects />}
      {hasProfile && routeName && <ResultPresenter routeName={routeName} />}
    </NavigationContainer>
  );
}
