import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { Text } from '@/components/ui/Text';
import { useOverlay } from '@/hooks/useOverlay';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { advanceTime, runAction } from './screenActions';

export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };

/** Renders `element` as the second screen of a stack, and returns the overlay's actions. */
export async function renderComponent(element: ReactNode = null, services = createFakeServices()) {
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        {children}
        <NavigationContainer initialState={INITIAL_STATE}>
          <OverlayHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">
                {() => <Text>{PREVIOUS_SCREEN_TEXT}</Text>}
              </Stack.Screen>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </AppProviders>
    );
  }

  const { result } = renderHook(useOverlay, { wrapper: Wrapper });
  await advanceTime();
  return result.current;
}

export async function renderSheets(...sheets: ReactElement[]) {
  const overlay = await renderComponent(<Text>Screen content</Text>);
  for (const sheet of sheets) await runAction(() => overlay.showSheet(sheet));
}
