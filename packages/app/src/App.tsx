import type { Services } from './services/services';

import { useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from '@nanostores/react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './navigation/Navigator';
import { usePreference } from './preferences/usePreference';
import { ServicesContext, useServices } from './services/context';
import { palettes, SchemeContext } from './theme';
import { SheetHost } from './ui/sheets/SheetHost';
import { ToastHost } from './ui/Toast';

export function App({ services }: { services: Services }) {
  useEffect(() => services.start(), [services]);
  const isReady = useStore(services.preferences.$isLoaded);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.market.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>{isReady && <ThemedApp />}</SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const { navigation, systemSettings, startAfterFirstPaint } = useServices();
  const choice = usePreference('theme');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? systemScheme : choice;
  useEffect(() => {
    systemSettings.setColourScheme(choice);
  }, [systemSettings, choice]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palettes[scheme].background },
    }),
    [scheme],
  );

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        onReady={() => requestIdleCallback(startAfterFirstPaint, { timeout: 500 })}
      >
        <SheetHost>
          <Navigator />
        </SheetHost>
        <ToastHost />
      </NavigationContainer>
    </SchemeContext>
  );
}
