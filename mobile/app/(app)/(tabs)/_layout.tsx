import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { AboveTabBarContext } from '@/components/ui/screen';

export default function TabsLayout(): ReactElement {
  return (
    <AboveTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} backBehavior="history" tabBar={(props) => <TabBar {...props} />} />
    </AboveTabBarContext>
  );
}
