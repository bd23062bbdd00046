import type { CrashReporter } from '../../../src/services/crashReporter';

export function createBrowserCrashReporter(): CrashReporter {
  return { reportError: error => reportError(error) };
}
