export const MAX_MEMBERS = 4;
export const MAX_ACTIVITIES = 200;
export const MAX_DAYS_OFF = 500;

export const MAX_MEMBER_NAME = 30;
export const MAX_ACTIVITY_NAME = 50;
export const MAX_NOTES = 1000;
export const MAX_CURRENCY_SYMBOL = 5;

export const MAX_AMOUNT = 100000;
export const MAX_NOTICE_DAYS = 365;
export const REMINDER_LEAD_DAYS = [0, 1, 2, 3, 7];

export const MAX_SLOTS = 21;
export const MIN_DURATION = 5;
export const MAX_DURATION = 600;
export const WEEK_INTERVALS = [1, 2, 3, 4];

export const FIRST_DAY = '2000-01-01';
export const LAST_DAY = '2099-12-31';

// Android stores a value over 2 MiB without complaint and can never read it again.
export const MAX_STORED_BYTES = 2_000_000;
export const MAX_BACKUP_BYTES = 10_000_000;

// iOS keeps 64 pending notifications and drops the rest. One place is kept for the nudge.
export const MAX_PENDING_REMINDERS = 63;
