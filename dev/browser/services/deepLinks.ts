import type { DeepLinks } from '../../../src/services/deepLinks';

/** Reads the link from the page's fragment, as in /#dohray://join/K7RM4PXD. */
export function createBrowserDeepLinks(): DeepLinks {
  return {
    watchUrls(listener) {
      function reportFragment(): void {
        if (location.hash) {
          listener(location.hash.slice(1));
        }
      }
      reportFragment();
      window.addEventListener('hashchange', reportFragment);
      return () => window.removeEventListener('hashchange', reportFragment);
    },
  };
}
