import { Tabs } from 'expo-router/js-tabs';
import { FloatingTabBar } from '../../components/FloatingTabBar';
import { renderTabLayout } from '../../src/navigation/renderTabLayout';

export default function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={renderTabLayout}
      tabBar={(props) => <FloatingTabBar {...props} />}
    />
  );
}
