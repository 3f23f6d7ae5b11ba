import { Stack } from "expo-router";
import { STACK_PROPS } from "~/components/navigation/stack-props";

/** The first screen of each tab's stack, which a link to a deeper screen opens beneath it. */
export const unstable_settings = {
	dashboard: { anchor: "index" },
	library: { anchor: "library" },
	schedule: { anchor: "calendar" },
	queue: { anchor: "queue" },
	more: { anchor: "more" },
};

export default function TabStackLayout() {
	return <Stack {...STACK_PROPS} />;
}
