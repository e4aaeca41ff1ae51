import { CssGradient } from './CssGradient.js';

/** The services of src/services/services.js that the console uses, and its session storage. */
export function createConsoleServices() {
  return {
    apiUrl: location.origin,
    // A staff session survives a reload, and ends with its tab.
    sessionStorage,
    crashReporter: {
      captureError: (error) => console.error(error),
      recordFailedCall: (call) => console.info('API call failed', call),
    },
    Gradient: CssGradient,
  };
}
