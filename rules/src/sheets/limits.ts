/** The maximum number of people in one roster or campus gradebook. */
export const MAX_ROSTER_ROW_COUNT = 5_000;
export const MAX_SHEET_COLUMN_COUNT = 1_000;
export const MAX_SHEET_MEGABYTES = 5;
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 1024 * 1024;
export const MAX_STUDENT_ID_LENGTH = 64;
