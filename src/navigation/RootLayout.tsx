import { PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { ConfirmationHost, OverlayBackground } from '@/components/ui';
import { useSessionStore } from '@/core/session';
import { useRealtimeUpdates } from '@/features/chat';
import { ReportOfferHost } from '@/features/moderation';
import { useNotificationUpdates } from '@/features/notifications';
import { CoverTransitionHost } from '@/features/posts';

function useSignInOnExpiry(): void {
  const navigation = useNavigation();
  const hasExpired = useSessionStore((session) => session.status === 'expired');
  useEffect(() => {
    if (hasExpired) navigation.navigate('SignIn');
  }, [hasExpired, navigation]);
}

/** Wraps every screen, inside the navigation context: overlays and app-wide behaviour. */
export function RootLayout({ children }: { children: ReactNode }) {
  useSignInOnExpiry();
  useRealtimeUpdates();
  useNotificationUpdates();
  return (
    <PortalProvider>
      <OverlayBackground>{children}</OverlayBackground>
      <CoverTransitionHost />
      <ReportOfferHost />
      <ConfirmationHost />
    </PortalProvider>
  );
}
