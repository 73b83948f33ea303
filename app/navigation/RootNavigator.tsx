import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/app/screens/AboutScreen';
import { EditorScreen } from '@/app/screens/EditorScreen';
import { HelpScreen } from '@/app/screens/HelpScreen';
import { ImportExportScreen } from '@/app/screens/ImportExportScreen';
import { ImportReviewScreen } from '@/app/screens/ImportReviewScreen';
import { NewProjectScreen } from '@/app/screens/NewProjectScreen';
import { OverviewScreen } from '@/app/screens/OverviewScreen';
import { ProjectResourcesScreen } from '@/app/screens/ProjectResourcesScreen';
import { ProjectSettingsScreen } from '@/app/screens/ProjectSettingsScreen';
import { RecentlyDeletedScreen } from '@/app/screens/RecentlyDeletedScreen';
import { TaskEditorScreen } from '@/app/screens/TaskEditorScreen';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useTheme } from '@/hooks/useTheme';
import type { RootStackParamList } from '@/types/navigation.types';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const { removeScreenToast } = useOverlayStore();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer theme={navigationTheme} onStateChange={removeScreenToast}>
      <OverlayHost>
        {/* On iOS, a native modal presentation would cover the overlay. */}
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            presentation: 'card',
            animation: isMotionReduced ? 'fade' : 'default',
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* The swipe-back gesture conflicts with panning the chart. */}
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="ProjectResources" component={ProjectResourcesScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="NewProject" component={NewProjectScreen} />
            <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
            <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
