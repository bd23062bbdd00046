import type { DeepLinks } from '../../../src/services/deepLinks';
import { CACHE_DIRECTORY, writeBlob } from './files';

const DROPPED_FILE_PATH = `${CACHE_DIRECTORY}/dropped`;

/**
 * Reads the link from the page's fragment, as in /#dohray://join/K7RM4PXD.
 * Dropping a file on the page stands in for opening it from another app.
 */
export function createBrowserDeepLinks(): DeepLinks {
  return {
    watchUrls(listener) {
      function reportFragment(): void {
        if (location.hash) {
          listener(location.hash.slice(1));
        }
      }

      async function reportDroppedFile(event: DragEvent): Promise<void> {
        const file = event.dataTransfer?.files[0];
        if (file) {
          event.preventDefault();
          await writeBlob(DROPPED_FILE_PATH, file);
          listener(
            `file://${DROPPED_FILE_PATH}#${encodeURIComponent(file.name)}`,
          );
        }
      }

      const subscription = new AbortController();
      const options = { signal: subscription.signal };
      reportFragment();
      window.addEventListener('hashchange', reportFragment, options);
      window.addEventListener(
        'dragover',
        event => event.preventDefault(),
        options,
      );
      window.addEventListener('drop', reportDroppedFile, options);
      return () => subscription.abort();
    },
  };
}
