import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { colors } from '@/theme';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // The back swipe starts at the edge only, so that dragging on a chart moves its crosshair.
  fullScreenGestureEnabled: false,
};

/** Looks like a modal. A native modal would cover the overlays and every screen pushed later. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.tabBar,
    border: colors.border,
  },
};
