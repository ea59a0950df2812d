import { Tabs } from 'expo-router/js-tabs';

import { InsideTabs } from '@/components/ui/clearance';
import { TabBar } from '@/components/ui/TabBar';

export default function TabsLayout() {
  return (
    <InsideTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </InsideTabs>
  );
}
