// Every threshold of the app's rules. docs/check-in-rules.md explains how they combine.
import type { Sensitivity } from './records';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

// Fix timestamps
export const TIMESTAMP_TOLERANCE_MS = 1 * SECOND_MS;
export const CLOCK_RESYNC_DURATION_MS = 3 * SECOND_MS;

// Sampling and filtering
export const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
export const SAMPLE_INTERVAL_TOLERANCE_MS = 100;
export const SAMPLE_DISTANCE_M = 10;
export const USABLE_ACCURACY_M = 50;
export const JUMP_DISTANCE_M = 100;
export const FAST_JUMP_DISTANCE_M = 20;
export const FAST_JUMP_SPEED_MPS = 5;
export const MIN_DISTANCE_STEP_M = 10;
export const MAX_MAP_POINT_COUNT = 1000;

// GPS status
export const GOOD_ACCURACY_M = 20;
export const FRESH_FIX_AGE_MS = 15 * SECOND_MS;
export const MAX_RECORD_FIX_AGE_MS = 5 * MINUTE_MS;
export const WATCH_RETRY_DELAY_MS = 5 * SECOND_MS;
export const DEVICE_STATUS_POLL_INTERVAL_MS = 5 * SECOND_MS;

// Triggers
export const EVALUATION_INTERVAL_MS = 1 * SECOND_MS;
export const GPS_LOSS_TIMEOUT_MS = 90 * SECOND_MS;
export const STATIONARY_WINDOW_MS: Record<Sensitivity, number> = {
  standard: 120 * SECOND_MS,
  relaxed: 240 * SECOND_MS,
};
export const STATIONARY_RADIUS_M = 15;
export const STATIONARY_BUCKET_COUNT = 6;
export const STATIONARY_MAX_FIX_AGE_MS = 30 * SECOND_MS;
export const PROGRESS_TIMEOUT_MS: Record<Sensitivity, number> = {
  standard: 180 * SECOND_MS,
  relaxed: 360 * SECOND_MS,
};
export const PROGRESS_DISTANCE_M = 20;

// Arrival
export const ARRIVAL_RADIUS_M = 30;
export const ARRIVAL_ACCURACY_M = 30;
export const ARRIVAL_FIX_COUNT = 2;

// Repeating a favourite route
export const GUIDE_CORRIDOR_M = 50;
export const WINDING_LENGTH_RATIO = 1.5;
export const LOOP_PASS_RADIUS_M = 50;
export const LOOP_MIN_REMAINING_M = 100;
export const LOOP_MIN_COMPLETION_RATIO = 0.9;
export const NOISE_TOLERANCE_M = 15;
export const MAX_LAP_RADIUS_M = 80;
export const GUIDE_TOLERANCE_RATIO = 0.5;
export const WALK_TOLERANCE_RATIO = 0.35;

// Check-in and escalation
export const COUNTDOWN_MS = 30 * SECOND_MS;
export const COOLDOWN_MS = 60 * SECOND_MS;
export const BACKOFF_TIMEOUT_COUNT = 3;
export const BACKOFF_INTERVAL_MS = 15 * MINUTE_MS;
export const FREEZE_GAP_MS = 60 * SECOND_MS;
export const MAX_CALL_WAIT_MS = 5 * MINUTE_MS;
export const MAX_EMERGENCY_CALL_WAIT_MS = 30 * MINUTE_MS;
export const EMERGENCY_CALL_START_WINDOW_MS = 5 * MINUTE_MS;
export const EMERGENCY_HOLD_MS = 1500;
export const PAUSE_DURATIONS_MIN = [5, 10, 20] as const;

// Recovery
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const WATCHDOG_DELAY_MS = 150 * SECOND_MS;
export const MAX_RECOVERY_GAP_MS = 60 * MINUTE_MS;

// Favourite routes
export const MIN_ROUTE_POINT_COUNT = 2;
export const MIN_ROUTE_DISTANCE_M = 50;
export const MAX_ROUTE_POINT_COUNT = 500;
export const THUMBNAIL_POINT_COUNT = 24;
export const MAX_ROUTE_NAME_LENGTH = 40;

// Search
export const SEARCH_DEBOUNCE_MS = 400;
export const MIN_QUERY_LENGTH = 3;
export const SEARCH_TIMEOUT_MS = 8 * SECOND_MS;
export const SEARCH_REQUEST_INTERVAL_MS = 1 * SECOND_MS;
export const MAX_RECENT_PLACE_COUNT = 8;

// Contact
export const MAX_CONTACT_NAME_LENGTH = 50;

// Media
export const MAX_VIDEO_DURATION_S = 60;
export const MIN_FREE_SPACE_BYTES = 20_000_000;
