import { Tabs } from 'expo-router/js-tabs';

import { AppHeader } from '@/components/navigation/AppHeader';
import { createTabOptions, TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ header: () => <AppHeader /> }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions('Home', 'home')} />
      <Tabs.Screen name="calendar" options={createTabOptions('Calendar', 'calendar')} />
      <Tabs.Screen name="board" options={createTabOptions('Board', 'chatbubbles')} />
      <Tabs.Screen name="photos" options={createTabOptions('Photos', 'images')} />
      <Tabs.Screen name="place" options={createTabOptions('Place', 'key')} />
      <Tabs.Screen name="more" options={createTabOptions('More', 'grid')} />
    </Tabs>
  );
}
