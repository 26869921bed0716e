import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';

import type { Theme } from '@/theme/themes';
import { fontFamilies } from '@/theme/typography';

const TAB_BAR_HEIGHT = 56;

/** Returns the options of one tab. The tab bar takes `theme` while that tab is selected. */
export function createTabOptions(
  title: string,
  icon: 'home' | 'grid' | 'timer' | 'stats-chart' | 'settings',
  theme: Theme,
  bottomInset: number,
): BottomTabNavigationOptions {
  const { colors } = theme;
  return {
    title,
    headerShown: false,
    tabBarButtonTestID: `tab-${title}`,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + bottomInset,
      backgroundColor: colors.surface,
      borderColor: colors.border,
    },
    tabBarIcon: ({ focused, color }) => (
      <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}
