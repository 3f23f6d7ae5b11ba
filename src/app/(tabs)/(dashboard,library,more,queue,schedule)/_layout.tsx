export { TabStack as default } from "~/pages/shell/tab-stack";

/** The first screen of each tab's stack, which a link to a deeper screen opens beneath it. */
export const unstable_settings = {
	dashboard: { anchor: "index" },
	library: { anchor: "library" },
	schedule: { anchor: "calendar" },
	queue: { anchor: "queue" },
	more: { anchor: "more" },
};
