import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { LibraryProvider } from '@/contexts/LibraryContext';
import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { OpenProjectProvider } from '@/contexts/OpenProjectContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { PendingImportProvider } from '@/contexts/PendingImportContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { TodayProvider } from '@/contexts/TodayContext';
import type { Services } from '@/types/services.types';

type AppProvidersProps = PropsWithChildren<{ readonly services: Services }>;

/** The library is outside the error boundary, so a restart after a crash keeps unsaved edits. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <OverlayProvider>
            <SettingsProvider>
              <LocalizationProvider>
                <ThemeProvider>
                  <TodayProvider>
                    <LibraryProvider>
                      <ErrorBoundary>
                        <OpenProjectProvider>
                          <PendingImportProvider>{children}</PendingImportProvider>
                        </OpenProjectProvider>
                      </ErrorBoundary>
                    </LibraryProvider>
                  </TodayProvider>
                </ThemeProvider>
              </LocalizationProvider>
            </SettingsProvider>
          </OverlayProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
