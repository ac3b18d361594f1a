import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Trade: undefined;
  Timeline: undefined;
  News: { section?: 'articles' | 'calendar' } | undefined;
  School: undefined;
  MyPage: { section?: 'trades' | 'posts' | 'titles' | 'analysis' } | undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  LoginCode: { email: string; resendAt: number };
  Legal: { document: 'rules' | 'privacy' };
  Nickname: undefined;
  Introduction: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  PairDetail: { pairCode: string };
  Prediction: { predictionId: string };
  UnseenResults: undefined;

  Profile: { userId: string };
  FollowList: { userId: string; relation: 'followers' | 'following' };
  Goal: undefined;
  Rankings: undefined;
  GoReal: undefined;
  Settings: undefined;
  DeleteAccount: undefined;

  Thread: { postId: string };
  Compose: { pairCode?: string; predictionId?: string } | undefined;
  PairPosts: { pairCode: string };
  UserSearch: undefined;
  BlockedUsers: undefined;
  Inbox: undefined;

  Article: { articleId: string };
  Lesson: { lessonId: string };
  Glossary: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This types `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}
