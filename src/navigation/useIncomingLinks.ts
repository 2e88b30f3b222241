import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useServices } from '../hooks/useServices';
import { reportError } from '../services/reportError';
import { useLaunchStore } from '../stores/launchStore';
import { getLinkAction } from './getLinkAction';

/** Opens the target of a `sheaf://` link or of a tapped notification, from a cold start too. */
export function useIncomingLinks(): void {
  const navigation = useAppNavigation();
  const { notificationScheduler } = useServices();

  useEffect(() => {
    function openLink(url: string | null): void {
      const action = url && getLinkAction(url);
      if (action) navigation.dispatch(action);
    }

    // The initial URL outlasts a restart of the app within its process, as after a restore or an erase.
    if (useLaunchStore.getState().launchCount === 1) {
      Linking.getInitialURL().then(openLink, (error: unknown) =>
        reportError(error, 'That link couldn’t be opened.'),
      );
    }
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    const unsubscribeFromTaps = notificationScheduler.subscribeToTaps(openLink);
    return () => {
      linkSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [navigation, notificationScheduler]);
}
