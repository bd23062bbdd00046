import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { redactAddresses, type CrashReporter } from '../crashReporter';

function redactEvent(event: ErrorEvent): ErrorEvent {
  // `extra` holds the fields of a rejected object that is not an Error.
  const { extra, request, user, ...redacted } = event;
  for (const exception of redacted.exception?.values ?? []) {
    exception.value &&= redactAddresses(exception.value);
  }
  return redacted;
}

/** Without a `dsn`, Sentry is not started and drops every report. */
export function createNativeCrashReporter(
  dsn: string | undefined,
): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs would record request addresses and console output.
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      beforeSend: redactEvent,
    });
  }
  return { reportError: error => captureException(error) };
}
