export const MAX_BULK_REQUEST_COUNT = 100;
export const MAX_SELECTED_REQUEST_COUNT = 500;
export const MAX_HISTORY_REQUEST_COUNT = 20;
export const MAX_FOLLOW_UP_DAYS = 365;

/**
 * Limits on all guests together. A burst starts at any of `burstThresholds`, and ends after
 * `burstIdleMs` without a guest's request.
 */
export const GUEST_LIMITS = {
  maxRequestsPerDay: 2000,
  burstThresholds: [
    { requestCount: 10, windowMs: 10_000 },
    { requestCount: 50, windowMs: 15 * 60_000 },
  ],
  burstIdleMs: 60_000,
};
