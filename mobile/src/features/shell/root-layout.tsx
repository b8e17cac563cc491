import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/use-account';
import { useTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { usePendingLogouts } from '../push/use-pending-logouts';

export function RootLayout(): ReactElement {
  usePendingLogouts();
  const { scheme, colors } = useTheme();
  const isSignedIn = useAccount(({ session }) => session !== null);
  const isMember = useAccount(({ session }) => Boolean(session?.plantId));
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !isMember}>
          <Stack.Screen name="join" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="register" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
