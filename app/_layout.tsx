import '@/i18n';

import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { fontFiles } from '@/constants/fonts';
import { restoreCatalogue } from '@/stores/catalogue';
import { watchConnection } from '@/stores/connection';
import { restoreSession, useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [hasFonts, fontFailure] = useFonts(fontFiles);
  const status = useSession((session) => session.status);
  const isOnboarded = useSession((session) => session.user?.ageConfirmed === true);
  const isReady = (hasFonts || fontFailure !== null) && status !== 'restoring';

  useEffect(() => {
    void restoreSession();
    void restoreCatalogue();
    return watchConnection();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signedIn' && isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedIn' && !isOnboarded}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
