import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppFonts, useColors } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { CrashBoundary } from '../crashes/CrashBoundary.tsx';
import { AuthProvider, useAuth } from '../session/AuthProvider.tsx';
import { TodayProvider } from '../time/index.ts';
import { RestoreFailedScreen } from './RestoreFailedScreen.tsx';

void preventAutoHideAsync();

function RootNavigator(): ReactNode {
  const status = useAuth((state) => state.status);
  if (status === 'restoreFailed') return <RestoreFailedScreen />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedIn'} redirectTo="welcome">
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

function SplashGate(): ReactNode {
  const areFontsReady = useAppFonts();
  const isReady = useAuth((state) => state.status !== 'restoring') && areFontsReady;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <CrashBoundary>
      <RootNavigator />
    </CrashBoundary>
  );
}

export function RootLayout(): ReactNode {
  const { sharedFiles, crashReporter } = useServices();
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // Another app may still be reading a shared file, so it is deleted at the next launch.
  useEffect(() => {
    sharedFiles.deleteFiles().catch(crashReporter.recordError);
  }, [sharedFiles, crashReporter]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style="auto" />
        <TodayProvider>
          <AuthProvider>
            <SplashGate />
          </AuthProvider>
        </TodayProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
