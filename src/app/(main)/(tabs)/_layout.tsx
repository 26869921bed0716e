import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTabOptions } from '@/components/tabOptions';
import { TabBarAccessory } from '@/features/focus/tabBar/TabBarAccessory';
import { useTheme } from '@/theme/ThemeContext';
import { darkTheme } from '@/theme/themes';

function renderTabBar(props: BottomTabBarProps): ReactNode {
  const { routes, index } = props.state;
  return (
    <>
      <TabBarAccessory isFocusTab={routes[index]?.name === 'focus'} />
      <BottomTabBar {...props} />
    </>
  );
}

export default function TabLayout(): ReactNode {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs tabBar={renderTabBar}>
      <Tabs.Screen name="index" options={createTabOptions('Home', 'home', theme, bottom)} />
      <Tabs.Screen name="practice" options={createTabOptions('Practice', 'grid', theme, bottom)} />
      <Tabs.Screen name="focus" options={createTabOptions('Focus', 'timer', darkTheme, bottom)} />
      <Tabs.Screen
        name="history"
        options={createTabOptions('History', 'stats-chart', theme, bottom)}
      />
      <Tabs.Screen
        name="settings"
        options={createTabOptions('Settings', 'settings', theme, bottom)}
      />
    </Tabs>
  );
}
