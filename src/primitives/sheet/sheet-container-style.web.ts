/**
 * Replaces the library's `overflow: hidden`. A browser scrolls such an element when a control of the
 * opening sheet gets the focus, which leaves a gap beneath the sheet.
 */
export const SHEET_CONTAINER_STYLE = { overflowX: "clip", overflowY: "clip" };
