// The server enforces the same values, in posts/constants.py.
export const MAX_TEXT_CODE_POINTS = 500;
export const MAX_TITLE_CODE_POINTS = 100;
export const MAX_COST_CODE_POINTS = 60;
export const MAX_ALT_TEXT_CODE_POINTS = 300;
export const MAX_PHOTO_COUNT = 4;
export const BALLOON_LIFETIME_HOURS = 24;
export const ALERT_LIFETIME_HOURS = 12;
export const APPROXIMATE_RADIUS_METERS = 300;
