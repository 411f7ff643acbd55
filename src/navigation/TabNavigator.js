import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRestorePurchaseAtLaunch } from '../hooks/usePurchase';
import { useReminderPresses, useReminderSync } from '../hooks/useReminders';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { WorkScreen } from '../screens/Work/WorkScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// A separate component, so that its state changes do not re-render the tabs.
function BackgroundTasks() {
  useReminderSync();
  useReminderPresses();
  useRestorePurchaseAtLaunch();
  return null;
}

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Summary" component={SummaryScreen} />
        <Tabs.Screen name="Work" component={WorkScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <BackgroundTasks />
    </>
  );
}
