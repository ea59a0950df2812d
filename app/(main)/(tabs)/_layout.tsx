import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/ui/TabBar';
import { InsideTabs } from '@/hooks/useClearance';

export default function TabsLayout() {
  return (
    <InsideTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </InsideTabs>
  );
}
