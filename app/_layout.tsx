import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { PlainStack } from '@/components/navigation/plain-stack';
import { BackgroundDuties } from '@/components/session/background-duties';
import { CrashContext } from '@/components/session/crash-context';
import { ProfileLoading } from '@/components/session/profile-loading';
import { UserProvider } from '@/components/session/user-provider';
import { useHasSignedUp } from '@/hooks/use-has-signed-up';
import { useProfile } from '@/hooks/use-profile';
import { useSignOutWhenDeleted } from '@/hooks/use-sign-out';

export { CrashBoundary as ErrorBoundary } from '@/components/session/crash-boundary';

export default function RootLayout(): ReactNode {
  const profile = useProfile();
  const user = profile.data;
  const hasSignedUp = useHasSignedUp(user ?? null);
  useSignOutWhenDeleted(user === null);

  if (user === undefined) return <ProfileLoading profile={profile} />;
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <CrashContext userName={user?.name ?? ''} />
      <UserProvider user={user}>
        <PlainStack>
          <Stack.Protected guard={hasSignedUp}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(rider)" />
            <Stack.Screen name="ride/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={user !== null && !hasSignedUp}>
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
          <Stack.Protected guard={user === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </PlainStack>
        {user && hasSignedUp && <BackgroundDuties key={user.id} />}
      </UserProvider>
    </ThemeProvider>
  );
}
