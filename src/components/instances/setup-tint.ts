/** The background tint of Welcome and the set-up screens. */
export const SETUP_TINT = "#3fbf6f";
