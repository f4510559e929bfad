import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { InTabs, TabBar, useWide, type TabItem } from '@/components/ui';
import { routes } from '@/constants';
import { Translated } from '@/state/language';

/** Browsers keep a tab that was left behind the open one, where the keyboard could still reach it. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}

/** A link to a tab that is not among `tabs` leads to the start. */
export function TabsLayout({ tabs }: { tabs: readonly TabItem[] }): ReactElement {
  const wide = useWide();
  return (
    <InTabs value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        screenLayout={({ route, children }) =>
          tabs.some((tab) => tab.name === route.name) ? (
            <Scene>
              <Translated>{children}</Translated>
            </Scene>
          ) : (
            <Redirect href={routes.start()} />
          )
        }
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
