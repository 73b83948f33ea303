import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryScreen } from '@/app/screens/LibraryScreen';
import { ResourcesScreen } from '@/app/screens/ResourcesScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TabBar } from '@/components/layout/TabBar';
import type { TabParamList } from '@/types/navigation.types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: t('common.tabs.library') }}
      />
      <Tab.Screen
        name="Resources"
        component={ResourcesScreen}
        options={{ title: t('common.tabs.resources') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
