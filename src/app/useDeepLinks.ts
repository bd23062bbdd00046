import {
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { parseInviteLink } from '../features/choir/inviteCode';
import { usePreference } from '../features/preferences/usePreference';
import { useServices } from '../services/ServicesContext';
import { getOpenedFileRoute, type OpenedFileRoute } from './openedFile';

/** Opens invites, and files from other apps, above the current screen once `navigation` is ready. */
export function useDeepLinks(
  navigation: NavigationContainerRef<ParamListBase>,
  isReady: boolean,
): void {
  const { deepLinks } = useServices();
  const [hasFinishedOnboarding, setHasFinishedOnboarding] = usePreference(
    'hasFinishedOnboarding',
  );

  function openFile(route: OpenedFileRoute): void {
    if (hasFinishedOnboarding) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    } else {
      // The file will be in Library, so going back must lead there.
      navigation.reset({ routes: [{ name: 'Tabs' }, route] });
      setHasFinishedOnboarding(true);
    }
  }

  const openUrl = useEffectEvent((url: string) => {
    const fileRoute = getOpenedFileRoute(url);
    const code = parseInviteLink(url);
    if (fileRoute) {
      openFile(fileRoute);
    } else if (code) {
      navigation.navigate('JoinChoir', { code });
    }
  });

  useEffect(() => {
    if (isReady) {
      return deepLinks.watchUrls(url => openUrl(url));
    }
  }, [deepLinks, isReady]);
}
