import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

import type { TabRoutes } from '@/navigation/routes';

/** Returns a function that closes every pushed screen and shows a tab. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Tabs', tab, { pop: true });
}
