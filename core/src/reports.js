/** What a diner can report about a place's hours. */
export const REPORT_KINDS = ["was_closed", "was_open", "gone", "moved", "other_hours"];

export const MAX_REPORT_LENGTH = 300;
