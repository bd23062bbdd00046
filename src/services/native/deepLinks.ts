import { Linking } from 'react-native';
import type { DeepLinks } from '../deepLinks';

export function createNativeDeepLinks(): DeepLinks {
  return {
    watchUrls(listener) {
      void Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
