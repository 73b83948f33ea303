import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { Services } from '@/types/services.types';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { readonly services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text renders in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
