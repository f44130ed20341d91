import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FilesScreen } from '@/app/files/FilesScreen';
import { TrashScreen } from '@/app/files/TrashScreen';
import { RecentScreen } from '@/app/recent/RecentScreen';
import { SearchScreen } from '@/app/search/SearchScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import type { FilesStackParams, TabParams } from '@/hooks/navigation/useAppNavigation';

import { renderScreenLayout, STACK_SCREEN_OPTIONS } from './screenLayout';
import { TabBar } from './TabBar';

const FilesStack = createNativeStackNavigator<FilesStackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function FilesNavigator() {
  return (
    <FilesStack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <FilesStack.Screen
        name="Directory"
        component={FilesScreen}
        initialParams={{ directoryPath: '' }}
      />
      <FilesStack.Screen name="Trash" component={TrashScreen} />
    </FilesStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Files" component={FilesNavigator} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Recent" component={RecentScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
