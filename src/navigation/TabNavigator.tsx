import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common';
import { MyPageScreen } from '@/screens/MyPage/MyPageScreen';
import { NewsScreen } from '@/screens/News/NewsScreen';
import { SchoolScreen } from '@/screens/School/SchoolScreen';
import { TimelineScreen } from '@/screens/Timeline/TimelineScreen';
import { TradeScreen } from '@/screens/Trade/TradeScreen';
import { colors, fontFamilies } from '@/theme';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Trade: 'stats-chart',
  Timeline: 'chatbubbles',
  News: 'newspaper',
  School: 'school',
  MyPage: 'person-circle',
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // The negative margin lets タイムライン fit at a width of 320 points.
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontSize: 10.5,
          lineHeight: 15,
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? 'primary' : 'textTertiary'}
            size={23}
          />
        ),
      })}
    >
      <Tab.Screen name="Trade" component={TradeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="School" component={SchoolScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
