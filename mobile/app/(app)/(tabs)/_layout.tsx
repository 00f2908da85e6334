import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecordCounts } from '@/components/records/use-record-list';
import { TabBar } from '@/components/shell/tab-bar';
import { AboveTabBarContext } from '@/components/ui/screen';

export const unstable_settings = { anchor: 'todo' };

export default function TabsLayout(): ReactElement {
  const counts = useRecordCounts();
  const badges = { todo: counts?.todo, 'my-forms': counts?.returned };
  return (
    <AboveTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} badges={badges} />}
      />
    </AboveTabBarContext>
  );
}
