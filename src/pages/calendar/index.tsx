import { Screen } from "~/components/screen/screen";

export function CalendarPage() {
	return (
		<Screen title="Calendar" isRoot>
			{null}
		</Screen>
	);
}
