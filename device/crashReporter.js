import * as Sentry from '@sentry/react-native';

const FAILED_CALL_CATEGORY = 'api.failure';

// URLs, email addresses, tokens and ids, and numbers as long as a one-time code or an SSN.
const SENSITIVE_TEXT_PATTERN = /\w+:\/\/\S+|\S+@\S+|[\w-]{32,}|\d[\d -]{4,}\d/g;

// A native crash is sent without passing through beforeSend, so these are never recorded.
const NATIVE_BREADCRUMB_OPTIONS = {
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

const DISABLED_REPORTER = { captureError() {}, recordFailedCall() {} };

function isFailedCall(breadcrumb) {
  return breadcrumb.category === FAILED_CALL_CATEGORY;
}

function redactException(exception) {
  return { ...exception, value: exception.value?.replace(SENSITIVE_TEXT_PATTERN, '[redacted]') };
}

// Sentry copies the properties of a thrown plain object into `extra`.
function redactEvent({ extra, request, user, ...event }) {
  return {
    ...event,
    breadcrumbs: event.breadcrumbs?.filter(isFailedCall),
    exception: event.exception && { values: event.exception.values.map(redactException) },
  };
}

/** Starts Sentry, which then reports unhandled errors itself. Without a `dsn` it stays off. */
export function createCrashReporter(dsn) {
  if (!dsn) return DISABLED_REPORTER;

  // The app is not passed to Sentry.wrap(), which would record the label of each touch.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    ...NATIVE_BREADCRUMB_OPTIONS,
    beforeBreadcrumb: (breadcrumb) => (isFailedCall(breadcrumb) ? breadcrumb : null),
    beforeSend: redactEvent,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },

    recordFailedCall({ endpoint, status }) {
      Sentry.addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        data: { endpoint, status },
      });
    },
  };
}
