import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { PushGateway } from '@/services/PushGateway';

import type { StackRoutes } from './routes';

const URL_PREFIX = 'pipkin://';

const PATH_CONFIG: LinkingOptions<StackRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Trade: '', Timeline: 'timeline', News: 'news', School: 'school', MyPage: 'me' },
    },
    PairDetail: 'pairs/:pairCode',
    Prediction: 'predictions/:predictionId',
    Profile: 'profiles/:userId',
    Goal: 'goal',
    Rankings: 'rankings',
    GoReal: 'go-real',
    Settings: 'settings',
    Thread: 'posts/:postId',
    Inbox: 'inbox',
    Article: 'articles/:articleId',
    Lesson: 'lessons/:lessonId',
    Glossary: 'glossary',
  },
};

/** Opens `pipkin://` links, and the paths of tapped notifications. */
export function createLinking(pushGateway: PushGateway): LinkingOptions<StackRoutes> {
  return {
    prefixes: [URL_PREFIX],
    config: PATH_CONFIG,

    getInitialURL() {
      const launchPath = pushGateway.consumeLaunchPath();
      const launchUrl = Linking.getLinkingURL();
      // The link must not open again after a crash or a change of account.
      Linking.clearInitialURL();
      return launchPath === null ? launchUrl : URL_PREFIX + launchPath;
    },

    subscribe(openUrl) {
      const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const unsubscribeFromTaps = pushGateway.subscribeToTaps((path) => openUrl(URL_PREFIX + path));
      return () => {
        subscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
