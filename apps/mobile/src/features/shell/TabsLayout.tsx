import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { InTabs, TabBar, useWide, type TabItem } from '@/components/ui';

/** Browsers keep a tab that was left behind the open one, where the keyboard could still reach it. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}

export function TabsLayout({ tabs }: { tabs: readonly TabItem[] }): ReactElement {
  const wide = useWide();
  return (
    <InTabs value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            current={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      />
    </InTabs>
  );
}
